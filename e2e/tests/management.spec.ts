import { unwrapData } from '../support/api';
import { expect, navigateTo, test } from '../support/fixtures';
import { fillField, getHeading, getVisibleText, pressButton } from '../support/locators';
import { createCompletedRequest } from '../support/ordering';
import { createProperty, createStaffMember } from '../support/properties';
import { createGuest } from '../support/stays';
import { createUser } from '../support/users';

test('acceptance 7: a phone request that staff log appears in analytics', async ({ openApp }) => {
  const property = await createProperty();
  const staff = await createStaffMember(property);
  await unwrapData(
    staff.api.POST('/api/v1/properties/{propertyId}/service-requests', {
      params: { path: { propertyId: property.id } },
      body: {
        clientId: crypto.randomUUID(),
        channel: 'phone',
        category: 'cleaning',
        room: '7',
        note: 'Please sweep the terrace',
      },
    }),
  );
  const page = await openApp(property.manager);

  await navigateTo(page, 'Manage');
  await pressButton(page, /^Analytics/);

  await expect(page.getByRole('img', { name: 'Phone: 1, previously 0' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Cleaning: 1, previously 0/ })).toBeVisible();
});

test('a guest account accepts a staff invitation from its link', async ({ openApp }) => {
  const property = await createProperty();
  const invitee = await createUser();
  const { token } = await unwrapData(
    property.manager.api.POST('/api/v1/invitations', {
      body: { email: invitee.email, role: 'staff', propertyId: property.id },
    }),
  );
  const page = await openApp(invitee);

  await navigateTo(page, 'Invitation', { token });
  await pressButton(page, 'Accept invitation');

  await expect(page.getByRole('tab', { name: 'Queue' })).toBeVisible();
});

test('a deactivated staff member loses the queue at once', async ({ openApp }) => {
  const property = await createProperty();
  const staffPage = await openApp(await createStaffMember(property));
  await expect(staffPage.getByRole('tab', { name: 'Queue' })).toBeVisible();
  const managerPage = await openApp(property.manager);

  await navigateTo(managerPage, 'StaffAdmin');
  await pressButton(managerPage, /Ketut/);
  await pressButton(managerPage, 'Deactivate');
  await pressButton(managerPage, 'Deactivate');

  await expect(staffPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a low rating needs attention until the manager closes it', async ({ openApp }) => {
  const property = await createProperty();
  const guest = await createGuest(property);
  const requestId = await createCompletedRequest(property, guest);
  await unwrapData(guest.api.POST('/api/v1/ratings', { body: { requestId, stars: 1 } }));
  const page = await openApp(property.manager);

  await navigateTo(page, 'Manage');
  await pressButton(page, /1 low rating to follow up/);
  await pressButton(page, 'Close follow-up');
  await page.getByLabel('What was done?').fill('Apologised in person.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(page.getByText('No late request and no low rating is waiting.')).toBeVisible();
});

test("Wi-Fi details that a manager saves appear in the guest's stay guide", async ({ openApp }) => {
  const property = await createProperty();
  const guest = await createGuest(property);
  const managerPage = await openApp(property.manager);

  await navigateTo(managerPage, 'Manage');
  await pressButton(managerPage, /^Property settings/);
  await fillField(managerPage, 'Wi-Fi name', 'Cempaka Garden');
  await fillField(managerPage, 'Wi-Fi password', 'frangipani21');
  await pressButton(managerPage, 'Save');
  await expect(getHeading(managerPage, 'Property settings')).toBeHidden();

  const guestPage = await openApp(guest);
  await navigateTo(guestPage, 'StayGuide');
  await expect(getVisibleText(guestPage, 'Wi-Fi: Cempaka Garden')).toBeVisible();
  await expect(getVisibleText(guestPage, 'Password: frangipani21')).toBeVisible();
});

test('the front-desk phone returns with grouped digits, and saves again', async ({ openApp }) => {
  const page = await openApp((await createProperty()).manager);
  await navigateTo(page, 'PropertySettings');
  await fillField(page, 'Front-desk phone', '081234567890');
  await pressButton(page, 'Save');
  await expect(getHeading(page, 'Property settings')).toBeHidden();

  await navigateTo(page, 'PropertySettings');

  await expect(page.getByLabel('Front-desk phone')).toHaveValue(/^\+62\s812\s3456\s7890$/);
  await pressButton(page, 'Save');
  await expect(getHeading(page, 'Property settings')).toBeHidden();
});
