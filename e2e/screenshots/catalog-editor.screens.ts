import type { Page } from '@playwright/test';

import { navigateTo } from '../support/fixtures';
import { createProperty } from '../support/properties';
import { defineScreens } from '../support/screens';

const openEditor = (page: Page) => navigateTo(page, 'CatalogEditor');
const openItem = (page: Page) => page.getByRole('button', { name: /Nasi Goreng/ }).click();

defineScreens('catalog-editor', [
  { name: 'list', user: 'manager', open: openEditor, dataPath: /\/catalog$/ },
  {
    name: 'amenities',
    user: 'manager',
    open: (page) => navigateTo(page, 'CatalogEditor', { category: 'amenity' }),
  },
  { name: 'empty', user: async () => (await createProperty()).manager, open: openEditor },
  { name: 'item', user: 'manager', open: openEditor, interact: openItem },
  {
    name: 'item-pictures',
    user: 'manager',
    open: openEditor,
    async interact(page) {
      await openItem(page);
      await page.getByRole('button', { name: 'Add a photo' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'item-switches',
    user: 'manager',
    open: openEditor,
    async interact(page) {
      await openItem(page);
      await page.getByRole('button', { name: 'Delete item' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'order',
    user: 'manager',
    open: (page) => navigateTo(page, 'CatalogOrder', { category: 'food' }),
    dataPath: /\/catalog$/,
  },
  {
    name: 'hours',
    user: 'manager',
    open: (page) => navigateTo(page, 'ServiceHours', { category: 'room_service' }),
    dataPath: /\/catalog$/,
  },
]);
