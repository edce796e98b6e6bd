import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Analytics } from '@/hooks/analytics/useAnalytics';
import { compareRating, formatRating } from '@/utils/analytics';

import { ChangeLabel } from './ChangeLabel';
import { ChartCard } from './ChartCard';
import { RatingTrendChart } from './RatingTrendChart';

export function RatingCard({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation('analytics');
  const { current, previous, ratingTrend } = analytics;

  if (current.averageRating === null) {
    return (
      <ChartCard title={t('rating.title')} trailing={<Text variant="rowTitle">{t('noData')}</Text>}>
        <Text variant="bodySmall" color="$textSecondary">
          {t('rating.none')}
        </Text>
      </ChartCard>
    );
  }

  return (
    <ChartCard
      title={t('rating.title')}
      trailing={
        <XStack gap="$xs" alignItems="center">
          <Icon name="star" size="md" color="$warningGraphic" />
          <Text variant="heading">{formatRating(current.averageRating)}</Text>
          <ChangeLabel
            change={compareRating(current.averageRating, previous.averageRating)}
            goodDirection="up"
          />
          <Text variant="caption" color="$textSecondary">
            {`· ${t('rating.count', { count: current.ratingCount })}`}
          </Text>
        </XStack>
      }
    >
      {ratingTrend.length > 1 && <RatingTrendChart ratingTrend={ratingTrend} />}
    </ChartCard>
  );
}
