import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { HasFooterContext } from './useBottomClearance';

interface ScreenProps {
  /** A `StackHeader` or `TabHeader`. Without one, the content starts behind the status bar. */
  header?: ReactNode;
  /** Controls that stay below the header: a segmented control, a search field, chips. */
  toolbar?: ReactNode;
  /** An `ActionBar`. It rises with the keyboard. */
  footer?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

export function Screen({ header, toolbar, footer, offlineMessage, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <YStack flex={1} paddingTop={header ? insets.top : 0} backgroundColor="$background">
      {header}
      {header ? (
        <OfflineBanner message={offlineMessage} paddingHorizontal="$lg" paddingVertical="$xs" />
      ) : null}
      {toolbar ? (
        <YStack paddingHorizontal="$lg" paddingTop="$xs" paddingBottom="$sm" gap="$md">
          {toolbar}
        </YStack>
      ) : null}
      <HasFooterContext value={Boolean(footer)}>
        <YStack flex={1}>{children}</YStack>
      </HasFooterContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - space.md) }}>
          {footer}
        </KeyboardStickyView>
      ) : null}
    </YStack>
  );
}
