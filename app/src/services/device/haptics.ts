import * as Haptics from 'expo-haptics';

import type { HapticKind, HapticsAdapter } from './types';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsAdapter = {
  triggerHaptic: (kind) => void EFFECTS[kind](),
};
