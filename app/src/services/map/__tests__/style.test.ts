import { palettes } from '@/theme/colors';

import { buildMapStyle } from '../style';

it('refers to no tile, glyph or sprite address', () => {
  const style = buildMapStyle(palettes.light, { lat: -8.5069, lng: 115.2625 });

  expect(JSON.stringify(style)).not.toMatch(/:\/\/|glyphs|sprite|"symbol"/);
});
