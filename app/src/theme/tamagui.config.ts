import { createFont, createTamagui, createTokens } from '@tamagui/core';

import { palettes, type Palette } from './colors';
import { radius, size, space } from './tokens';
import { fontFamily, typography } from './typography';

const bodyFont = createFont({
  family: fontFamily.medium,
  size: { true: typography.body.fontSize },
  lineHeight: { true: typography.body.lineHeight },
  face: {
    500: { normal: fontFamily.medium },
    600: { normal: fontFamily.semiBold },
    700: { normal: fontFamily.bold },
  },
});

function createTheme(palette: Palette) {
  return { ...palette, color: palette.text, borderColor: palette.divider };
}

// Tamagui reads the `true` token of each scale as its default.
export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    space: { ...space, true: space.lg },
    size: { ...size, true: size.touchTarget },
    radius: { ...radius, true: radius.card },
    zIndex: { true: 0 },
  }),
  themes: { light: createTheme(palettes.light), dark: createTheme(palettes.dark) },
  fonts: { body: bodyFont, heading: bodyFont },
  settings: {
    defaultFont: 'body',
    defaultPosition: 'relative',
    styleCompat: 'react-native',
    allowedStyleValues: 'somewhat-strict',
    disableSSR: true,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- module augmentation
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
