import { XStack } from '@tamagui/stacks';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { space, thumbnailSize } from '@/theme';

const TILE_COUNTS_BY_ROW = [3, 2];
const BAR_HEIGHTS = ['100%', '75%', '55%', '45%', '25%'] as const;

export function AnalyticsSkeleton() {
  return (
    <SkeletonGroup>
      {TILE_COUNTS_BY_ROW.map((tileCount, rowIndex) => (
        <XStack key={rowIndex} gap="$sm">
          {Array.from({ length: tileCount }, (_, index) => (
            <Card key={index} flex={1} padding="$md" gap="$sm" borderRadius="$tile">
              <Skeleton width="80%" height={space.md} />
              <Skeleton width="50%" height={space.xxl} />
              <Skeleton width="65%" height={space.md} />
            </Card>
          ))}
        </XStack>
      ))}
      <Card gap="$xxl">
        <Skeleton width="55%" height={space.xl} />
        <XStack height={thumbnailSize.xl} alignItems="flex-end" justifyContent="space-around">
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width={space.xxxl} height={height} />
          ))}
        </XStack>
        <Skeleton height={space.md} />
      </Card>
    </SkeletonGroup>
  );
}
