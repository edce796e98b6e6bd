import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalyticsSkeleton } from '@/components/analytics/AnalyticsSkeleton';
import { AnalyticsReport } from '@/components/analytics/AnalyticsReport';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useAnalytics, type AnalyticsRange } from '@/hooks/analytics/useAnalytics';
import { formatDateRange } from '@/utils/dates';

const RANGES: AnalyticsRange[] = [7, 30, 90];

export function AnalyticsScreen() {
  const { t } = useTranslation(['analytics', 'common']);
  const { propertyId, propertyName } = useMembership();
  const [days, setDays] = useState<AnalyticsRange>(30);
  const analyticsQuery = useAnalytics(propertyId, days);
  const { data } = analyticsQuery;
  const subtitle = data
    ? `${propertyName} · ${formatDateRange(data.firstDay, data.lastDay)}`
    : propertyName;

  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={subtitle} />}
      toolbar={
        <SegmentedControl
          options={RANGES.map((value) => ({
            value,
            label: t('common:time.days', { count: value }),
          }))}
          value={days}
          onChange={setDays}
        />
      }
    >
      <QueryState query={analyticsQuery} skeleton={<AnalyticsSkeleton />}>
        {(analytics) => (
          <ScrollBody onRefresh={analyticsQuery.refetch}>
            <AnalyticsReport analytics={analytics} days={days} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
