import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { ColorToken } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** The `fallback` of a `Photo` that is content, not decoration. It fills its parent. */
export function UnavailablePhoto({ color = '$textSecondary' }: { color?: ColorToken }) {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();
  return (
    <YStack flex={1} padding="$lg" gap="$sm" alignItems="center" justifyContent="center">
      <Icon name={isOnline ? 'broken-image' : 'cloud-off'} size="xxl" color={color} />
      <Text variant="label" color={color} textAlign="center">
        {t(isOnline ? 'photo.unavailable' : 'photo.offline')}
      </Text>
    </YStack>
  );
}
