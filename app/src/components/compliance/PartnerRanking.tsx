import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useComplianceRanking } from '@/hooks/compliance/useCompliance';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Schema } from '@/services/api/types';
import { discSize } from '@/theme';
import { formatDate } from '@/utils/dates';

import { ScoreLabel } from './ScoreLabel';

function RankingCard({
  summary,
  rank,
}: {
  summary: Schema<'ComplianceSummaryReply'>;
  rank: number;
}) {
  const { t } = useTranslation('compliance');
  const navigation = useAppNavigation();
  const { propertyId, propertyName, overall, band, auditDate, isAuditDue } = summary;
  return (
    <ListGroup>
      <ListRow
        leading={
          <YStack
            minWidth={discSize.lg}
            minHeight={discSize.lg}
            alignItems="center"
            justifyContent="center"
            borderRadius="$pill"
            backgroundColor="$surfaceVariant"
          >
            <Text variant="heading" color="$accent">
              {overall === null ? '–' : rank}
            </Text>
          </YStack>
        }
        title={propertyName}
        subtitle={auditDate ? t('auditedOn', { date: formatDate(auditDate) }) : t('notAudited')}
        trailing={overall !== null && band && <ScoreLabel score={overall} band={band} isStacked />}
        onPress={() => navigation.navigate('Compliance', { propertyId, propertyName })}
      >
        {isAuditDue && (
          <XStack paddingTop="$xs">
            <Badge label={t('ranking.due')} tone="warning" icon="schedule" />
          </XStack>
        )}
      </ListRow>
    </ListGroup>
  );
}

export function PartnerRanking() {
  const { t } = useTranslation('compliance');
  const rankingQuery = useComplianceRanking();
  const dueCount = rankingQuery.data?.filter((summary) => summary.isAuditDue).length;

  const header = (
    <SectionHeader title={t('ranking.byScore')} caption={t('ranking.dueCount', { dueCount })} />
  );

  return (
    <QueryState query={rankingQuery}>
      {(summaries) => (
        <ListBody
          data={summaries}
          keyExtractor={(summary) => summary.propertyId}
          renderItem={({ item, index }) => <RankingCard summary={item} rank={index + 1} />}
          ListHeaderComponent={summaries.length > 0 ? header : null}
          ListEmptyComponent={
            <EmptyState
              icon="leaderboard"
              artwork="scene-hotel"
              title={t('ranking.emptyTitle')}
              message={t('ranking.emptyMessage')}
            />
          }
          onRefresh={rankingQuery.refetch}
        />
      )}
    </QueryState>
  );
}
