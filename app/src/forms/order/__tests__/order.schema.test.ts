import '@/i18n';

import { createOrderSchema } from '../order.schema';

const schema = createOrderSchema({
  hasItems: true,
  hours: { category: 'food', opensAt: '18:00', closesAt: '02:00' },
  scheduledEndAt: '2027-01-14T12:00:00+08:00',
});

function getErrorMessage(timing: string, preferredAt: string | null) {
  return schema.safeParse({ timing, preferredAt, note: '', photoFileName: null }).error?.issues[0]
    ?.message;
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-10T12:00+08:00')));

it.each(['2027-01-10T18:00+08:00', '2027-01-11T01:30+08:00'])(
  'accepts %s for hours from 18:00 to 02:00',
  (preferredAt) => {
    expect(getErrorMessage('later', preferredAt)).toBeUndefined();
  },
);

it.each([
  ['2027-01-11T02:30+08:00', 'Choose a time from 18:00 to 02:00 WITA.'],
  ['2027-01-11T02:00+08:00', 'Choose a time from 18:00 to 02:00 WITA.'],
  ['2027-01-09T19:00+08:00', 'Choose a time that is still to come.'],
  ['2027-01-14T19:00+08:00', 'Choose a time before checkout, Thu 14 Jan, 12:00 WITA.'],
  [null, 'Choose a date and time.'],
])('refuses the preferred time %s', (preferredAt, expectedMessage) => {
  expect(getErrorMessage('later', preferredAt)).toBe(expectedMessage);
});

it('refuses an immediate order outside the hours', () => {
  expect(getErrorMessage('now', null)).toBe('Choose a time from 18:00 to 02:00 WITA.');
});
