import { YStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { FooterHeightContext } from './useBottomClearance';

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
  const [footerHeight, setFooterHeight] = useState<number>(size.actionBar);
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
      <FooterHeightContext value={footer ? footerHeight : null}>
        <YStack flex={1}>{children}</YStack>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: Math.max(0, insets.bottom - space.md) }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </YStack>
  );
}
