import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

export function Banner({ message, title, tone = 'warning', icon, action }: BannerProps) {
  const { fill, foreground } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(
    isError || tone === 'success' ? [title, message].filter(Boolean).join('. ') : null,
  );
  return (
    <XStack
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      minHeight="$controlCompact"
      paddingHorizontal="$md"
      gap="$sm"
      alignItems="center"
      borderRadius="$input"
      backgroundColor={fill}
    >
      <Icon name={icon ?? (isError ? 'error' : 'info')} size="md" color={foreground} />
      <YStack flex={1} paddingVertical="$sm">
        {title ? (
          <Text variant="labelStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" color={foreground}>
          {message}
        </Text>
      </YStack>
      {action}
    </XStack>
  );
}
