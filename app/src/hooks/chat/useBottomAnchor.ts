import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const BOTTOM_THRESHOLD = 80;

/**
 * Keeps a list at its end when it grows, or when the keyboard shrinks it, unless the user has
 * scrolled up. A new `ownMessageKey` returns to the end from anywhere.
 */
export function useBottomAnchor<Item>(ownMessageKey: string | undefined) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isAtBottomRef = useRef(true);
  const offsetRef = useRef(0);

  function keepBottomInView(): void {
    if (!isAtBottomRef.current) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function trackPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distance < BOTTOM_THRESHOLD) isAtBottomRef.current = true;
    // Growing content also increases the distance, so only an upward scroll leaves the end.
    else if (contentOffset.y < offsetRef.current) isAtBottomRef.current = false;
    offsetRef.current = contentOffset.y;
  }

  useEffect(() => {
    if (ownMessageKey) isAtBottomRef.current = true;
  }, [ownMessageKey]);

  return { listRef, keepBottomInView, trackPosition };
}
