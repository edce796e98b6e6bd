import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ArtworkName } from '@/constants/artwork';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { discSize, radius, size, space, type Tone } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Photo } from './Photo';
import { Text } from './Text';

/** In a shorter window the picture is smaller, so that the action stays above the tab bar. */
const TALL_WINDOW_HEIGHT = 800;
const SHORT_ARTWORK_HEIGHT = 144;

export interface EmptyStateProps {
  title: string;
  message: string;
  icon: IconName;
  /** The arched picture. Leave it out where the state fills only part of a screen. */
  artwork?: ArtworkName;
  tone?: Tone;
  /** Has screen readers read the state when it appears, for an error or a result. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  artwork,
  tone,
  isAnnounced = false,
  action,
  children,
}: EmptyStateProps) {
  const isWindowTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const height = isWindowTall ? size.emptyImageHeight : SHORT_ARTWORK_HEIGHT;
  useAnnouncement(isAnnounced ? `${title}. ${message}` : null);
  return (
    <YStack flexGrow={1} paddingVertical="$xxl" gap="$xl" justifyContent="center">
      <YStack
        aria-live={isAnnounced ? 'polite' : undefined}
        paddingHorizontal="$xxl"
        gap="$sm"
        alignItems="center"
      >
        {artwork && <Photo artwork={artwork} style={[styles.artwork, { height }]} />}
        <YStack
          marginTop={artwork ? -(discSize.xxl / 2 + space.lg) : 0}
          padding="$inline"
          borderRadius="$pill"
          backgroundColor={artwork ? '$background' : '$transparent'}
        >
          <IconDisc icon={icon} size="xxl" tone={tone ?? (artwork ? 'primary' : 'accent')} />
        </YStack>
        <Text role="heading" variant="title" textAlign="center">
          {title}
        </Text>
        <Text color="$textSecondary" textAlign="center">
          {message}
        </Text>
      </YStack>
      {action && (
        <YStack alignItems="center">
          <Button {...action} />
        </YStack>
      )}
      {children}
    </YStack>
  );
}

const styles = StyleSheet.create({
  artwork: {
    width: size.emptyImageWidth,
    borderTopLeftRadius: size.emptyImageWidth / 2,
    borderTopRightRadius: size.emptyImageWidth / 2,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
