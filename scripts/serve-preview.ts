// Exports the preview, unless REUSE_EXPORT is set, and serves it on a free loopback port.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { EXPO_OFFLINE_ENV, PREVIEW_DIRECTORY, runCommand } from './lib/commands';
import { copyMapWorker } from './lib/map-worker';

const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');
// A browser detects the type of images, fonts and audio itself.
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
};

/** A path that names no file is one of the app's own routes. */
function resolveFile(requestUrl = '/'): string {
  const filePath = path.join(OUTPUT_DIRECTORY, new URL(requestUrl, 'http://localhost').pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(OUTPUT_DIRECTORY, 'index.html');
}

if (!process.env.REUSE_EXPORT) {
  copyMapWorker();
  runCommand('expo', ['export', '-p', 'web', '--no-minify'], PREVIEW_DIRECTORY, EXPO_OFFLINE_ENV);
}

const server = createServer((request, response) => {
  const filePath = resolveFile(request.url);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  createReadStream(filePath).pipe(response.writeHead(200, { 'Content-Type': contentType }));
}).listen(0, '127.0.0.1', () => {
  console.log(`Preview: http://127.0.0.1:${(server.address() as AddressInfo).port}`);
});
