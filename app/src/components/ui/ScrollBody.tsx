import { useContext, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { size, space } from '@/theme';

import { FooterHeightContext, useBottomClearance } from './useBottomClearance';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScrollBodyProps extends Pick<ScrollViewProps, 'onScroll' | 'contentContainerStyle'> {
  onRefresh?: RefreshHandler;
  gap?: keyof typeof space;
  children: ReactNode;
}

/** The scrolling content of a `Screen`. It keeps the focused field above the keyboard and footer. */
export function ScrollBody({
  onRefresh,
  gap = 'md',
  contentContainerStyle,
  ...scrollProps
}: ScrollBodyProps) {
  const paddingBottom = useBottomClearance();
  // Without a footer, the same offset keeps the control below the focused field in view.
  const footerHeight = useContext(FooterHeightContext) ?? size.actionBar;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={footerHeight + space.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        {
          flexGrow: 1,
          paddingHorizontal: space.lg,
          paddingTop: space.xs,
          paddingBottom,
          gap: space[gap],
        },
        contentContainerStyle,
      ]}
    />
  );
}
