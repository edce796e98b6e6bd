import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { ScoreSkeleton } from '@/components/compliance/ScoreSkeleton';
import { ImprovementAreas } from '@/components/compliance/ImprovementAreas';
import { MeasuredService } from '@/components/compliance/MeasuredService';
import { getReportTitle } from '@/components/compliance/report-title';
import { ScoreCard } from '@/components/compliance/ScoreCard';
import { Banner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { StatTile } from '@/components/ui/StatTile';
import { useReport } from '@/hooks/compliance/useCompliance';
import type { ScreenProps } from '@/navigation/types';
import { formatDateRange } from '@/utils/dates';
import { formatNumber } from '@/utils/money';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation('compliance');
  const reportQuery = useReport(route.params.reportId);
  const subtitle = reportQuery.data && getReportTitle(reportQuery.data);

  return (
    <Screen header={<StackHeader title={t('reports.one')} subtitle={subtitle} />}>
      <QueryState query={reportQuery} skeleton={<ScoreSkeleton />}>
        {({ content: { audit, metrics, ...content } }) => (
          <ScrollBody>
            {audit ? (
              <ScoreCard audit={audit} previousOverall={content.previousOverall} />
            ) : (
              <Banner tone="accent" icon="fact-check" message={t('notAudited')} />
            )}
            <SectionHeader
              title={t('reports.measured')}
              caption={formatDateRange(content.periodStart, content.periodEnd)}
            />
            <MeasuredService metrics={metrics} />
            <XStack gap="$sm">
              <StatTile
                layout="metric"
                label={t('reports.requests')}
                value={formatNumber(metrics.requestCount)}
              />
              <StatTile
                layout="metric"
                label={t('reports.overdue')}
                value={formatNumber(metrics.overdueCount)}
              />
            </XStack>
            {audit && <ImprovementAreas areas={content.improvementAreas} />}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
