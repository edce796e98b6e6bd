import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { heroHeight, size } from '@/theme';

export function HomeSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={size.qrCode} borderRadius="$sheet" />
      <Skeleton width="55%" />
      <Skeleton height="$controlMedium" borderRadius="$pill" />
      <Skeleton height={heroHeight.home} borderRadius="$card" />
    </SkeletonGroup>
  );
}
