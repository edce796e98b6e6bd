import { XStack, YStack } from '@tamagui/stacks';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { discSize, size, space } from '@/theme';

import { HOME_TILES } from './home-tiles';

const QUICK_REQUEST_COUNT = 3;

export function HomeSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={size.qrCode} borderRadius="$sheet" />
      <Skeleton width="55%" />
      <XStack gap="$sm">
        {Array.from({ length: QUICK_REQUEST_COUNT }, (_, index) => (
          <Skeleton key={index} flex={1} height="$controlMedium" borderRadius="$pill" />
        ))}
      </XStack>
      <Card padding="$sm" gap="$none" flexDirection="row" flexWrap="wrap">
        {HOME_TILES.map(({ icon }) => (
          <YStack key={icon} width="33.33%" paddingVertical="$inline" gap="$sm" alignItems="center">
            <Skeleton width={discSize.md} height={discSize.md} borderRadius="$pill" />
            <Skeleton width="60%" height={space.md} />
          </YStack>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
