import { useTranslation } from 'react-i18next';

import { ScoreSkeleton } from '@/components/compliance/ScoreSkeleton';
import { ActionList } from '@/components/compliance/ActionList';
import { CriteriaCard } from '@/components/compliance/CriteriaCard';
import { ScoreCard } from '@/components/compliance/ScoreCard';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useWorkspace } from '@/hooks/account/useWorkspace';
import { useCompliance, type Audit } from '@/hooks/compliance/useCompliance';
import type { ScreenProps } from '@/navigation/types';

export function ComplianceScreen({ route, navigation }: ScreenProps<'Compliance'>) {
  const { t } = useTranslation('compliance');
  const property = route.params;
  const complianceQuery = useCompliance(property.propertyId);
  const isAgent = useWorkspace().role === 'agent';

  function getHeadline(audit: Audit, pointsToNextBand: number | null) {
    if (pointsToNextBand === null) return t('meetsStandard');
    const nextBand = audit.band === 'red' ? 'amber' : 'green';
    return t('pointsTo', { count: pointsToNextBand, band: t(`bands.${nextBand}`) });
  }

  const reportsButton = (
    <Button
      label={t('reports.title')}
      icon="description"
      variant="surface"
      size="small"
      onPress={() => navigation.navigate('Reports', property)}
    />
  );
  const auditBar = isAgent && (
    <ActionBar>
      <Button
        label={t('audit.title')}
        flex={1}
        onPress={() => navigation.navigate('Audit', property)}
      />
    </ActionBar>
  );

  return (
    <Screen
      header={
        <StackHeader title={t('title')} subtitle={property.propertyName} trailing={reportsButton} />
      }
      footer={auditBar}
    >
      <QueryState query={complianceQuery} skeleton={<ScoreSkeleton />}>
        {({ audits: [current, previous], actions, pointsToNextBand }) => (
          <ScrollBody onRefresh={complianceQuery.refetch}>
            {current ? (
              <ScoreCard
                audit={current}
                previousOverall={previous?.overall ?? null}
                headline={getHeadline(current, pointsToNextBand)}
              >
                <Button
                  label={t('history')}
                  trailingIcon="chevron-right"
                  variant="text"
                  size="small"
                  onPress={() => navigation.navigate('AuditHistory', property)}
                />
              </ScoreCard>
            ) : (
              <Banner
                tone="accent"
                icon="fact-check"
                title={t('notAudited')}
                message={t('notAuditedMessage')}
              />
            )}
            <CriteriaCard audit={current} />
            <ActionList propertyId={property.propertyId} actions={actions} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
