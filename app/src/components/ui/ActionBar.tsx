import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidth, shadow, space } from '@/theme';

import { Text } from './Text';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface ActionBarProps {
  /** An amount or other summary at the start of the bar, or above its button in a narrow layout. */
  title?: string;
  caption?: string;
  /** Content above the buttons, such as an error banner. */
  notice?: ReactNode;
  /** Buttons in a row; give `flex={1}` to those that fill it, unless there is a `title`. */
  children: ReactNode;
}

export function ActionBar({ title, caption, notice, children }: ActionBarProps) {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const summary = (
    <>
      <Text variant="section">{title}</Text>
      {caption ? (
        <Text variant="caption" color="$textSecondary">
          {caption}
        </Text>
      ) : null}
    </>
  );

  return (
    <YStack
      paddingTop="$md"
      paddingHorizontal="$lg"
      paddingBottom={Math.max(insets.bottom, space.lg)}
      gap="$md"
      borderTopLeftRadius="$card"
      borderTopRightRadius="$card"
      // The dark theme shows no shadow, so the border separates the bar from a card behind it.
      borderTopWidth={borderWidth.thin}
      borderColor="$divider"
      backgroundColor="$surface"
      boxShadow={shadow.actionBar}
    >
      {notice}
      {title && isNarrow ? (
        <>
          <XStack
            paddingHorizontal="$xs"
            columnGap="$md"
            flexWrap="wrap"
            alignItems="baseline"
            justifyContent="space-between"
          >
            {summary}
          </XStack>
          {children}
        </>
      ) : (
        <XStack gap="$md" alignItems="center">
          {title ? (
            <YStack flex={1} paddingLeft="$xs">
              {summary}
            </YStack>
          ) : null}
          {children}
        </XStack>
      )}
    </YStack>
  );
}
