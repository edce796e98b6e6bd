import { i18n } from '@/i18n';

import {
  addPlainDays,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatRelativeDay,
  formatTime,
  toInstant,
  toPlainDate,
} from '../dates';
import { formatDuration, formatTimeAgo } from '../durations';

afterEach(() => i18n.changeLanguage('en'));

it('converts a WITA date and time to an instant', () => {
  expect(toInstant('2027-02-12', '07:00').toISOString()).toBe('2027-02-11T23:00:00.000Z');
});

it('shows an instant in WITA', () => {
  expect(formatDateTime('2027-02-11T23:00:00Z')).toBe('Fri 12 Feb, 07:00 WITA');
});

it('shows the first hour of the day as 00', () => {
  expect(formatTime('2027-01-31T16:30:00Z')).toBe('00:30');
});

it('starts the day at midnight WITA', () => {
  expect(toPlainDate('2027-01-31T16:30:00Z')).toBe('2027-02-01');
});

it('adds days across a month end', () => {
  expect(addPlainDays('2027-01-30', 3)).toBe('2027-02-02');
});

it('names months in Indonesian', async () => {
  await i18n.changeLanguage('id');
  expect(formatDate('2027-05-01')).toBe('1 Mei 2027');
});

it.each([
  ['2027-01-09', '2027-01-09', '9 Jan 2027'],
  ['2027-01-09', '2027-01-14', '9–14 Jan 2027'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb 2027'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
])('formats the range %s to %s', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

it.each([
  ['2027-01-10T15:59:00Z', 'Today'],
  ['2027-01-10T16:00:00Z', 'Tomorrow'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-13', 'Wed 13 Jan'],
])('names the day of %s', (value, expected) => {
  expect(formatRelativeDay(value, '2027-01-10T04:00:00Z')).toBe(expected);
});

it.each([
  [-3, '0 min'],
  [19, '19 min'],
  [59.7, '1 h'],
  [80, '1 h 20 min'],
  [1500, '1 day'],
  [4320, '3 days'],
])('formats a duration of %d minutes', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['2027-01-10T03:59:30Z', 'Just now'],
  ['2027-01-10T03:48:00Z', '12 min ago'],
])('formats the time since %s', (value, expected) => {
  expect(formatTimeAgo(value, '2027-01-10T04:00:00Z')).toBe(expected);
});
