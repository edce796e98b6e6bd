import { createFakeServer } from '@dev/testing/fake-server';
import { NASI_GORENG, seedCatalog } from '@dev/testing/fixtures/catalog';
import { renderScreen } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const AVAILABILITY_PATH = '/api/v1/catalog-items/{itemId}/availability';

const renderSoldOut = () => renderScreen('SoldOut', undefined, { role: 'staff' });
const findSwitch = (checked: boolean) =>
  screen.findByRole('switch', { name: 'Nasi Goreng', checked });

it('lets a staff member mark an item as sold out', async () => {
  const { user, server } = await renderSoldOut();
  server.reply('put', AVAILABILITY_PATH, ({ body }) => ({ ...NASI_GORENG, ...body }));

  await user.press(await findSwitch(false));

  expect(await findSwitch(true)).toBeOnTheScreen();
  expect(server.getRequests('put', AVAILABILITY_PATH)).toMatchObject([
    { body: { available: false } },
  ]);
});

it('switches back and says why when the change fails', async () => {
  const { user, server } = await renderSoldOut();
  server.refuse('put', AVAILABILITY_PATH, { status: 404, message: 'This item was removed.' });

  await user.press(await findSwitch(false));

  expect(await screen.findByText('This item was removed.')).toBeOnTheScreen();
  expect(await findSwitch(false)).toBeOnTheScreen();
});

it('finds an item by its name', async () => {
  const { user } = await renderSoldOut();
  await findSwitch(false);

  await user.paste(screen.getByLabelText('Search items'), 'towel');

  expect(screen.getAllByRole('switch')).toEqual([screen.getByLabelText('Fresh towels')]);
});

it('says who fills an empty catalogue', async () => {
  const server = createFakeServer();
  seedCatalog(server, { items: [] });

  await renderScreen('SoldOut', undefined, { role: 'staff', server });

  expect(await screen.findByText('Items appear here once a manager adds them.')).toBeOnTheScreen();
});
