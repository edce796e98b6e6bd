import { useWindowDimensions } from 'react-native';

import { heroHeight } from '@/theme';

const DESIGN_WINDOW_HEIGHT = 844;

/** On a short phone a tall picture shrinks, so that the form below it stays in view. */
export function useHeroHeight(name: keyof typeof heroHeight): number {
  const missingHeight = Math.max(0, DESIGN_WINDOW_HEIGHT - useWindowDimensions().height);
  return Math.max(heroHeight[name] - missingHeight, heroHeight.home);
}
