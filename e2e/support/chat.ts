import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/lib/commands';
import { unwrapData } from './api';
import type { TestUser } from './users';

export async function postMessage(user: TestUser, threadId: string, body: string): Promise<void> {
  await unwrapData(
    user.api.POST('/api/v1/messages', { body: { clientId: randomUUID(), threadId, body } }),
  );
}

export async function sendFromComposer(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: /^Message |^Write a reply/ }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function attachPhoto(page: Page, filePath: string): Promise<void> {
  await page.getByRole('button', { name: /add.*photo/i }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /library/i }).click();
  await (await fileChooser).setFiles(filePath);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}

export const WATERFALL_PHOTO_PATH = path.join(
  ROOT_DIRECTORY,
  'app/assets/artwork/scene-waterfall.webp',
);
