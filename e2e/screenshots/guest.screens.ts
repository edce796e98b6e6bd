import type { Page } from '@playwright/test';
import { addHours } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

import { unwrapData } from '../support/api';
import { navigateTo, setOffline, signIn } from '../support/fixtures';
import { pressButton } from '../support/locators';
import {
  createCompletedRequest,
  createGuestWithCatalog,
  reviewNasiGoreng,
  submitStayCode,
} from '../support/ordering';
import { createProperty, type TestProperty } from '../support/properties';
import { defineScreens } from '../support/screens';
import {
  createGuest,
  createRequest,
  createStay,
  getPlainDate,
  type TestGuest,
} from '../support/stays';
import { createUser, getDemoUser } from '../support/users';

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

async function createGuestOutsideServiceHours() {
  const guest = await createGuestWithCatalog();
  const formatHour = (hourOffset: number) =>
    formatInTimeZone(addHours(new Date(), hourOffset), 'Asia/Makassar', 'HH:00');
  await unwrapData(
    guest.property.manager.api.PUT('/api/v1/properties/{propertyId}/service-hours/{category}', {
      params: { path: { propertyId: guest.property.id, category: 'food' } },
      body: { opensAt: formatHour(3), closesAt: formatHour(9) },
    }),
  );
  return guest;
}

async function openDemoRequest(page: Page) {
  const { api } = getDemoUser('guest');
  const { items: stays } = await unwrapData(api.GET('/api/v1/me/stays'));
  const params = { path: { stayId: stays[0]!.id } };
  const { items } = await unwrapData(
    api.GET('/api/v1/stays/{stayId}/service-requests', { params }),
  );
  const request = items.find(({ status }) => status === 'in_progress');
  await navigateTo(page, 'RequestDetail', { requestId: request?.id });
}

/** Returns a step that signs a new guest in, and opens the request whose id `arrange` returns. */
function openNewRequest(arrange: (property: TestProperty, guest: TestGuest) => Promise<string>) {
  return async (page: Page) => {
    const property = await createProperty();
    const guest = await createGuest(property);
    const requestId = await arrange(property, guest);
    await signIn(page, guest);
    await navigateTo(page, 'RequestDetail', { requestId });
  };
}

async function createRejectedRequest(property: TestProperty, guest: TestGuest) {
  const { id } = await createRequest(guest);
  await unwrapData(
    property.manager.api.POST('/api/v1/service-requests/{requestId}/transitions', {
      params: { path: { requestId: id } },
      body: { status: 'rejected', rejectReason: 'Housekeeping is back at 08:00.' },
    }),
  );
  return id;
}

const openUnacceptedRequest = openNewRequest(async (_, guest) => (await createRequest(guest)).id);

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
  { name: 'join-scanner', user: createUser, interact: (page) => pressButton(page, 'Scan QR code') },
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
  {
    name: 'stay-guide',
    user: 'guest',
    open: (page) => navigateTo(page, 'StayGuide'),
    dataPath: STAYS_PATH,
  },
  {
    name: 'stay-members',
    user: 'guest',
    open: (page) => navigateTo(page, 'StayMembers'),
    dataPath: STAYS_PATH,
  },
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
  { name: 'catalog-closed', user: createGuestOutsideServiceHours, open: openFood },
  { name: 'catalog-ended', user: createGuestWithEndedStay, open: openFood },
  {
    name: 'catalog-maintenance',
    user: 'guest',
    open: (page) => navigateTo(page, 'Catalog', { category: 'maintenance' }),
  },
  { name: 'review', user: 'guest', open: openFood, interact: reviewNasiGoreng },
  {
    name: 'review-closed',
    user: createGuestOutsideServiceHours,
    open: openFood,
    interact: reviewNasiGoreng,
  },
  {
    name: 'review-fault',
    user: 'guest',
    open: (page) => navigateTo(page, 'ReviewOrder', { category: 'maintenance' }),
    dataPath: /\/catalog$/,
  },
  {
    name: 'request-detail',
    user: 'guest',
    open: openDemoRequest,
    dataPath: /\/service-requests(\/[\w-]+)?$/,
  },
  { name: 'request-new', user: null, open: openUnacceptedRequest },
  {
    name: 'request-cancellation',
    user: null,
    open: openUnacceptedRequest,
    interact: (page) => pressButton(page, 'Cancel request'),
  },
  { name: 'request-completed', user: null, open: openNewRequest(createCompletedRequest) },
  { name: 'request-rejected', user: null, open: openNewRequest(createRejectedRequest) },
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
  { name: 'requests-no-stay', user: createUser, open: openRequests },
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
