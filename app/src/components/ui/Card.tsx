import { YStack, type YStackProps } from '@tamagui/stacks';

import { PressableScale } from './PressableScale';

interface CardProps extends Omit<YStackProps, 'onPress'> {
  /** A pressable card is one control to a screen reader, so it must not contain a button. */
  onPress?: () => void;
}

export function Card({ onPress, 'aria-label': accessibleName, ...stackProps }: CardProps) {
  const card = (
    <YStack
      aria-label={onPress ? undefined : accessibleName}
      padding="$lg"
      gap="$md"
      borderRadius="$card"
      overflow="hidden"
      backgroundColor="$surface"
      {...stackProps}
    />
  );
  if (!onPress) return card;
  return (
    <PressableScale scale="card" aria-label={accessibleName} onPress={onPress}>
      {card}
    </PressableScale>
  );
}
