import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadow, space } from '@/theme';

import { Text } from './Text';

interface ActionBarProps {
  /** An amount or other summary at the start of the bar. */
  title?: string;
  caption?: string;
  /** Content above the buttons, such as an error banner. */
  notice?: ReactNode;
  /** Buttons in a row; give `flex={1}` to those that fill it. */
  children: ReactNode;
}

export function ActionBar({ title, caption, notice, children }: ActionBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      paddingTop="$md"
      paddingHorizontal="$lg"
      paddingBottom={Math.max(insets.bottom, space.lg)}
      gap="$md"
      borderTopLeftRadius="$card"
      borderTopRightRadius="$card"
      backgroundColor="$surface"
      boxShadow={shadow.actionBar}
    >
      {notice}
      <XStack gap="$md" alignItems="center">
        {title ? (
          <YStack flex={1} paddingLeft="$xs">
            <Text variant="section">{title}</Text>
            {caption ? (
              <Text variant="caption" color="$textSecondary">
                {caption}
              </Text>
            ) : null}
          </YStack>
        ) : null}
        {children}
      </XStack>
    </YStack>
  );
}
