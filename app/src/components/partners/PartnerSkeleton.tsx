import { YStack } from '@tamagui/stacks';

import { DetailSkeleton, Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { heroHeight, size } from '@/theme';

export function PartnerSkeleton() {
  return (
    <YStack gap="$md">
      <SkeletonGroup>
        <Skeleton height={heroHeight.home - size.header} borderRadius="$sheet" />
      </SkeletonGroup>
      <DetailSkeleton cardCount={2} />
    </YStack>
  );
}
