import { YStack } from '@tamagui/stacks';

import { StayInvitationSkeleton } from '@/components/stays/StayInvitationSkeleton';
import { DetailSkeleton } from '@/components/ui/Skeleton';

export function StayDetailSkeleton() {
  return (
    <YStack gap="$md">
      <DetailSkeleton cardCount={1} />
      <StayInvitationSkeleton />
    </YStack>
  );
}
