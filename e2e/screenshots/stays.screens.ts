import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { navigateTo } from '../support/fixtures';
import { createProperty } from '../support/properties';
import { defineScreens, pressButtons } from '../support/screens';
import { getDemoUser } from '../support/users';

const openStays = (page: Page) => navigateTo(page, 'Stays');

const openStay = (page: Page, ...names: RegExp[]) => pressButtons(/Emma Larsen/, ...names)(page);

function openForDemoStay(routeName: string) {
  return async (page: Page) => {
    const { items } = await unwrapData(getDemoUser('guest').api.GET('/api/v1/me/stays'));
    await navigateTo(page, routeName, { stayId: items[0]?.id });
  };
}

const STAY_PATH = /\/stays\/[\w-]+$/;

defineScreens('stays', [
  { name: 'list', user: 'manager', open: openStays, dataPath: /\/stays$/ },
  { name: 'empty', user: async () => (await createProperty()).manager, open: openStays },
  {
    name: 'search',
    user: 'staff',
    open: openStays,
    async interact(page) {
      await page.getByRole('searchbox').fill('suite');
      await page.getByRole('button', { name: /Olivia Bennett/ }).waitFor();
    },
  },
  { name: 'detail', user: 'staff', open: openForDemoStay('StayDetail'), dataPath: STAY_PATH },
  { name: 'form', user: 'manager', open: openForDemoStay('StayForm'), dataPath: STAY_PATH },
  {
    name: 'statement',
    user: 'manager',
    open: openForDemoStay('StayStatement'),
    dataPath: /\/statement$/,
  },
  {
    name: 'detail-actions',
    user: 'manager',
    open: openStays,
    async interact(page) {
      await openStay(page);
      await page.getByRole('button', { name: /End stay/ }).scrollIntoViewIfNeeded();
    },
  },
  ...Object.entries({
    'late-checkout': /Late checkout/,
    'room-move': /Move to another room/,
    end: /End stay/,
  }).map(([name, button]) => ({
    name,
    user: 'manager' as const,
    open: openStays,
    interact: (page: Page) => openStay(page, button),
  })),
  {
    name: 'form-overlap',
    user: 'manager',
    open: (page) => navigateTo(page, 'StayForm', {}),
    async interact(page) {
      await page.getByRole('textbox', { name: 'Guest name' }).fill('Clara Nowak');
      await page.getByRole('textbox', { name: 'Room', exact: true }).fill('12');
      await pressButtons(/Create stay/)(page);
      await page.getByRole('button', { name: 'Save with the overlap' }).waitFor();
    },
  },
]);
