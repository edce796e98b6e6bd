import { findButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { buildPlace } from '@dev/testing/fixtures/explore';
import { buildPage } from '@dev/testing/fixtures/pages';
import { renderTab, type RenderedApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const PHOTO = { id: 'photo-1', url: '/api/v1/places/place-1/photo', thumbnailUrl: '/thumbnail' };

async function openPlaces(place = buildPlace()) {
  const server = createFakeServer();
  let savedPlace = place;
  server.reply('get', '/api/v1/places/all', () => buildPage([savedPlace]));
  server.reply('post', '/api/v1/places', place);
  server.reply('put', '/api/v1/places/{placeId}', ({ body }) => {
    savedPlace = { ...place, isHidden: body.isHidden };
    return savedPlace;
  });
  const app = await renderTab('Content', { role: 'agent', server });
  await app.user.press(await findButton(/^Places/));
  return app;
}

async function openEditor(place = buildPlace()) {
  const app = await openPlaces(place);
  await app.user.press(await findButton(/Tegenungan/));
  return app;
}

async function saveChanges({ user, server }: RenderedApp) {
  await user.press(await findButton('Save'));
  await screen.findByText('Saved');
  return server.getRequests('put', '/api/v1/places/{placeId}')[0]?.body;
}

it('creates a place from pasted coordinates', async () => {
  const app = await openPlaces();
  await app.user.press(await findButton('New place'));
  await app.user.paste(screen.getByLabelText('Name'), 'Warung Ibu Ranti');
  await app.user.paste(screen.getByLabelText('Area'), 'Ubud');
  await app.user.paste(screen.getByLabelText('Coordinates'), '-8.5069, 115.2625');

  await saveChanges(app);

  expect(app.server.getRequests('post', '/api/v1/places')[0]?.body).toMatchObject({
    name: 'Warung Ibu Ranti',
    location: { lat: -8.5069, lng: 115.2625 },
    isHidden: false,
  });
});

it.each([
  ['-6.2, 106.8', 'This point is outside Bali'],
  ['near the market', 'Enter latitude and longitude, like -8.5069, 115.2625'],
])('refuses the coordinates %j at their field', async (text, message) => {
  const { user } = await openEditor();
  await user.paste(screen.getByLabelText('Coordinates'), text);

  await user.press(await findButton('Save'));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('fills the coordinates from the map', async () => {
  const { user } = await openEditor();
  await user.press(await findButton('Pick on map'));
  fireEvent.press(screen.getByTestId('map'), { lat: -8.6, lng: 115.3 });

  await user.press(await findButton('Use this point'));

  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('-8.6, 115.3');
});

it('does not accept a map pin outside Bali', async () => {
  const { user } = await openEditor();
  await user.press(await findButton('Pick on map'));

  fireEvent.press(screen.getByTestId('map'), { lat: -8.6, lng: 116.1 });

  expect(await findButton('Use this point')).toBeDisabled();
});

it('marks a place in the list once it is hidden', async () => {
  const app = await openEditor();
  await app.user.press(screen.getByRole('switch', { name: /Visible to guests/ }));

  await saveChanges(app);

  expect(await screen.findByText('Hidden')).toBeOnTheScreen();
});

it('restores a hidden place', async () => {
  const app = await openEditor(buildPlace({ isHidden: true }));
  await app.user.press(screen.getByRole('switch', { name: /Visible to guests/ }));

  expect(await saveChanges(app)).toMatchObject({ isHidden: false });
});

it('keeps a stored photo without uploading it again', async () => {
  const app = await openEditor(buildPlace({ photo: PHOTO }));

  expect(await saveChanges(app)).toMatchObject({ photoId: 'photo-1' });
});

it('saves the chosen illustration', async () => {
  const app = await openEditor();
  await app.user.press(screen.getByRole('radio', { name: 'Illustration 2' }));

  expect(await saveChanges(app)).toMatchObject({ artwork: 'scene-ceremony' });
});

it('says when no place matches the search', async () => {
  const { user } = await openPlaces();

  await user.paste(screen.getByLabelText('Search places'), 'paris');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});
