import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { navigateTo, setOffline } from '../support/fixtures';
import { pressButton } from '../support/locators';
import { createGuestWithCatalog, reviewNasiGoreng, submitStayCode } from '../support/ordering';
import { createProperty } from '../support/properties';
import { defineScreens } from '../support/screens';
import { createGuest, createStay, getPlainDate } from '../support/stays';
import { createUser } from '../support/users';

const STAYS_PATH = /\/me\/stays$/;

const openFood = (page: Page) => navigateTo(page, 'Catalog', { category: 'food' });
const openRequests = (page: Page) => navigateTo(page, 'Requests');

async function createGuestWithEndedStay() {
  const guest = await createGuestWithCatalog();
  const params = { path: { stayId: guest.stay.id } };
  await unwrapData(guest.property.manager.api.POST('/api/v1/stays/{stayId}/end', { params }));
  return guest;
}

async function createGuestWithTwoStays() {
  const guest = await createGuestWithCatalog();
  const { code } = await createStay(await createProperty('Karang Cliff Villas'), {
    checkIn: getPlainDate(4),
    checkOut: getPlainDate(8),
  });
  await unwrapData(guest.api.POST('/api/v1/stays/join', { body: { code } }));
  return guest;
}

defineScreens('guest', [
  { name: 'join', user: createUser },
  {
    name: 'join-refused',
    user: createUser,
    open: (page) => navigateTo(page, 'JoinStay'),
    interact: (page) => submitStayCode(page, 'K7M4XQ'),
  },
  {
    name: 'join-confirmation',
    user: createUser,
    open: async (page) =>
      navigateTo(page, 'JoinStay', { code: (await createStay(await createProperty())).code }),
  },
  { name: 'home', user: 'guest', dataPath: STAYS_PATH },
  {
    name: 'home-one-touch',
    user: createGuestWithCatalog,
    interact: (page) => pressButton(page, 'Fresh towels'),
  },
  {
    name: 'home-pending',
    user: async () => createGuest(await createProperty(), { checkIn: getPlainDate(2) }),
  },
  { name: 'home-ended', user: createGuestWithEndedStay },
  {
    name: 'stay-switcher',
    user: createGuestWithTwoStays,
    interact: (page) => pressButton(page, 'Switch stay'),
  },
  { name: 'stay-guide', user: 'guest', open: (page) => navigateTo(page, 'StayGuide') },
  { name: 'stay-members', user: 'guest', open: (page) => navigateTo(page, 'StayMembers') },
  {
    name: 'statement',
    user: 'guest',
    open: (page) => navigateTo(page, 'Statement'),
    dataPath: /\/statement$/,
  },
  {
    name: 'statement-empty',
    user: createGuestWithCatalog,
    open: (page) => navigateTo(page, 'Statement'),
  },
  { name: 'catalog-empty', user: async () => createGuest(await createProperty()), open: openFood },
  {
    name: 'catalog',
    user: 'guest',
    open: openFood,
    dataPath: /\/catalog$/,
    async interact(page) {
      await pressButton(page, 'Add Nasi Goreng');
      await pressButton(page, 'Increase Nasi Goreng');
      await pressButton(page, 'Add Sate Lilit');
    },
  },
  {
    name: 'catalog-search',
    user: 'guest',
    open: openFood,
    async interact(page) {
      await pressButton(page, 'Search Food & Drink');
      await page.getByRole('searchbox').fill('goreng');
    },
  },
  {
    name: 'catalog-maintenance',
    user: 'guest',
    open: (page) => navigateTo(page, 'Catalog', { category: 'maintenance' }),
  },
  { name: 'review', user: 'guest', open: openFood, interact: reviewNasiGoreng },
  {
    name: 'review-fault',
    user: 'guest',
    open: (page) => navigateTo(page, 'ReviewOrder', { category: 'maintenance' }),
  },
  {
    name: 'request-detail',
    user: 'guest',
    interact: (page) => pressButton(page, /Preparing your order/),
  },
  {
    name: 'request-sending',
    user: createGuestWithCatalog,
    open: openFood,
    async interact(page) {
      await reviewNasiGoreng(page);
      await setOffline(page, true);
      await pressButton(page, 'Send request');
    },
  },
  {
    name: 'request-not-sent',
    user: createGuestWithCatalog,
    open: openFood,
    async interact(page) {
      const json = {
        code: 'item_sold_out',
        message: 'Nasi Goreng is sold out.',
        fields: [],
        current: null,
      };
      await page.route('**/api/v1/service-requests', (route) =>
        route.fulfill({ status: 409, json }),
      );
      await reviewNasiGoreng(page);
      await pressButton(page, 'Send request');
    },
  },
  {
    name: 'requests',
    user: 'guest',
    open: openRequests,
    dataPath: /\/stays\/.+\/service-requests$/,
  },
  { name: 'requests-empty', user: createGuestWithCatalog, open: openRequests },
  {
    name: 'rate',
    user: 'guest',
    open: openRequests,
    async interact(page) {
      await pressButton(page, 'Rate');
      await page.getByRole('radio', { name: '4 stars' }).click();
      await page.getByRole('checkbox', { name: 'Speed' }).click();
    },
  },
]);
