import fc from 'fast-check';

import { formatCoordinates } from '../geography';
import { parseCoordinates } from '../parse-coordinates';

it.each([
  '-8.5069, 115.2625',
  '  -8.5069,115.2625\n',
  '-8.5069 115.2625',
  '(-8.5069, 115.2625)',
  '−8.5069, 115.2625',
  '-8,5069, 115,2625',
  '-8,5069; 115,2625',
  '8.5069° S, 115.2625° E',
  '8.5069 LS 115.2625 BT',
  `8°30'24.8"S 115°15'45.0"E`,
  '8°30′24.8″S 115°15′45″E',
  'geo:-8.5069,115.2625',
  'https://maps.example.com/?q=-8.5069%2C115.2625',
  'https://maps.example.com/place/Ubud/@-8.4,115.1,12z/data=!3d-8.5069!4d115.2625',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(-8.5069, 4),
    lng: expect.closeTo(115.2625, 4),
  });
});

it.each(['', 'Ubud', '-8.5069', '-8.5069, 115.2625, 12', 'https://maps.example.com/AbC123'])(
  'finds no point in %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it('reads back every formatted point', () => {
  const createDegrees = (limit: number) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  fc.assert(
    fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({ lat, lng });
    }),
    { seed: 1 },
  );
});
