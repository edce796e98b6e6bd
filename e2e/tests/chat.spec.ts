import { attachPhoto, postMessage, sendFromComposer, WATERFALL_PHOTO_PATH } from '../support/chat';
import { expect, navigateTo, setOffline, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';
import { createProperty, createStaffMember } from '../support/properties';
import { createGuest } from '../support/stays';
import { createUser } from '../support/users';

async function createParticipants() {
  const property = await createProperty();
  const guest = await createGuest(property);
  return { guest, staff: await createStaffMember(property), threadId: guest.stay.id };
}

test('acceptance 9: a message sent offline shows "Sending…" and is delivered after reconnecting', async ({
  openApp,
}) => {
  const { guest, staff } = await createParticipants();
  const [guestPage, staffPage] = await Promise.all([openApp(guest), openApp(staff)]);
  await navigateTo(staffPage, 'Chat');
  await navigateTo(guestPage, 'Chat');
  await guestPage.getByRole('button', { name: /Front desk/ }).click();
  await setOffline(guestPage, true);

  await sendFromComposer(guestPage, 'Could we leave at 07:30? 🚗');
  await expect(getVisibleText(guestPage, 'Sending…')).toBeVisible();
  await expect(getVisibleText(staffPage, 'No guest messages yet')).toBeVisible();
  await setOffline(guestPage, false);

  await expect(getVisibleText(guestPage, 'Sent')).toBeVisible();
  await expect(getVisibleText(guestPage, 'Sending…')).toBeHidden();
  await staffPage.getByRole('button', { name: /Waiting.*Could we leave at 07:30\? 🚗/ }).click();
  await expect(getVisibleText(guestPage, /^Read \d\d:\d\d$/)).toBeVisible();
});

test("an urgent chat with a shared location reaches an agent's Inbox live", async ({ openApp }) => {
  const guest = await createUser('Ingrid Halvorsen');
  const geolocation = { latitude: -8.6558, longitude: 115.132 };
  const [guestPage, agentPage] = await Promise.all([
    openApp(guest, { permissions: ['geolocation'], geolocation }),
    openApp('agent'),
  ]);
  await expect(agentPage.getByRole('tab', { name: /^Open/ })).toBeVisible();

  await guestPage.getByRole('button', { name: 'Emergency' }).click();
  await guestPage.getByRole('button', { name: 'Share my location with support' }).click();
  await guestPage.getByRole('button', { name: /Urgent chat with support/ }).click();
  await sendFromComposer(guestPage, 'I fell off my scooter.');

  await agentPage.getByRole('button', { name: /Ingrid Halvorsen.*No stay.*I fell off/ }).click();
  await expect(agentPage.getByRole('link', { name: /Phone’s location -8.6558/ })).toBeVisible();
  await agentPage.getByRole('button', { name: 'Claim', exact: true }).click();
  await expect(getVisibleText(guestPage, /is helping you/)).toBeVisible();
});

test('staff see a photo sent by a guest, who sees them typing', async ({ openApp }) => {
  const { guest, staff, threadId } = await createParticipants();
  const [guestPage, staffPage] = await Promise.all([openApp(guest), openApp(staff)]);
  await navigateTo(guestPage, 'ChatThread', { threadId });
  await navigateTo(staffPage, 'ChatThread', { threadId });

  await attachPhoto(guestPage, WATERFALL_PHOTO_PATH);
  await sendFromComposer(guestPage, 'Is this waterfall far from us?');

  const photo = staffPage.getByRole('button', { name: /view.*photo/i }).locator('img');
  await expect(photo.first()).not.toHaveJSProperty('naturalWidth', 0);
  await staffPage.getByRole('textbox', { name: 'Write a reply' }).fill('That is');
  await expect(getVisibleText(guestPage, /is typing/)).toBeVisible();
});

test('a tap on the push for a message opens its thread', async ({ openApp }) => {
  const { guest, staff, threadId } = await createParticipants();
  const page = await openApp(guest);
  await page.getByRole('button', { name: 'Emergency' }).waitFor();

  await postMessage(staff, threadId, 'Your driver is here.');
  await page
    .getByLabel('System notifications')
    .getByRole('button', { name: /driver/ })
    .click();

  await expect(page.getByRole('textbox', { name: /^Message the/ })).toBeVisible();
});

test('a long thread opens at its end and loads older messages on scroll', async ({ openApp }) => {
  const { guest, staff, threadId } = await createParticipants();
  for (let number = 1; number <= 70; number++) {
    await postMessage(number % 2 ? guest : staff, threadId, `Message ${number}`);
  }
  const page = await openApp(guest);

  await navigateTo(page, 'ChatThread', { threadId });
  await expect(getVisibleText(page, 'Message 70')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(getVisibleText(page, 'Message 1')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("a deleted guest's message leaves a staff phone that was offline", async ({ openApp }) => {
  const { guest, staff, threadId } = await createParticipants();
  await postMessage(guest, threadId, 'I am allergic to nuts.');
  const page = await openApp(staff);
  await navigateTo(page, 'ChatThread', { threadId });
  await expect(getVisibleText(page, 'I am allergic to nuts.')).toBeVisible();
  await setOffline(page, true);

  await guest.api.DELETE('/api/v1/me');
  await setOffline(page, false);

  await expect(getVisibleText(page, 'This message was erased.')).toBeVisible();
  await expect(getVisibleText(page, 'I am allergic to nuts.')).toBeHidden();
});
