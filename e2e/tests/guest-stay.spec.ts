import { unwrapData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/locators';
import { submitStayCode } from '../support/ordering';
import { createProperty } from '../support/properties';
import { createStay } from '../support/stays';
import { createUser } from '../support/users';

test('acceptance 1: a guest enters the code of an active stay, and Home shows the property and room', async ({
  openApp,
}) => {
  const stay = await createStay(await createProperty());
  const page = await openApp(await createUser());

  await submitStayCode(page, stay.code);
  await pressButton(page, 'Join this stay');

  await expect(page.getByRole('heading', { name: 'Villa Cempaka' })).toBeVisible();
  await expect(page.getByText('Room 21')).toBeVisible();
});

test('acceptance 2: the code of an ended stay is refused', async ({ openApp }) => {
  const property = await createProperty();
  const stay = await createStay(property);
  await unwrapData(
    property.manager.api.POST('/api/v1/stays/{stayId}/end', {
      params: { path: { stayId: stay.id } },
    }),
  );
  const page = await openApp(await createUser());

  await submitStayCode(page, stay.code);

  await expect(page.getByText('Code not valid for an active stay')).toBeVisible();
});

test('a scanned QR code leads to the confirmation of its stay', async ({ openApp }) => {
  const stay = await createStay(await createProperty());
  const page = await openApp(await createUser());

  await pressButton(page, 'Scan QR code');
  await page.getByLabel('QR code text').fill(stay.joinUrl);
  await page.getByLabel('QR code text').press('Enter');

  await expect(page.getByRole('heading', { name: 'Is this your stay?' })).toBeVisible();
  await expect(page.getByText('Villa Cempaka')).toBeVisible();
});

test('a join link opens Home after sign-in and confirmation', async ({ openApp }) => {
  const stay = await createStay(await createProperty());
  const page = await openApp(await createUser(), { path: `/join/${stay.code}` });

  await pressButton(page, 'Join this stay');

  await expect(page.getByRole('heading', { name: 'Villa Cempaka' })).toBeVisible();
});
