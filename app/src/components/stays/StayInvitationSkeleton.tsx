import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { size, space } from '@/theme';

export function StayInvitationSkeleton() {
  return (
    <SkeletonGroup>
      <Card alignItems="center">
        <Skeleton width={size.qrCode} height={size.qrCode} marginVertical="$xl" />
        <Skeleton width="45%" height={space.xxxl} />
        <Skeleton width="90%" />
        <Skeleton width="70%" />
        <Skeleton width="100%" height="$controlLarge" borderRadius="$pill" />
      </Card>
    </SkeletonGroup>
  );
}
