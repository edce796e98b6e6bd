import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './commands';

const FILE_NAME = 'maplibre-gl-worker.mjs';

/** maplibre-gl loads its worker by URL, so the preview serves a copy from public/. */
export function copyMapWorker(): void {
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules/maplibre-gl/dist', FILE_NAME),
    path.join(PREVIEW_DIRECTORY, 'public', FILE_NAME),
  );
}
