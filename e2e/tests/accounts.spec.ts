import { randomInt, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { listSentMessages, unwrapData } from '../support/api';
import { expect, navigateTo, setOffline, test } from '../support/fixtures';
import { fillField, pressLastButton } from '../support/locators';
import { createProperty } from '../support/properties';
import { createGuest } from '../support/stays';
import { createUser, TEST_PASSWORD } from '../support/users';

async function submitCredentials(page: Page, email: string, password = TEST_PASSWORD) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressLastButton(page, 'Sign in');
}

async function expectAccountOf(page: Page, name: string) {
  await page.getByRole('tab', { name: /^Account/ }).click();
  await expect(page.getByRole('button', { name: `${name}, Edit profile` })).toBeVisible();
}

async function waitForCode(kind: 'sms' | 'emails', recipient: string) {
  const findCode = async () =>
    (await listSentMessages(kind))
      .findLast(({ to }) => to === recipient)
      ?.text?.match(/\b\d{6}\b/)?.[0];
  await expect.poll(findCode, { timeout: 20_000 }).toBeDefined();
  return (await findCode())!;
}

test('a new guest signs up and stays signed in after a restart', async ({ openApp }) => {
  const page = await openApp(null);

  await pressLastButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Liam Carter');
  await fillField(page, 'E-mail', `Liam-${randomUUID()}@Example.com `);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressLastButton(page, 'Create account');
  await expectAccountOf(page, 'Liam Carter');
  await page.reload();

  await expectAccountOf(page, 'Liam Carter');
});

test('a wrong password is explained, and the right one then signs in', async ({ openApp }) => {
  const { email } = await createUser('Sofia Marchetti');
  const page = await openApp(null);

  await submitCredentials(page, email, 'not the password');
  await expect(page.getByText('The e-mail address or password is not right.')).toBeVisible();
  await submitCredentials(page, email);

  await expectAccountOf(page, 'Sofia Marchetti');
});

test('a new phone number signs in with its SMS code and a name', async ({ openApp }) => {
  const subscriberNumber = String(randomInt(10_000_000, 100_000_000));
  const page = await openApp(null);

  await page.getByRole('tab', { name: 'Phone' }).click();
  await fillField(page, 'Phone number', `0812-${subscriberNumber}`);
  await pressLastButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode('sms', `+62812${subscriberNumber}`));
  await pressLastButton(page, 'Sign in');
  await fillField(page, 'Your name', 'Putu Sari');
  await pressLastButton(page, 'Create account');

  await expectAccountOf(page, 'Putu Sari');
});

test("a password reset signs in, and ends the user's other session", async ({ openApp }) => {
  const user = await createUser('Sofia Marchetti');
  const otherPage = await openApp(user);
  const page = await openApp(null);

  await fillField(page, 'E-mail', user.email);
  await pressLastButton(page, 'Forgot password?');
  await pressLastButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode('emails', user.email));
  await fillField(page, 'New password', 'a new password');
  await pressLastButton(page, 'Save and sign in');

  await expectAccountOf(page, 'Sofia Marchetti');
  await expect(otherPage.getByText('Your session has ended.')).toBeVisible();
});

test('the next user of a phone finds nothing of the previous one', async ({ openApp }) => {
  const nextUser = await createUser('Noah Becker');
  const page = await openApp(await createUser('Sofia Marchetti'));
  await navigateTo(page, 'Account');

  await pressLastButton(page, 'Sign out');
  await pressLastButton(page, 'Sign out');
  await submitCredentials(page, nextUser.email);

  await expectAccountOf(page, 'Noah Becker');
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('Sofia');
});

test('a language chosen offline reaches the server after reconnecting', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'Account');
  await expect(page.getByRole('button', { name: 'Language' })).toBeVisible();
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Bahasa Indonesia' }).click();
  await setOffline(page, false);

  await expect.poll(async () => (await unwrapData(user.api.GET('/api/v1/me'))).locale).toBe('id');
});

test('a deleted account cannot sign in again', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await navigateTo(page, 'Account');

  await pressLastButton(page, 'Delete account');
  await pressLastButton(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await submitCredentials(page, user.email);

  await expect(page.getByText('The e-mail address or password is not right.')).toBeVisible();
});

test('a push is shown, and listed in the open inbox', async ({ openApp }) => {
  const guest = await createGuest(await createProperty());
  const page = await openApp(guest);
  const relative = await createUser('Marco Marchetti');
  await navigateTo(page, 'Notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();

  await unwrapData(relative.api.POST('/api/v1/stays/join', { body: { code: guest.stay.code } }));

  await expect(
    page.getByLabel('System notifications').getByRole('button', { name: /Marco/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Unread.*Marco/ })).toBeVisible();
});
