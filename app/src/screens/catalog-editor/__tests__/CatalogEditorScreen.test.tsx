import { findButton, pressButton } from '@dev/testing/buttons';
import { screen } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import {
  buildCatalogItem,
  NASI_GORENG,
  seedCatalog,
  YOUNG_COCONUT,
} from '@dev/testing/fixtures/catalog';
import { renderScreen } from '@dev/testing/render-app';

import type { Catalog } from '@/services/queries/catalog';

const HOURS_PATH = '/api/v1/properties/{propertyId}/service-hours/{category}';

function renderEditor(catalog: Partial<Catalog> = {}) {
  const server = createFakeServer();
  seedCatalog(server, catalog);
  return renderScreen('CatalogEditor', undefined, { role: 'manager', server });
}

it('lists the items of the chosen category', async () => {
  const { user } = await renderEditor();

  await user.press(await findButton('Amenities'));

  expect(await screen.findByText('Fresh towels')).toBeOnTheScreen();
  expect(screen.queryByText('Nasi Goreng')).toBeNull();
});

it('marks an item that is sold out and hidden', async () => {
  await renderEditor({ items: [buildCatalogItem({ available: false, hidden: true })] });

  expect(await findButton(/Nasi Goreng/)).toHaveTextContent(/Sold out.*Hidden/);
});

it('fills an empty catalogue with the starter items', async () => {
  const { user, server } = await renderEditor({ items: [] });
  const starterButton = await findButton('Add the starter catalogue');
  server.reply('post', '/api/v1/properties/{propertyId}/catalog/starter', () => {
    seedCatalog(server);
    return { items: [NASI_GORENG], serviceHours: [] };
  });

  await user.press(starterButton);

  expect(await screen.findByText('Nasi Goreng')).toBeOnTheScreen();
});

it('saves a new order', async () => {
  const path = '/api/v1/properties/{propertyId}/catalog/order';
  const { user, server } = await renderEditor();
  server.reply('put', path, null);

  await user.press(await findButton('Change order'));
  await user.press(await findButton('Move Nasi Goreng down'));
  await user.press(await findButton('Save'));

  expect(server.getRequests('put', path)[0]?.body).toEqual({
    itemIds: [YOUNG_COCONUT.id, NASI_GORENG.id],
  });
});

it('sets service hours', async () => {
  const { user, server } = await renderEditor();
  server.reply('put', HOURS_PATH, null);

  await user.press(await findButton(/^Service hours/));
  await user.press(await screen.findByRole('switch', { name: 'Set opening hours' }));
  await user.press(await findButton('Save'));

  expect(server.getRequests('put', HOURS_PATH)).toMatchObject([
    { params: { category: 'food' }, body: { opensAt: '07:00', closesAt: '22:00' } },
  ]);
});

it('confirms that the service hours are saved', async () => {
  const { server } = await renderEditor();
  server.reply('delete', HOURS_PATH, null);

  await pressButton(/^Service hours/);
  await pressButton('Save');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

it('clears service hours', async () => {
  const { user, server } = await renderEditor({
    serviceHours: [{ category: 'food', opensAt: '18:00', closesAt: '02:00' }],
  });
  server.reply('delete', HOURS_PATH, null);

  await user.press(await findButton(/18:00 to 02:00 WITA/));
  await user.press(await screen.findByRole('switch', { name: 'Set opening hours' }));
  await user.press(await findButton('Save'));

  expect(server.getRequests('delete', HOURS_PATH)).toHaveLength(1);
});
