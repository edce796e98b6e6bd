import { findButton, pressButton } from '@dev/testing/buttons';
import { screen, waitFor } from '@testing-library/react-native';

import { NASI_GORENG, YOUNG_COCONUT } from '@dev/testing/fixtures/catalog';
import { getCurrentRoute, renderScreen } from '@dev/testing/render-app';

const ITEMS_PATH = '/api/v1/properties/{propertyId}/catalog-items';
const ITEM_PATH = '/api/v1/catalog-items/{itemId}';
const AVAILABILITY_PATH = '/api/v1/catalog-items/{itemId}/availability';

async function renderForm(itemId?: string) {
  const params = { category: 'food' as const, itemId };
  const app = await renderScreen('CatalogItemForm', params, { role: 'manager' });
  app.server.reply('post', ITEMS_PATH, NASI_GORENG);
  app.server.reply('put', ITEM_PATH, NASI_GORENG);
  app.server.reply('put', AVAILABILITY_PATH, NASI_GORENG);
  await screen.findByText('What guests see');
  return app;
}

it('saves "45.000" as 45000', async () => {
  const { user, server } = await renderForm();

  await user.paste(screen.getByLabelText('Name, Bahasa Indonesia'), 'Bubur injin');
  await user.paste(screen.getByLabelText('Price'), '45.000');
  await user.press(await findButton('Save'));

  await screen.findByText('Saved');
  expect(server.getRequests('post', ITEMS_PATH)[0]?.body).toMatchObject({
    category: 'food',
    name: { en: '', id: 'Bubur injin' },
    priceIdr: 45_000,
  });
});

it('saves the chosen section, tag, illustration and photo', async () => {
  const { user, server } = await renderForm(NASI_GORENG.id);
  server.reply('post', '/api/v1/photos', { id: 'photo-1', url: '/a', thumbnailUrl: '/a' });

  await user.press(await findButton('Drinks'));
  await user.press(screen.getByRole('checkbox', { name: 'Spicy' }));
  await user.press(screen.getByRole('checkbox', { name: 'Coffee' }));
  await user.press(await findButton('Add a photo'));
  await user.press(await findButton('Choose from library'));
  await user.press(await findButton('Save'));

  await screen.findByText('Saved');
  expect(server.getRequests('put', ITEM_PATH)[0]?.body).toMatchObject({
    section: YOUNG_COCONUT.section,
    dietaryTags: ['spicy'],
    artwork: 'drink-coffee',
    photoId: 'photo-1',
  });
});

it('refuses a one-touch request that has a price', async () => {
  const { user } = await renderForm(NASI_GORENG.id);

  await user.press(screen.getByRole('switch', { name: 'One-touch request' }));
  await user.press(await findButton('Save'));

  expect(await screen.findByText(/^Only a free item/)).toBeOnTheScreen();
});

it('marks an item as sold out', async () => {
  const { user, server } = await renderForm(NASI_GORENG.id);

  await user.press(screen.getByRole('switch', { name: 'Sold out' }));
  await user.press(await findButton('Save'));

  await screen.findByText('Saved');
  expect(server.getRequests('put', AVAILABILITY_PATH)[0]?.body).toEqual({ available: false });
});

it('leaves the availability unchanged when saving fails', async () => {
  const { user, server } = await renderForm(NASI_GORENG.id);
  server.refuse('put', ITEM_PATH, { status: 503, message: 'Tamiu is busy' });

  await user.press(screen.getByRole('switch', { name: 'Sold out' }));
  await pressButton('Save');

  await screen.findByText('Tamiu is busy');
  expect(server.getRequests('put', AVAILABILITY_PATH)).toEqual([]);
});

it('keeps the input when saving fails', async () => {
  const { user, server } = await renderForm(NASI_GORENG.id);
  server.refuse('put', ITEM_PATH, { status: 503, message: 'Tamiu is busy' });

  await user.paste(screen.getByLabelText('Price'), '50.000');
  await user.press(await findButton('Save'));

  await screen.findByText('Tamiu is busy');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('50.000');
});

it('leaves a deleted item without asking about unsaved input', async () => {
  const { user, server } = await renderForm(NASI_GORENG.id);
  server.reply('delete', ITEM_PATH, null);
  await user.paste(screen.getByLabelText('Price'), '1');

  await user.press(await findButton('Delete item'));
  await user.press(await findButton('Delete'));

  await waitFor(() => expect(getCurrentRoute()?.name).not.toBe('CatalogItemForm'));
  expect(server.getRequests('delete', ITEM_PATH)).toHaveLength(1);
});
