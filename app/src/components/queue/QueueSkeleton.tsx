import { XStack, YStack } from '@tamagui/stacks';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { discSize, space } from '@/theme';

const CARD_COUNT = 3;

export function QueueSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <XStack gap="$md" alignItems="center">
            <Skeleton width={discSize.lg} height={discSize.lg} borderRadius="$pill" />
            <YStack flex={1} gap="$sm">
              <Skeleton width="55%" />
              <Skeleton width="85%" height={space.md} />
            </YStack>
          </XStack>
          <XStack alignItems="center" justifyContent="space-between">
            <Skeleton width="40%" height="$badge" />
            <Skeleton width="32%" height="$touchTarget" borderRadius="$pill" />
          </XStack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
