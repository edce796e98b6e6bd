import { YStack } from '@tamagui/stacks';
import { StyleSheet } from 'react-native';

import { opacity, size as sizeTokens, thumbnailSize, type ThumbnailSize } from '@/theme';

import { Icon, type IconName } from './Icon';
import { hasPhoto, Photo, type PhotoSource } from './Photo';

interface ThumbnailProps extends PhotoSource {
  /** Shown on a tonal tile when there is no picture, and while a photo loads. */
  icon?: IconName;
  size?: ThumbnailSize;
  /** Width divided by height. */
  aspectRatio?: number;
  isDimmed?: boolean;
}

export function Thumbnail({
  url,
  artwork,
  icon = 'image',
  size = 'sm',
  aspectRatio = 1,
  isDimmed = false,
}: ThumbnailProps) {
  const height = thumbnailSize[size];
  const isSmall = height <= sizeTokens.touchTarget;
  return (
    <YStack
      aria-hidden
      width={height * aspectRatio}
      height={height}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius={isSmall ? '$thumbnailSmall' : '$thumbnail'}
      backgroundColor="$accentTonal"
      opacity={isDimmed ? opacity.dimmed : 1}
    >
      <Icon name={icon} size={isSmall ? 'xl' : size === 'xl' ? 'star' : 'xxl'} />
      {hasPhoto({ url, artwork }) && (
        <Photo url={url} artwork={artwork} style={StyleSheet.absoluteFill} />
      )}
    </YStack>
  );
}
