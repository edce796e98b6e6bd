import { YStack } from '@tamagui/stacks';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const BUBBLE_WIDTHS = ['55%', '70%', '40%', '60%', '50%'] as const;

export function ConversationSkeleton() {
  return (
    <YStack flexGrow={1} justifyContent="flex-end">
      <SkeletonGroup>
        {BUBBLE_WIDTHS.map((width, index) => (
          <YStack key={width} alignItems={index % 2 === 0 ? 'flex-end' : 'flex-start'}>
            <Skeleton width={width} height="$controlLarge" borderRadius="$tile" />
          </YStack>
        ))}
      </SkeletonGroup>
    </YStack>
  );
}
