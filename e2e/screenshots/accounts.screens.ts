import type { Page } from '@playwright/test';

import { unwrapData } from '../support/api';
import { getEnvironmentValue } from '../support/environment';
import { navigateTo } from '../support/fixtures';
import { createProperty } from '../support/properties';
import { defineScreens, pressButtons } from '../support/screens';
import { createGuest } from '../support/stays';
import { createUser, type TestUser } from '../support/users';

const openAccount = (page: Page): Promise<void> => navigateTo(page, 'Account');
const openInbox = (page: Page): Promise<void> => navigateTo(page, 'Notifications');

async function createNotifiedGuest(): Promise<TestUser> {
  const guest = await createGuest(await createProperty());
  for (const name of ['Marco Marchetti', 'Giulia Marchetti']) {
    const { api } = await createUser(name);
    await unwrapData(api.POST('/api/v1/stays/join', { body: { code: guest.stay.code } }));
  }
  return guest;
}

defineScreens('accounts', [
  {
    name: 'launch-failure',
    user: null,
    open: async (page) => {
      await page.goto(`${getEnvironmentValue('E2E_PREVIEW_URL')}/?keychain=locked`);
      await page.getByRole('heading', { name: 'Tamiu could not start' }).waitFor();
    },
  },
  { name: 'sign-in', user: null },
  { name: 'sign-in-invalid', user: null, interact: pressButtons('Sign in') },
  {
    name: 'sign-in-phone',
    user: null,
    interact: (page) => page.getByRole('tab', { name: 'Phone' }).click(),
  },
  { name: 'sign-up', user: null, open: (page) => navigateTo(page, 'SignUp') },
  {
    name: 'phone-code',
    user: null,
    open: (page) => navigateTo(page, 'PhoneCode', { phone: '0812 3456 7890' }),
  },
  {
    name: 'forgot-password',
    user: null,
    open: (page) => navigateTo(page, 'ForgotPassword', { email: '' }),
  },
  {
    name: 'reset-password',
    user: null,
    open: (page) => navigateTo(page, 'ResetPassword', { email: 'emma.larsen@example.com' }),
  },
  { name: 'account', user: 'guest', open: openAccount },
  {
    name: 'workspaces',
    user: 'manager',
    open: openAccount,
    interact: pressButtons('Switch workspace'),
  },
  { name: 'deletion', user: 'guest', open: openAccount, interact: pressButtons('Delete account') },
  { name: 'edit-profile', user: 'manager', open: (page) => navigateTo(page, 'EditProfile') },
  { name: 'inbox', user: createNotifiedGuest, open: openInbox, dataPath: /\/notifications$/ },
  { name: 'inbox-empty', user: createUser, open: openInbox },
]);
