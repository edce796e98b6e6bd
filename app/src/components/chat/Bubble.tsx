import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { UnavailablePhoto } from '@/components/ui/UnavailablePhoto';
import type { ColorToken } from '@/theme';
import type { Message } from '@/utils/chat-messages';

import { SharedLocation } from './SharedLocation';

const MAX_BUBBLE_WIDTH = 280;
const PHOTO_WIDTH = 232;
const PHOTO_HEIGHT = 184;

const VARIANTS = {
  incoming: { fill: '$surface', text: '$text', name: '$accent', time: '$textSecondary' },
  outgoing: { fill: '$primary', text: '$onPrimary', name: '$onPrimary', time: '$onPrimary' },
  unsent: { fill: '$accentTonal', text: '$text', name: '$accent', time: '$textSecondary' },
} satisfies Record<string, Record<string, ColorToken>>;

function BubblePhoto({ url }: { url: string }) {
  const { t } = useTranslation('ui');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <YStack padding="$xs" paddingBottom="$none">
      <PressableScale
        scale="card"
        aria-label={t('photo.view')}
        onPress={() => setIsViewerOpen(true)}
      >
        <YStack
          height={PHOTO_HEIGHT}
          borderRadius="$thumbnail"
          overflow="hidden"
          backgroundColor="$surfaceVariant"
        >
          <Photo url={url} style={StyleSheet.absoluteFill} fallback={<UnavailablePhoto />} />
        </YStack>
      </PressableScale>
      <PhotoViewer url={isViewerOpen ? url : null} onClose={() => setIsViewerOpen(false)} />
    </YStack>
  );
}

interface BubbleProps {
  variant: keyof typeof VARIANTS;
  text: string;
  photoUrl: string | null;
  location: Message['location'];
  senderName?: string;
  time: string;
}

export function Bubble({ variant, text, photoUrl, location, senderName, time }: BubbleProps) {
  const colors = VARIANTS[variant];
  const isIncoming = variant === 'incoming';
  return (
    <YStack
      flexShrink={1}
      width={photoUrl ? PHOTO_WIDTH : undefined}
      maxWidth={MAX_BUBBLE_WIDTH}
      borderRadius="$tile"
      borderBottomLeftRadius={isIncoming ? '$bubbleTail' : '$tile'}
      borderBottomRightRadius={isIncoming ? '$tile' : '$bubbleTail'}
      backgroundColor={colors.fill}
    >
      {photoUrl ? <BubblePhoto url={photoUrl} /> : null}
      <YStack paddingHorizontal="$md" paddingVertical="$sm" gap="$xxs">
        {senderName ? (
          <Text variant="labelStrong" color={colors.name} numberOfLines={1}>
            {senderName}
          </Text>
        ) : null}
        {location && <SharedLocation location={location} color={colors.text} />}
        <XStack flexWrap="wrap" columnGap="$sm" alignItems="flex-end">
          {text ? (
            <Text selectable color={colors.text}>
              {text}
            </Text>
          ) : null}
          <Text variant="caption" color={colors.time} style={styles.time}>
            {time}
          </Text>
        </XStack>
      </YStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ time: { marginLeft: 'auto' } });
