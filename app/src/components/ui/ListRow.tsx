import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import type { Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Content that is part of the row's press target. It replaces the chevron. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's press target. It replaces the chevron. */
  action?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  action,
  onPress,
  children,
}: ListRowProps) {
  const content = (
    <XStack
      flexGrow={1}
      flexShrink={1}
      minHeight="$listRow"
      paddingVertical="$md"
      gap="$md"
      alignItems="center"
    >
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <YStack flex={1} gap="$xxs">
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="label" color="$textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </YStack>
      {value ? (
        <Text variant="value" color="$textSecondary" textAlign="right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {onPress && !trailing && !action && <Icon name="chevron-right" color="$textSecondary" />}
    </XStack>
  );

  return (
    <XStack gap="$md" alignItems="center">
      {onPress ? (
        <PressableScale scale="card" flex={1} onPress={onPress}>
          {content}
        </PressableScale>
      ) : (
        <YStack flex={1}>{content}</YStack>
      )}
      {action}
    </XStack>
  );
}
