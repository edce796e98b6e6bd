import { buildEvent } from '@dev/testing/fixtures/explore';

import { formatEventDates, formatEventTime, isDuringStay } from '../events';

const NOW = Date.parse('2027-01-10T04:00:00Z');

function buildEventBetween(start: string, end: string) {
  return buildEvent({ startAt: `2027-${start}:00+08:00`, endAt: `2027-${end}:00+08:00` });
}

it.each([
  ['01-13T00:00', '01-14T00:00', 'Wednesday, all day'],
  ['01-13T07:00', '01-13T12:00', 'Wednesday, 07:00–12:00 WITA'],
  ['02-02T00:00', '02-06T00:00', 'Tue 2 Feb – Fri 5 Feb'],
  ['03-08T06:00', '03-09T06:00', 'Mon 8 Mar, 06:00 – Tue 9 Mar, 06:00 WITA'],
])('formats the time from %s to %s', (start, end, expected) => {
  expect(formatEventTime(buildEventBetween(start, end), NOW)).toBe(expected);
});

it.each([
  ['01-11', 'Every day'],
  ['06-12', 'Every day from Sat 12 Jun'],
])('dates a daily event whose next day is %s', (day, expected) => {
  const event = buildEventBetween(`${day}T18:00`, `${day}T20:00`);

  expect(formatEventDates({ ...event, recurrence: 'daily' }, NOW)).toBe(expected);
});

it.each([
  ['2027-01-09', '2027-01-12', false],
  ['2027-01-09', '2027-01-13', true],
  ['2027-01-13', '2027-01-20', true],
  ['2027-01-14', '2027-01-20', false],
])('matches an event on 13 January with a stay from %s to %s', (checkIn, checkOut, expected) => {
  expect(isDuringStay(buildEvent(), { checkIn, checkOut })).toBe(expected);
});
