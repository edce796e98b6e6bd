import { buildPlace } from '@dev/testing/fixtures/explore';
import { renderScreen } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const PLACE = buildPlace();
const PARAMS = { placeId: PLACE.id };

it('shows the description, distance, hours and etiquette', async () => {
  await renderScreen('PlaceDetail', PARAMS);

  expect(await screen.findByText('A broad fall on the Petanu River.')).toBeOnTheScreen();
  expect(screen.getByText('8.2 km from Villa Kemuning')).toBeOnTheScreen();
  expect(screen.getByText('Daylight hours')).toBeOnTheScreen();
  expect(screen.getByText('Keep swimwear away from shrines.')).toBeOnTheScreen();
});

it('shows English where the Indonesian text is missing', async () => {
  await renderScreen('PlaceDetail', PARAMS, { language: 'id' });

  expect(await screen.findByText('Air terjun di Sungai Petanu.')).toBeOnTheScreen();
  expect(screen.getByText('Keep swimwear away from shrines.')).toBeOnTheScreen();
});

it('hands the coordinates to the maps app', async () => {
  const { user, device } = await renderScreen('PlaceDetail', PARAMS);

  await user.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(device.links.openDirections).toHaveBeenCalledWith(PLACE.location);
});

it('copies the coordinates when the phone has no maps app', async () => {
  const { user, device } = await renderScreen('PlaceDetail', PARAMS);
  jest.mocked(device.links.openDirections).mockResolvedValue(false);

  await user.press(await screen.findByRole('button', { name: 'Directions' }));

  expect(device.links.copyText).toHaveBeenCalledWith('-8.5754, 115.289');
});

it('shares the name, description and coordinates', async () => {
  const { user, device } = await renderScreen('PlaceDetail', PARAMS);

  await user.press(await screen.findByRole('button', { name: 'Share' }));

  expect(device.links.shareText).toHaveBeenCalledWith(
    'Tegenungan Waterfall\nA broad fall on the Petanu River.\n-8.5754, 115.289',
  );
});

it('says so when the place has been hidden', async () => {
  await renderScreen('PlaceDetail', { placeId: 'hidden-place' });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});
