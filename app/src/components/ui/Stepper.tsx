import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { announceOnIos } from '@/hooks/useAnnouncement';
import { discSize } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names what is counted, for the accessible names of the buttons. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  step?: number;
  size?: 'compact' | 'large';
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max,
  step = 1,
  size = 'compact',
}: StepperProps) {
  const { t } = useTranslation('ui');
  const isCompact = size === 'compact';
  const buttonSize = isCompact ? 'sm' : 'xl';

  function changeValue(newValue: number) {
    announceOnIos(String(newValue));
    onChange(newValue);
  }

  return (
    <XStack
      padding="$xs"
      alignItems="center"
      borderRadius="$pill"
      backgroundColor="$surfaceVariant"
    >
      <IconButton
        icon="remove"
        label={t('decrease', { label })}
        color="$accent"
        size={buttonSize}
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <YStack flexGrow={1} minWidth={discSize.sm}>
        <Text aria-live="polite" variant={isCompact ? 'rowTitle' : 'heading'} textAlign="center">
          {value}
        </Text>
      </YStack>
      <IconButton
        icon="add"
        label={t('increase', { label })}
        variant={isCompact ? 'primary' : 'surface'}
        color={isCompact ? undefined : '$accent'}
        size={buttonSize}
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </XStack>
  );
}
