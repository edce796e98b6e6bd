import {
  compareCount,
  compareRate,
  compareRating,
  compareResponseTime,
  compareVolume,
  formatResponseTime,
} from '../analytics';

it.each([
  [compareVolume, { count: 112, previousCount: 100 }, { direction: 'up', text: '12%' }],
  [compareVolume, { count: 0, previousCount: 4 }, { direction: 'down', text: '100%' }],
  [compareVolume, { count: 5, previousCount: 0 }, null],
])('%p of %j is %j', (compare, counts, expected) => {
  expect(compare(counts)).toEqual(expected);
});

it.each([
  [compareCount, 9, 13, { direction: 'down', text: '4 fewer' }],
  [compareCount, 3, 3, { direction: 'none', text: 'No change' }],
  [compareResponseTime, 100, 60, { direction: 'up', text: '40 s slower' }],
  [compareRate, 0.94, 0.9, { direction: 'up', text: '4 pts' }],
  [compareRating, 4.4, 4.6, { direction: 'down', text: '0.2' }],
  [compareRating, 4.61, 4.58, { direction: 'none', text: 'No change' }],
])('%p of %d against %d is %j', (compare, value, previous, expected) => {
  expect(compare(value, previous)).toEqual(expected);
});

it.each([compareResponseTime, compareRate, compareRating])(
  '%p needs a previous value',
  (compare) => {
    expect(compare(1, null)).toBeNull();
  },
);

it.each([
  [12.4, '12 s'],
  [59.6, '1 min'],
  [4800, '1 h 20 min'],
])('formats a response time of %d seconds as %s', (seconds, expected) => {
  expect(formatResponseTime(seconds)).toBe(expected);
});
