import { buildBooking } from '@dev/testing/fixtures/bookings';

import { sortOwnBookings } from '../bookings';

it('lists open bookings by start time, before the closed ones', () => {
  const bookings = [
    buildBooking({ id: 'done', status: 'done', startAt: '2027-01-09T04:00:00Z' }),
    buildBooking({ id: 'later', startAt: '2027-01-13T04:00:00Z' }),
    buildBooking({ id: 'sooner', startAt: '2027-01-11T04:00:00Z' }),
  ];

  expect(sortOwnBookings(bookings).map(({ id }) => id)).toEqual(['sooner', 'later', 'done']);
});
