import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useDirections } from '@/components/ui/useDirections';
import type { Schema } from '@/services/api/types';
import type { ColorToken } from '@/theme';
import { formatCoordinates } from '@/utils/geography';

interface SharedLocationProps {
  location: Schema<'SharedLocation'>;
  color: ColorToken;
}

export function SharedLocation({ location, color }: SharedLocationProps) {
  const { t } = useTranslation('chat');
  const openDirections = useDirections();
  return (
    <PressableScale role="link" scale="card" onPress={() => openDirections(location)}>
      <XStack minHeight="$touchTarget" gap="$sm" alignItems="center">
        <Icon
          name={location.source === 'phone' ? 'my-location' : 'home'}
          size="xxl"
          color={color}
        />
        <YStack flexShrink={1}>
          <Text variant="rowTitle" color={color}>
            {t(`locations.${location.source}`)}
          </Text>
          <Text variant="label" color={color}>
            {formatCoordinates(location)}
          </Text>
        </YStack>
        <Icon name="open-in-new" size="md" color={color} />
      </XStack>
    </PressableScale>
  );
}
