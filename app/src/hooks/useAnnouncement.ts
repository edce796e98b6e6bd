import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so VoiceOver gets here what TalkBack gets from `aria-live`. */
export function announceOnIos(message: string): void {
  if (Platform.OS !== 'ios') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces `message` when it appears or changes. Use it beside `aria-live`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceOnIos(message);
  }, [message]);
}
