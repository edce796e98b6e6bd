import { pressButton } from '@dev/testing/buttons';
import { buildProfile, PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { getCurrentRoute, renderScreen } from '@dev/testing/render-app';

import type { PropertySettings } from '@/hooks/manage/usePropertySettings';

const SETTINGS_PATH = '/api/v1/properties/{propertyId}/settings';

const SETTINGS: PropertySettings = {
  name: 'Villa Kemuning',
  phone: null,
  address: 'Jalan Kemuning Sari 8',
  photo: { id: 'photo-7', url: '/api/v1/photo', thumbnailUrl: '/api/v1/photo?size=thumbnail' },
  slaMinutes: 30,
  wifiName: '',
  wifiPassword: '',
  houseNotes: { en: '', id: '' },
};

async function openSettings() {
  const server = createFakeServer();
  server.reply('get', SETTINGS_PATH, SETTINGS);
  server.reply('put', SETTINGS_PATH, SETTINGS);
  const app = await renderScreen('PropertySettings', undefined, { role: 'manager', server });
  await screen.findByLabelText('Property name');
  return app;
}

it('saves an edit and keeps the other settings', async () => {
  const { user, server } = await openSettings();

  await user.paste(screen.getByLabelText('Wi-Fi name'), 'Kemuning');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  const { photo, ...unchanged } = SETTINGS;
  expect(server.getRequests('put', SETTINGS_PATH)[0]?.body).toEqual({
    ...unchanged,
    photoId: photo?.id,
    wifiName: 'Kemuning',
  });
});

it('shows a changed name on the other screens', async () => {
  const { user, server } = await openSettings();
  const name = 'Villa Cempaka';
  const memberships = [{ propertyId: PROPERTY_ID, propertyName: name, role: 'manager' as const }];
  server.reply('put', SETTINGS_PATH, { ...SETTINGS, name });
  server.reply('get', '/api/v1/me', buildProfile('manager', { memberships }));

  await user.paste(screen.getByLabelText('Property name'), name);
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(screen.queryByText('Villa Kemuning')).toBeNull();
  expect(screen.getByText(name)).toBeOnTheScreen();
});

it('keeps a refused phone number and says what is wrong', async () => {
  const { user, server } = await openSettings();
  const message = 'Enter a valid phone number.';
  server.refuse('put', SETTINGS_PATH, {
    status: 422,
    message,
    fields: [{ field: 'phone', message }],
  });

  await user.paste(screen.getByLabelText('Front-desk phone'), '0361');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Front-desk phone')).toHaveDisplayValue('0361');
});

it('opens the service hours of a category', async () => {
  const { user } = await openSettings();

  await user.press(screen.getByRole('button', { name: /^Food & Drink/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'ServiceHours', params: { category: 'food' } });
});
