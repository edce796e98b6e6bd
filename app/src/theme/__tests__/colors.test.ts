import { applyAlpha, palettes, resolveColor, tones, type ColorToken } from '../colors';

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = [ColorToken, ColorToken];

const layers: ColorToken[] = ['$background', '$surface', '$surfaceVariant'];
const textColors: ColorToken[] = [
  '$text',
  '$textSecondary',
  '$accent',
  '$success',
  '$warning',
  '$danger',
  '$info',
];

const textPairs: ColorPair[] = [
  ...textColors.flatMap((text) => layers.map((layer): ColorPair => [text, layer])),
  ...Object.values(tones).map((tone): ColorPair => [tone.foreground, tone.fill]),
  ['$accent', '$accentTonal'],
  ['$text', '$tabHighlight'],
  ['$onPrimary', '$primaryStrong'],
  ['$onStatus', '$danger'],
  ['$text', '$activeRequestSurface'],
  ['$activeRequestTextSecondary', '$activeRequestSurface'],
  ['$onInverseSurface', '$inverseSurface'],
  ['$inverseAccent', '$inverseSurface'],
  ['$mapLabel', '$mapLand'],
  ['$mapLabel', '$mapWater'],
];

const graphicPairs: ColorPair[] = [
  ['$outline', '$background'],
  ['$outline', '$surface'],
  ['$warningGraphic', '$surface'],
  ['$progressFill', '$progressTrack'],
];

describe.each(['light', 'dark'] as const)('%s palette', (colorScheme) => {
  const getPairRatio = (foreground: ColorToken, background: ColorToken) =>
    getContrastRatio(
      resolveColor(palettes[colorScheme], foreground),
      resolveColor(palettes[colorScheme], background),
    );

  it.each(textPairs)('gives %s text on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getPairRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(graphicPairs)(
    'gives a %s graphic on %s a contrast of at least 3',
    (foreground, background) => {
      expect(getPairRatio(foreground, background)).toBeGreaterThanOrEqual(3);
    },
  );
});

it('pads a small alpha value to two digits', () => {
  expect(applyAlpha('#092022', 0)).toBe('#09202200');
});
