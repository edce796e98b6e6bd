import { buildGuestStay } from '@dev/testing/fixtures/stays';

import { buildPinLocation } from '@/utils/booking-locations';

import { getNewBookingValues } from '../booking.defaults';
import { buildDetails } from '../booking.schema';

const AIRPORT_TRANSFER = {
  ...getNewBookingValues(buildGuestStay(), { type: 'transfer' }),
  flightNumber: 'NV 482',
};

it('sends the flight number of an airport transfer', () => {
  expect(buildDetails(AIRPORT_TRANSFER)).toMatchObject({ flightNumber: 'NV 482' });
});

it('drops the flight number once the route no longer has the airport', () => {
  const dropOff = buildPinLocation({ lat: -8.6, lng: 115.3 });

  expect(buildDetails({ ...AIRPORT_TRANSFER, dropOff })).toMatchObject({ flightNumber: '' });
});
