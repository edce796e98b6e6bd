import { XStack, YStack } from '@tamagui/stacks';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { compareVolume, describeComparedCount, type ComparedCount } from '@/utils/analytics';
import { formatNumber } from '@/utils/money';

import { ChangeLabel } from './ChangeLabel';
import { ChartCard } from './ChartCard';

interface ShareCardProps {
  title: string;
  /** The count that fills a bar. */
  total: number;
  rows: (ComparedCount & { label: string })[];
}

export function ShareCard({ title, total, rows }: ShareCardProps) {
  if (total === 0) return null;
  return (
    <ChartCard title={title}>
      {rows.map((row) => (
        <YStack
          key={row.label}
          accessible
          role="img"
          aria-label={describeComparedCount(row.label, row)}
          gap="$inline"
        >
          <XStack gap="$sm" alignItems="center">
            <Text variant="label" flex={1}>
              {row.label}
            </Text>
            <ChangeLabel change={compareVolume(row)} />
            <Text variant="rowTitle">{formatNumber(row.count)}</Text>
          </XStack>
          <ProgressBar fraction={row.count / total} />
        </YStack>
      ))}
    </ChartCard>
  );
}
