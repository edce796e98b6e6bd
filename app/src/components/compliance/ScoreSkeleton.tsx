import { XStack, YStack } from '@tamagui/stacks';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { space } from '@/theme';

import { RING_DIAMETER } from './ScoreRing';

const BAR_COUNT = 4;

function ScoreBarsSkeleton() {
  return (
    <Card gap="$none">
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <YStack key={index} height="$touchTarget" gap="$sm" justifyContent="center">
          <XStack justifyContent="space-between">
            <Skeleton width="35%" height={space.md} />
            <Skeleton width="15%" height={space.md} />
          </XStack>
          <Skeleton height="$progressBar" />
        </YStack>
      ))}
    </Card>
  );
}

export function ScoreSkeleton() {
  return (
    <SkeletonGroup>
      <Card flexDirection="row" gap="$lg" alignItems="center">
        <Skeleton width={RING_DIAMETER} height={RING_DIAMETER} borderRadius="$pill" />
        <YStack flex={1} gap="$md">
          <Skeleton width="35%" height="$badge" />
          <Skeleton />
          <Skeleton width="70%" height={space.md} />
        </YStack>
      </Card>
      <ScoreBarsSkeleton />
    </SkeletonGroup>
  );
}

export function AuditHistorySkeleton() {
  return (
    <SkeletonGroup>
      <ScoreBarsSkeleton />
      <Skeleton width="50%" height={space.xxl} marginTop="$sm" />
      <ScoreBarsSkeleton />
    </SkeletonGroup>
  );
}
