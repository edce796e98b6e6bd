import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui/StatTile';
import type { Analytics } from '@/hooks/analytics/useAnalytics';
import {
  compareCount,
  compareRate,
  compareResponseTime,
  compareVolume,
  formatResponseTime,
} from '@/utils/analytics';
import { formatNumber } from '@/utils/money';

import { ChangeLabel } from './ChangeLabel';

export function MetricTiles({ current, previous }: Pick<Analytics, 'current' | 'previous'>) {
  const { t } = useTranslation('analytics');
  const { requestCount, medianResponseSeconds, overdueCount, neverAcceptedCount, onTimeRate } =
    current;
  const hasPrevious = previous.requestCount > 0;
  const changes = {
    requests: compareVolume({ count: requestCount, previousCount: previous.requestCount }),
    response: compareResponseTime(medianResponseSeconds, previous.medianResponseSeconds),
    overdue: hasPrevious ? compareCount(overdueCount, previous.overdueCount) : null,
    neverAccepted: hasPrevious
      ? compareCount(neverAcceptedCount, previous.neverAcceptedCount)
      : null,
    onTime: compareRate(onTimeRate, previous.onTimeRate),
  };

  return (
    <XStack gap="$sm" flexWrap="wrap">
      <StatTile
        layout="metric"
        fitsContent
        label={t('metrics.requests')}
        value={formatNumber(requestCount)}
        footer={<ChangeLabel change={changes.requests} goodDirection="up" />}
      />
      <StatTile
        layout="metric"
        fitsContent
        label={t('metrics.medianResponse')}
        value={
          medianResponseSeconds === null ? t('noData') : formatResponseTime(medianResponseSeconds)
        }
        footer={<ChangeLabel change={changes.response} goodDirection="down" />}
      />
      <StatTile
        layout="metric"
        fitsContent
        label={t('metrics.overdue')}
        value={formatNumber(overdueCount)}
        footer={<ChangeLabel change={changes.overdue} goodDirection="down" />}
      />
      <StatTile
        layout="metric"
        fitsContent
        label={t('metrics.onTime')}
        value={onTimeRate === null ? t('noData') : `${Math.round(onTimeRate * 100)}%`}
        footer={<ChangeLabel change={changes.onTime} goodDirection="up" />}
      />
      <StatTile
        layout="metric"
        fitsContent
        label={t('metrics.neverAccepted')}
        value={formatNumber(neverAcceptedCount)}
        footer={<ChangeLabel change={changes.neverAccepted} goodDirection="down" />}
      />
    </XStack>
  );
}
