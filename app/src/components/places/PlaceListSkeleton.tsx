import { XStack, YStack } from '@tamagui/stacks';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { space, thumbnailSize } from '@/theme';

import { THUMBNAIL_ASPECT_RATIO } from './PlaceRow';

const ROW_COUNT = 4;

export function PlaceListSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <XStack key={index} gap="$md" alignItems="center">
          <Skeleton
            width={thumbnailSize.md * THUMBNAIL_ASPECT_RATIO}
            height={thumbnailSize.md}
            borderRadius="$thumbnail"
          />
          <YStack flex={1} gap="$sm">
            <Skeleton width="55%" />
            <Skeleton width="70%" height={space.md} />
          </YStack>
        </XStack>
      ))}
    </SkeletonGroup>
  );
}
