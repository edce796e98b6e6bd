import { computeDistanceKm, formatDistance, moveByKm } from '../geography';

const UBUD = { lat: -8.5069, lng: 115.2625 };

it('measures the great-circle distance from Ubud to the airport', () => {
  expect(computeDistanceKm(UBUD, { lat: -8.7482, lng: 115.1672 })).toBeCloseTo(28.8, 1);
});

it('moves a point by the given distance', () => {
  expect(computeDistanceKm(UBUD, moveByKm(UBUD, 15, -20))).toBeCloseTo(25, 1);
});

it.each([
  [0.036, '40 m'],
  [0.096, '0.1 km'],
  [8.14, '8.1 km'],
  [9.96, '10 km'],
  [38.4, '38 km'],
])('formats %d km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
