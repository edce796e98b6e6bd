export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  /** Between an icon and its label. */
  inline: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = {
  none: 0,
  bubbleTail: 6,
  thumbnailSmall: 12,
  input: 14,
  thumbnail: 16,
  tile: 20,
  card: 24,
  sheet: 28,
  pill: 999,
} as const;

export const size = {
  touchTarget: 48,
  controlSmall: 36,
  controlCompact: 40,
  controlMedium: 44,
  controlLarge: 52,
  badge: 24,
  count: 18,
  dot: 8,
  header: 56,
  listRow: 64,
  tabBar: 64,
  tabBarFade: 84,
  actionBar: 96,
  codeCell: 60,
  multilineInput: 112,
  progressSegment: 4,
  progressBar: 6,
  timelineNode: 24,
  qrCode: 200,
  emptyImageWidth: 200,
  emptyImageHeight: 224,
} as const;

export const iconSize = { xs: 14, sm: 16, md: 18, lg: 20, xl: 22, xxl: 28, star: 44 } as const;
export const discSize = { xs: 28, sm: 32, md: 36, lg: 40, xl: 44, xxl: 56 } as const;
export const thumbnailSize = { xs: 40, sm: 44, md: 64, lg: 84, xl: 112 } as const;
export const heroHeight = { home: 256, detail: 300, signIn: 372, joinStay: 404 } as const;
export const borderWidth = { thin: 1, strong: 1.5, thick: 2, ring: 4 } as const;
export const opacity = { disabled: 0.45, dimmed: 0.4, pressed: 0.85 } as const;

export const shadow = {
  tabBar: '0px 8px 16px rgba(0, 0, 0, 0.12)',
  actionBar: '0px -4px 16px rgba(0, 0, 0, 0.06)',
  floating: '0px 2px 8px rgba(0, 0, 0, 0.1)',
} as const;

export type IconSize = keyof typeof iconSize;
export type DiscSize = keyof typeof discSize;
export type ThumbnailSize = keyof typeof thumbnailSize;

/** Returns the hit slop that extends a control of `controlSize` to the minimum touch target. */
export function getHitSlop(controlSize: number): number {
  return Math.max(0, (size.touchTarget - controlSize) / 2);
}
