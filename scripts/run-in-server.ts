// Runs the given command in the server's directory and virtual environment.
import { runCommand, SERVER_DIRECTORY } from './lib/commands';
import { requireServerPackages } from './lib/prerequisites';

requireServerPackages();
runCommand('poetry', ['run', ...process.argv.slice(2)], SERVER_DIRECTORY);
