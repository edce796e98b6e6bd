import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditHistorySkeleton } from '@/components/compliance/ScoreSkeleton';
import { CriteriaCard } from '@/components/compliance/CriteriaCard';
import { ScoreBar } from '@/components/compliance/ScoreBar';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCompliance } from '@/hooks/compliance/useCompliance';
import type { ScreenProps } from '@/navigation/types';
import { formatDate } from '@/utils/dates';

export function AuditHistoryScreen({ route }: ScreenProps<'AuditHistory'>) {
  const { t } = useTranslation('compliance');
  const complianceQuery = useCompliance(route.params.propertyId);
  return (
    <Screen header={<StackHeader title={t('history')} subtitle={route.params.propertyName} />}>
      <QueryState query={complianceQuery} skeleton={<AuditHistorySkeleton />}>
        {({ audits }) => (
          <ScrollBody onRefresh={complianceQuery.refetch}>
            <Card gap="$none">
              <SectionHeader size="small" title={t('overallTrend')} />
              {audits.map(({ id, date, overall, band }) => (
                <ScoreBar key={id} label={formatDate(date)} score={overall} band={band} />
              ))}
            </Card>
            {audits.map((audit) => (
              <Fragment key={audit.id}>
                <SectionHeader title={t('reports.audit', { date: formatDate(audit.date) })} />
                <CriteriaCard audit={audit} />
              </Fragment>
            ))}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
