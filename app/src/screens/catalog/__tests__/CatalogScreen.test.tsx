import { findButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { buildCatalogItem, seedCatalog } from '@dev/testing/fixtures/catalog';
import { buildGuestStay, seedGuestStays, STAY_ID } from '@dev/testing/fixtures/stays';
import { getCurrentRoute, renderScreen, restartApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

async function renderFood(server = createFakeServer()) {
  const app = await renderScreen('Catalog', { category: 'food' }, { server });
  await screen.findByText('Nasi Goreng');
  return app;
}

it('totals the cart', async () => {
  const { user } = await renderFood();
  await user.press(await findButton('Add Nasi Goreng'));
  await user.press(await findButton('Increase Nasi Goreng'));
  expect(screen.getByText('90,000 IDR')).toBeOnTheScreen();
});

it('hides Review when the last item is taken out', async () => {
  const { user } = await renderFood();
  await user.press(await findButton('Add Nasi Goreng'));
  await user.press(await findButton('Decrease Nasi Goreng'));
  expect(screen.queryByRole('button', { name: 'Review order' })).toBeNull();
});

it('keeps the cart and the menu across an offline restart', async () => {
  const app = await renderFood();
  await app.user.press(await findButton('Add Nasi Goreng'));
  await app.server.setNetwork('offline');
  const { user } = await restartApp(app);
  await user.press(await findButton('Food & Drink'));
  expect(await findButton('Increase Nasi Goreng')).toBeOnTheScreen();
});

it('finds an item by its name in the other language', async () => {
  const { user } = await renderFood();
  await user.press(await findButton('Search Food & Drink'));
  await user.paste(screen.getByRole('searchbox'), ' KELAPA ');
  expect(screen.getByText('Young coconut')).toBeOnTheScreen();
  expect(screen.queryByText('Nasi Goreng')).toBeNull();
});

it('shows everything again after a search without matches', async () => {
  const { user } = await renderFood();
  await user.press(await findButton('Search Food & Drink'));
  await user.paste(screen.getByRole('searchbox'), 'sushi');
  await user.press(await findButton('Show everything'));
  expect(screen.getByText('Nasi Goreng')).toBeOnTheScreen();
});

it.each(['Drinks', 'Vegetarian'])('filters by the chip %s', async (chipName) => {
  const { user } = await renderFood();
  await user.press(await findButton(chipName));
  expect(screen.getByText('Young coconut')).toBeOnTheScreen();
  expect(screen.queryByText('Nasi Goreng')).toBeNull();
});

it('marks an item that sells out while the menu is open', async () => {
  const { server } = await renderFood();
  seedCatalog(server, { items: [buildCatalogItem({ available: false })] });
  await server.emit('catalog:updated', { propertyId: PROPERTY_ID });
  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Nasi Goreng' })).toBeNull();
});

it('says when a closed category opens', async () => {
  jest.setSystemTime(new Date('2027-01-10T12:00+08:00'));
  const server = createFakeServer();
  seedCatalog(server, {
    serviceHours: [{ category: 'food', opensAt: '18:00', closesAt: '02:00' }],
  });
  await renderFood(server);
  expect(screen.getByText('Opens at 18:00 WITA')).toBeOnTheScreen();
});

it.each(['pending', 'ended'] as const)('is read-only for a stay that is %s', async (status) => {
  const server = createFakeServer();
  seedGuestStays(server, [buildGuestStay({ status })]);
  await renderFood(server);
  expect(screen.queryByRole('button', { name: 'Add Nasi Goreng' })).toBeNull();
});

it('offers the front desk for an empty category', async () => {
  const { user } = await renderScreen('Catalog', { category: 'room_service' });
  await user.press(await findButton('Ask the front desk'));
  expect(getCurrentRoute()).toMatchObject({ name: 'ChatThread', params: { threadId: STAY_ID } });
});
