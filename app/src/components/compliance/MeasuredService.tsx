import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui/StatTile';
import type { Schema } from '@/services/api/types';
import { formatRating, formatResponseTime } from '@/utils/analytics';

export function MeasuredService({ metrics }: { metrics: Schema<'ServiceMetricsReply'> }) {
  const { t } = useTranslation('compliance');
  const { medianResponseSeconds: seconds, averageRating: rating } = metrics;
  return (
    <XStack gap="$sm">
      <StatTile
        layout="metric"
        label={t('metrics.response')}
        value={seconds === null ? t('metrics.noData') : formatResponseTime(seconds)}
      />
      <StatTile
        layout="metric"
        label={t('metrics.rating')}
        value={rating === null ? t('metrics.noData') : formatRating(rating)}
      />
    </XStack>
  );
}
