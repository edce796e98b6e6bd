import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, pressButton } from '../support/locators';
import { createGuestWithCatalog, listRequests, submitStayCode } from '../support/ordering';
import { createProperty } from '../support/properties';
import { createStay } from '../support/stays';
import { createUser } from '../support/users';

test('a quick request takes 1 tap from Home', async ({ openApp }) => {
  const guest = await createGuestWithCatalog();
  const page = await openApp(guest);

  await pressButton(page, 'Fresh towels');

  await expect
    .poll(() => listRequests(guest))
    .toMatchObject([{ status: 'new', items: [{ name: { en: 'Fresh towels' }, qty: 1 }] }]);
});

test('a dish takes 4 taps from Home', async ({ openApp }) => {
  const guest = await createGuestWithCatalog();
  const page = await openApp(guest);

  await pressButton(page, 'Food & Drink');
  await pressButton(page, 'Add Nasi Goreng');
  await pressButton(page, 'Review order');
  await pressButton(page, 'Send request');

  await expect.poll(() => listRequests(guest)).toMatchObject([{ status: 'new', totalIdr: 45_000 }]);
});

test('the cart total stays on one line on a narrow phone', async ({ openApp }) => {
  const page = await openApp(await createGuestWithCatalog(), {
    viewport: { width: 320, height: 640 },
  });
  await pressButton(page, 'Food & Drink');

  await pressButton(page, 'Add Nasi Goreng');
  await pressButton(page, 'Add Sate Lilit');

  await expect(page.getByText('110,000 IDR').last()).toHaveCSS('height', '24px');
});

test('Back stays in view when an event is scrolled to its end', async ({ openApp }) => {
  const page = await openApp('guest', { viewport: { width: 360, height: 640 } });
  await getButton(page, 'Events').click();
  await getButton(page, /Kecak/).click();

  await getVisibleText(page, 'Photography').scrollIntoViewIfNeeded();

  await expect(page.getByRole('button', { name: 'Back' }).last()).toBeInViewport();
});

test('a guest who joins on the Home tab is welcomed', async ({ openApp }) => {
  const { code } = await createStay(await createProperty());
  const page = await openApp(await createUser());
  await submitStayCode(page, code);

  await pressButton(page, 'Join this stay');

  await expect(getVisibleText(page, 'Welcome to Villa Cempaka')).toBeVisible();
});
