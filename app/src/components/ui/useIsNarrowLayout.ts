import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 375;

/** True on a small phone or with large text, where a row's text needs the width of its ornaments. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
