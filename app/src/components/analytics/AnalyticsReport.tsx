import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { Analytics } from '@/hooks/analytics/useAnalytics';

import { CategoryChart } from './CategoryChart';
import { HourChart } from './HourChart';
import { MetricTiles } from './MetricTiles';
import { RatingCard } from './RatingCard';
import { RecentComments } from './RecentComments';
import { ShareCard } from './ShareCard';
import { TopItems } from './TopItems';

export function AnalyticsReport({ analytics, days }: { analytics: Analytics; days: number }) {
  const { t } = useTranslation(['analytics', 'queue', 'requests']);
  const { current, previous } = analytics;

  if (current.requestCount === 0 && current.ratingCount === 0) {
    return (
      <EmptyState
        icon="insights"
        artwork="scene-rice-terrace"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }

  return (
    <>
      <MetricTiles current={current} previous={previous} />
      <CategoryChart categories={analytics.categories} />
      <RatingCard analytics={analytics} />
      <TopItems topItems={analytics.topItems} />
      <HourChart hours={analytics.hours} />
      <ShareCard
        title={t('channels')}
        total={current.requestCount}
        rows={analytics.channels.map((entry) => ({
          ...entry,
          label: t(`queue:channels.${entry.channel}`),
        }))}
      />
      <ShareCard
        title={t('tags')}
        total={current.ratingCount}
        rows={analytics.tags.map((entry) => ({
          ...entry,
          label: t(`requests:rating.tags.${entry.tag}`),
        }))}
      />
      <RecentComments comments={analytics.comments} />
      {previous.requestCount > 0 && (
        <Text variant="caption" color="$textSecondary" textAlign="center">
          {t('comparison', { days })}
        </Text>
      )}
    </>
  );
}
