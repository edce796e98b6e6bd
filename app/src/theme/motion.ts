import { Easing, withTiming } from 'react-native-reanimated';

export const duration = {
  press: 120,
  fast: 180,
  base: 240,
  tabHighlight: 380,
  pulse: 900,
} as const;
export const pressScale = { control: 0.96, card: 0.985 } as const;
export const ENTRANCE_RISE = 12;

const easing = Easing.bezier(0.2, 0.8, 0.2, 1);

/** Animates with the app's easing. Reanimated jumps to `value` under reduce-motion. */
export function animateTo(value: number, durationMs: number = duration.base): number {
  return withTiming(value, { duration: durationMs, easing });
}
