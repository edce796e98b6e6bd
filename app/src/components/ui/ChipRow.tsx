import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { getHitSlop, size, space } from '@/theme';

type LayoutHandler = (event: LayoutChangeEvent) => void;

const SelectedLayoutContext = createContext<LayoutHandler | undefined>(undefined);

/** Returns the `onLayout` with which a child of `ChipRow` starts in view if it is selected. */
export function useChipRowLayoutHandler(isSelected: boolean): LayoutHandler | undefined {
  const handleLayout = use(SelectedLayoutContext);
  return isSelected ? handleLayout : undefined;
}

interface ChipRowProps {
  /** Set it to false where a selected chip shows a status, not a choice. */
  scrollsToSelection?: boolean;
  children: ReactNode;
}

/** Scrolls sideways to the screen's edges. Place it inside the screen's gutter. */
export function ChipRow({ scrollsToSelection = true, children }: ChipRowProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [initialOffset, setInitialOffset] = useState<number | null>(null);

  useEffect(() => {
    if (initialOffset) scrollViewRef.current?.scrollTo({ x: initialOffset, animated: false });
  }, [initialOffset]);

  function handleSelectedLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isInView = layout.x + layout.width <= windowWidth;
    const centeredOffset = layout.x + (layout.width - windowWidth) / 2;
    setInitialOffset((offset) => offset ?? (isInView ? 0 : centeredOffset));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setInitialOffset(0)}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <SelectedLayoutContext value={scrollsToSelection ? handleSelectedLayout : undefined}>
        {children}
      </SelectedLayoutContext>
    </ScrollView>
  );
}

// A scroll view clips hit slop, so the content is padded by the same amount.
const hitSlop = getHitSlop(size.controlSmall);

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -hitSlop },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: hitSlop },
});
