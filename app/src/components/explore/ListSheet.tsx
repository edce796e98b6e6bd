import { YStack } from '@tamagui/stacks';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { PressableScale } from '@/components/ui/PressableScale';
import { animateTo, getHitSlop, shadow, size, space } from '@/theme';

const DRAG_THRESHOLD = 8;
// How far ahead a flick is projected to choose the resting position.
const FLICK_SECONDS = 0.2;

interface ListSheetProps {
  /** From the top of the screen to the expanded sheet. */
  top: number;
  /** How much lower the collapsed sheet rests. */
  collapsedOffset: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  /** Dragging it moves the sheet. */
  header: ReactNode;
  children: ReactNode;
}

export function ListSheet({
  top,
  collapsedOffset,
  isExpanded,
  onExpandedChange,
  header,
  children,
}: ListSheetProps) {
  const { t } = useTranslation('explore');
  // 0 when expanded, 1 when collapsed.
  const position = useSharedValue(isExpanded ? 0 : 1);
  useEffect(() => position.set(animateTo(isExpanded ? 0 : 1)), [position, isExpanded]);

  const drag = Gesture.Pan()
    .withTestId('list-sheet-drag')
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .runOnJS(true)
    .onChange(({ changeY }) =>
      position.set(clamp(position.get() + changeY / collapsedOffset, 0, 1)),
    )
    .onEnd(({ velocityY }) => {
      const shouldExpand = position.get() + (velocityY * FLICK_SECONDS) / collapsedOffset < 0.5;
      position.set(animateTo(shouldExpand ? 0 : 1));
      onExpandedChange(shouldExpand);
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * collapsedOffset }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { top }, animatedStyle]}>
      <YStack
        flex={1}
        borderTopLeftRadius="$sheet"
        borderTopRightRadius="$sheet"
        backgroundColor="$background"
        boxShadow={shadow.actionBar}
      >
        <GestureDetector gesture={drag}>
          <YStack collapsable={false} paddingHorizontal="$lg" paddingBottom="$xs">
            <PressableScale
              aria-label={t(isExpanded ? 'collapseList' : 'expandList')}
              hitSlop={getHitSlop(space.lg)}
              style={styles.handle}
              onPress={() => onExpandedChange(!isExpanded)}
            >
              <YStack
                width={size.controlSmall}
                height={space.xs}
                borderRadius="$pill"
                backgroundColor="$outline"
              />
            </PressableScale>
            {header}
          </YStack>
        </GestureDetector>
        {children}
      </YStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { paddingTop: space.sm, paddingBottom: space.xs, alignItems: 'center' },
});
