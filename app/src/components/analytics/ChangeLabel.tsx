import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/theme';
import type { Change } from '@/utils/analytics';

interface ChangeLabelProps {
  change: Change | null;
  /** Without it the change is neither good nor bad, and has no colour. */
  goodDirection?: 'up' | 'down';
}

export function ChangeLabel({ change, goodDirection }: ChangeLabelProps) {
  const { t } = useTranslation('analytics');
  if (change === null) return null;
  const { direction, text } = change;

  let color: ColorToken = '$textSecondary';
  if (goodDirection && direction !== 'none') {
    color = direction === goodDirection ? '$success' : '$danger';
  }

  return (
    <XStack
      accessible
      role="img"
      aria-label={direction === 'none' ? text : `${t(`change.${direction}`)}: ${text}`}
      gap="$xxs"
      alignItems="center"
    >
      {direction !== 'none' && (
        <Icon
          name={direction === 'up' ? 'arrow-upward' : 'arrow-downward'}
          size="xs"
          color={color}
        />
      )}
      <Text variant="caption" color={color} flexShrink={1}>
        {text}
      </Text>
    </XStack>
  );
}
