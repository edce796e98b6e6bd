import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ArtworkName } from '@/constants/artwork';
import { discSize, radius, size, space, type Tone } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Photo } from './Photo';
import { Text } from './Text';

export interface EmptyStateProps {
  title: string;
  message: string;
  icon: IconName;
  /** The arched picture. Leave it out where the state fills only part of a screen. */
  artwork?: ArtworkName;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  artwork,
  tone,
  action,
  children,
}: EmptyStateProps) {
  return (
    <YStack flexGrow={1} paddingVertical="$xxl" gap="$xl" justifyContent="center">
      <YStack paddingHorizontal="$xxl" gap="$sm" alignItems="center">
        {artwork && <Photo artwork={artwork} style={styles.artwork} />}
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
    height: size.emptyImageHeight,
    borderTopLeftRadius: size.emptyImageWidth / 2,
    borderTopRightRadius: size.emptyImageWidth / 2,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
