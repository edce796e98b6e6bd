import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getHitSlop, size, space } from '@/theme';

/** Scrolls sideways to the screen's edges. Place it inside the screen's gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// A scroll view clips hit slop, so the content is padded by the same amount.
const hitSlop = getHitSlop(size.controlSmall);

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -hitSlop },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: hitSlop },
});
