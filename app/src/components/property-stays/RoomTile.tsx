import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { thumbnailSize } from '@/theme';

const MAX_SHORT_ROOM_LENGTH = 3;

export function RoomTile({ room }: { room: string }) {
  const { t } = useTranslation('propertyStays');
  const isShort = room.length <= MAX_SHORT_ROOM_LENGTH;
  return (
    <YStack
      minWidth={thumbnailSize.md}
      maxWidth={thumbnailSize.xl}
      minHeight={thumbnailSize.md}
      padding="$inline"
      alignItems="center"
      justifyContent="center"
      borderRadius="$thumbnail"
      backgroundColor="$accentTonal"
    >
      <Text variant="caption" color="$accent">
        {t('form.room')}
      </Text>
      <Text
        variant={isShort ? 'title' : 'labelStrong'}
        color="$accent"
        textAlign="center"
        numberOfLines={2}
      >
        {room}
      </Text>
    </YStack>
  );
}
