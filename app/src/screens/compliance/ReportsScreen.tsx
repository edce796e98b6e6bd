import { useTranslation } from 'react-i18next';

import { getReportTitle } from '@/components/compliance/report-title';
import { ScoreLabel } from '@/components/compliance/ScoreLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useReports } from '@/hooks/compliance/useCompliance';
import type { ScreenProps } from '@/navigation/types';
import type { Schema } from '@/services/api/types';

export function ReportsScreen({ route, navigation }: ScreenProps<'Reports'>) {
  const { t } = useTranslation('compliance');
  const reportsQuery = useReports(route.params.propertyId);

  function renderReport(report: Schema<'ReportReply'>) {
    const { audit } = report.content;
    const isMonthly = report.kind === 'monthly';
    return (
      <ListGroup>
        <ListRow
          icon={isMonthly ? 'calendar-month' : 'fact-check'}
          title={getReportTitle(report)}
          subtitle={t(isMonthly ? 'reports.monthly' : 'reports.afterAudit')}
          trailing={audit && <ScoreLabel score={audit.overall} band={audit.band} isStacked />}
          onPress={() => navigation.navigate('Report', { reportId: report.id })}
        />
      </ListGroup>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('reports.title')} subtitle={route.params.propertyName} />}
    >
      <QueryState query={reportsQuery}>
        {(reports) => (
          <ListBody
            data={reports}
            keyExtractor={(report) => report.id}
            renderItem={({ item }) => renderReport(item)}
            ListEmptyComponent={
              <EmptyState
                icon="description"
                artwork="scene-lake-temple"
                title={t('reports.emptyTitle')}
                message={t('reports.emptyMessage')}
              />
            }
            onRefresh={reportsQuery.refetch}
            pagination={reportsQuery}
          />
        )}
      </QueryState>
    </Screen>
  );
}
