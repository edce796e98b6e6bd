import { expect, navigateTo, test } from '../support/fixtures';
import { fillField, getVisibleText, pressButton, pressLastButton } from '../support/locators';
import { getDemoUser } from '../support/users';

test('a clinic that an agent verifies appears in Emergency Help', async ({ openApp }) => {
  const name = `Klinik ${crypto.randomUUID().slice(0, 8)}`;
  const agentPage = await openApp(getDemoUser('agent'));
  await navigateTo(agentPage, 'Providers');
  await pressButton(agentPage, 'New provider');
  await fillField(agentPage, 'Name', name);
  await fillField(agentPage, 'Phone', '0361 555 0142');
  await pressButton(agentPage, 'Save');
  await expect(getVisibleText(agentPage, 'Not verified')).toBeVisible();

  await pressButton(agentPage, 'Mark as verified');
  await pressLastButton(agentPage, 'Confirm');
  await expect(getVisibleText(agentPage, /^Verified on/)).toBeVisible();

  const guestPage = await openApp(getDemoUser('guest'));
  await navigateTo(guestPage, 'EmergencyHelp');
  await expect(getVisibleText(guestPage, name)).toBeVisible();
});
