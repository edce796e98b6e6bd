import { staySchema } from '../stay.schema';

function listErrorPaths(checkIn: string, checkOut: string) {
  const values = { guestName: 'Emma Larsen', room: '12', roomName: '', checkIn, checkOut };
  return staySchema.safeParse(values).error?.issues.map(({ path }) => path) ?? [];
}

it('refuses a check-out before the check-in at its field', () => {
  expect(listErrorPaths('2027-02-12', '2027-02-11')).toEqual([['checkOut']]);
});

it('accepts a check-out on the day of the check-in', () => {
  expect(listErrorPaths('2027-02-12', '2027-02-12')).toEqual([]);
});
