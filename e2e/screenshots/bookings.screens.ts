import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { navigateTo } from '../support/fixtures';
import { pressPaymentControl } from '../support/payments';
import { createButtonSequence, pressLastButton } from '../support/locators';
import { createProperty } from '../support/properties';
import { defineScreens } from '../support/screens';
import { createGuest } from '../support/stays';
import { createUser, getDemoUser } from '../support/users';

const createNewGuest = async () => createGuest(await createProperty());

function openForm(type: string) {
  return (page: Page) => navigateTo(page, 'NewBooking', { type });
}

function chooseProduct(name: RegExp) {
  return (page: Page) => page.getByRole('radio', { name }).click();
}

const bookTransfer = createButtonSequence(/^Pickup time/, 'Done', 'Book transfer');

async function openPaymentPage(page: Page) {
  await bookTransfer(page);
  await pressLastButton(page, 'Pay now');
  return page.getByTitle('Payment page').contentFrame();
}

/** A redirect, unlike the fake page's link, also holds when a language switch reloads the frame. */
function skipFakePaymentPage(page: Page) {
  return page.route('**/dev/pay/**', (route) => {
    const location = route.request().url().replace('/dev/pay/', '/pay/');
    return route.fulfill({ status: 302, headers: { location } });
  });
}

function submitPayment(name: string) {
  return async (page: Page) => {
    const paymentPage = await openPaymentPage(page);
    await pressPaymentControl(paymentPage.getByRole('button', { name }));
    await page.getByTitle('Payment page').waitFor({ state: 'detached' });
  };
}

const openOwnBookings = (page: Page) => navigateTo(page, 'Requests', { section: 'bookings' });
const openClosures = (page: Page) => navigateTo(page, 'ManageClosures');
const transferForm = { user: createNewGuest, open: openForm('transfer') };
const queue = { user: 'agent', open: (page: Page) => navigateTo(page, 'Bookings') } as const;
const tariffs = { user: 'agent', open: (page: Page) => navigateTo(page, 'ManageTariffs') } as const;

defineScreens('bookings', [
  { name: 'travel-services', user: 'guest', open: (page) => navigateTo(page, 'TravelServices') },
  { name: 'travel-no-stay', user: createUser, open: openForm('transfer') },
  { name: 'transfer-form', user: 'guest', open: openForm('transfer') },
  {
    name: 'transfer-refused',
    ...transferForm,
    interact: createButtonSequence(...Array<string>(3).fill('Increase Guests')),
  },
  { name: 'location-picker', ...transferForm, interact: createButtonSequence(/^Drop-off/) },
  {
    name: 'vehicle-form',
    user: 'guest',
    open: openForm('vehicle'),
    interact: chooseProduct(/^Scooter/),
    dataPath: /\/tariffs$/,
  },
  {
    name: 'ticket-form',
    user: 'guest',
    open: openForm('ticket'),
    interact: chooseProduct(/Kecak/),
  },
  { name: 'guide-form', user: 'guest', open: openForm('guide'), interact: chooseProduct(/Licens/) },
  { name: 'admin-form', user: 'guest', open: openForm('admin'), interact: chooseProduct(/^Visa/) },
  { name: 'own-bookings', user: 'guest', open: openOwnBookings, dataPath: /\/bookings$/ },
  { name: 'own-bookings-empty', user: createNewGuest, open: openOwnBookings },
  {
    name: 'detail-confirmed',
    user: 'guest',
    async open(page) {
      const { items } = await unwrapData(getDemoUser('guest').api.GET('/api/v1/bookings'));
      const booking = items.find(({ status }) => status === 'confirmed');
      await navigateTo(page, 'BookingDetail', { bookingId: booking?.id });
    },
    dataPath: /\/bookings\/[\w-]+$/,
  },
  { name: 'detail-unpaid', ...transferForm, interact: bookTransfer },
  {
    name: 'payment-page',
    ...transferForm,
    async interact(page) {
      await skipFakePaymentPage(page);
      await (await openPaymentPage(page)).getByText('Bank transfer').waitFor();
    },
  },
  {
    name: 'detail-awaiting-quote',
    user: createNewGuest,
    open: openForm('admin'),
    async interact(page) {
      await chooseProduct(/^Visa/)(page);
      await pressLastButton(page, 'Get a quote');
    },
  },
  {
    name: 'detail-cancelled',
    ...transferForm,
    async interact(page) {
      await bookTransfer(page);
      await pressLastButton(page, 'Cancel booking');
      await page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();
    },
  },
  {
    name: 'rate',
    user: 'guest',
    open: (page) => navigateTo(page, 'RateService', { bookingId: '', title: 'Airport transfer' }),
  },
  {
    name: 'payment-reported',
    ...transferForm,
    async interact(page) {
      await skipFakePaymentPage(page);
      await submitPayment('I have sent the money')(page);
    },
  },
  { name: 'payment-expired', ...transferForm, interact: submitPayment('Mark as expired') },
  { name: 'payment-paid', ...transferForm, interact: submitPayment('Mark as paid') },
  { name: 'payment-failed', ...transferForm, interact: submitPayment('Mark as failed') },
  { name: 'queue', ...queue, dataPath: /\/booking-queue$/ },
  { name: 'queue-empty', ...queue, emptyListPath: /\/booking-queue$/ },
  { name: 'agent-quote', ...queue, interact: createButtonSequence(/Private ride/, 'Send quote') },
  {
    name: 'agent-cancel',
    ...queue,
    interact: createButtonSequence(/Private ride/, 'Cancel booking'),
  },
  { name: 'agent-detail', ...queue, interact: createButtonSequence(/^Payment:/, /Anika Shah/) },
  { name: 'agent-refund', ...queue, interact: createButtonSequence(/^Refund:/, /Kecak/) },
  {
    name: 'agent-confirmation',
    ...queue,
    interact: createButtonSequence(/^Confirm:/, /Licensed guide/, 'Confirm booking'),
  },
  {
    name: 'agent-edit',
    ...queue,
    interact: createButtonSequence(/Private ride/, 'Edit booking'),
  },
  {
    name: 'medical-form',
    user: 'agent',
    open: (page) => navigateTo(page, 'NewMedicalBooking', { threadId: '' }),
  },
  { name: 'tariffs', ...tariffs, dataPath: /\/transfer-zones$/ },
  { name: 'tariffs-empty', ...tariffs, emptyListPath: /\/transfer-zones$/ },
  { name: 'zone-form', ...tariffs, interact: createButtonSequence(/^Canggu/) },
  { name: 'tariff-form', ...tariffs, interact: createButtonSequence('Vehicle', /^Scooter/) },
  { name: 'closures', user: 'agent', open: openClosures, dataPath: /\/service-closures$/ },
  {
    name: 'closures-empty',
    user: 'agent',
    open: openClosures,
    emptyListPath: /\/service-closures$/,
  },
  {
    name: 'closure-form',
    user: 'agent',
    open: openClosures,
    interact: createButtonSequence(/^Nyepi/),
  },
]);
