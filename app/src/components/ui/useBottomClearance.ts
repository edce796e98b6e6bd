import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme';

/** The measured height of the screen's footer, or null when the screen has none. */
export const FooterHeightContext = createContext<number | null>(null);

/** Returns the distance from the screen's bottom edge to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** Returns the bottom padding that keeps content clear of the tab bar or the home bar. */
export function useBottomClearance(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasFooter = useContext(FooterHeightContext) !== null;
  const tabBarOffset = useTabBarOffset();
  if (hasFooter) return space.lg;
  return tabBarOffset + (isInsideTabs ? size.tabBar : 0) + space.lg;
}
