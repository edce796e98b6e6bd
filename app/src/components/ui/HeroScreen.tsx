import { useIsFocused } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size } from '@/theme';

import { Hero, type HeroProps } from './Hero';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { StackHeader } from './StackHeader';
import { useHeroHeight } from './useHeroHeight';
import type { RefreshHandler } from './useRefreshControl';

interface HeroScreenProps extends Omit<HeroProps, 'children' | 'isRounded'> {
  /** Heads a bar with a back button, which is pinned once the picture has scrolled away. */
  pinnedTitle?: string;
  caption?: ReactNode;
  /** `sheet` lays the content over the picture's bottom edge, with a wider gutter. */
  variant?: 'cards' | 'sheet';
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  offlineMessage?: string;
  children: ReactNode;
}

export function HeroScreen({
  pinnedTitle,
  caption,
  variant = 'cards',
  height = 'detail',
  footer,
  onRefresh,
  offlineMessage,
  children,
  ...heroProps
}: HeroScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isPastHero, setIsPastHero] = useState(false);
  const isSheet = variant === 'sheet';
  const heroScrollDistance = useHeroHeight(height) - insets.top - size.actionBar;

  return (
    <Screen footer={footer}>
      {isFocused && !isPastHero && <StatusBar style="light" />}
      <ScrollBody
        gap="none"
        onRefresh={onRefresh}
        onScroll={(event) => setIsPastHero(event.nativeEvent.contentOffset.y > heroScrollDistance)}
        contentContainerStyle={styles.content}
      >
        <Hero {...heroProps} height={height} isRounded={!isSheet}>
          {caption}
        </Hero>
        <YStack
          flexGrow={1}
          marginTop={isSheet ? -radius.sheet : 0}
          paddingTop={isSheet ? '$xxl' : '$md'}
          paddingHorizontal={isSheet ? '$xxl' : '$lg'}
          gap={isSheet ? '$lg' : '$md'}
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          backgroundColor="$background"
        >
          <OfflineBanner message={offlineMessage} />
          {children}
        </YStack>
      </ScrollBody>
      {isPastHero && (
        <YStack
          position="absolute"
          top={0}
          left={0}
          right={0}
          paddingTop={insets.top}
          backgroundColor="$background"
        >
          {pinnedTitle ? <StackHeader title={pinnedTitle} /> : null}
        </YStack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0, paddingTop: 0 } });
