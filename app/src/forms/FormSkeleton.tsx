import { YStack } from '@tamagui/stacks';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function FormSkeleton({ fieldCount = 4 }: { fieldCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: fieldCount }, (_, index) => (
        <YStack key={index} gap="$sm" paddingBottom="$xs">
          <Skeleton width="30%" />
          <Skeleton height="$controlLarge" borderRadius="$input" backgroundColor="$surface" />
        </YStack>
      ))}
    </SkeletonGroup>
  );
}
