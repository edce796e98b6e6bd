import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

/** The argument for expo-font's `useFonts`. */
export const fontAssets = {
  Quicksand_500Medium,
  Quicksand_600SemiBold,
  Quicksand_700Bold,
  ...MaterialIcons.font,
};

export const fontFamily = {
  medium: 'Quicksand_500Medium',
  semiBold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

export type FontWeightName = keyof typeof fontFamily;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeightName;
  letterSpacing?: number;
}

export const typography = {
  score: { fontSize: 40, lineHeight: 44, weight: 'bold', letterSpacing: -0.8 },
  display: { fontSize: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold', letterSpacing: -0.3 },
  section: { fontSize: 19, lineHeight: 24, weight: 'bold', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, weight: 'bold' },
  buttonLarge: { fontSize: 16, lineHeight: 20, weight: 'bold' },
  rowTitle: { fontSize: 15, lineHeight: 20, weight: 'bold' },
  value: { fontSize: 15, lineHeight: 20, weight: 'semiBold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'medium' },
  bodySmall: { fontSize: 14, lineHeight: 20, weight: 'medium' },
  labelStrong: { fontSize: 13, lineHeight: 18, weight: 'bold' },
  label: { fontSize: 13, lineHeight: 18, weight: 'semiBold' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'semiBold' },
  badge: { fontSize: 12, lineHeight: 16, weight: 'bold' },
  tab: { fontSize: 11, lineHeight: 14, weight: 'semiBold' },
  tabSelected: { fontSize: 11, lineHeight: 14, weight: 'bold' },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;

/** The largest font scale for text inside a control of fixed size. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** Returns a variant as a React Native style, for text that `Text` does not render. */
export function getTextStyle(variant: TextVariant) {
  const { weight, ...metrics }: TypeStyle = typography[variant];
  return {
    ...metrics,
    fontFamily: fontFamily[weight],
    fontVariant: ['no-common-ligatures' as const],
  };
}
