import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { RequestLines } from '@/components/requests/RequestLines';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useStatement } from '@/hooks/stays/useGuestStays';
import type { Statement } from '@/services/queries/stays';
import { formatDateTime } from '@/utils/dates';
import { formatRupiah } from '@/utils/money';

function StatementSummary({ statement }: { statement: Statement }) {
  const { t } = useTranslation('stay');
  return (
    <Card padding="$xl" gap="$xs" backgroundColor="$activeRequestSurface">
      <Text variant="label" color="$activeRequestTextSecondary">
        {t('statement.total')}
      </Text>
      <Text variant="display">{formatRupiah(statement.totalIdr)}</Text>
      <Text variant="label" color="$activeRequestTextSecondary">
        {t('statement.caption')}
      </Text>
    </Card>
  );
}

/** The charges of a stay, as the body of a `Screen`. The guest and the property see the same. */
export function StatementBody({ stayId }: { stayId: string }) {
  const { t } = useTranslation('stay');
  const query = useStatement(stayId);
  return (
    <QueryState query={query} skeleton={<DetailSkeleton />}>
      {(statement) => (
        <ListBody
          data={statement.entries}
          keyExtractor={({ requestId }) => requestId}
          onRefresh={query.refetch}
          ListHeaderComponent={
            <YStack gap="$md">
              <StatementSummary statement={statement} />
              {statement.openTotalIdr > 0 && (
                <Banner
                  tone="accent"
                  message={t('statement.open', { amount: formatRupiah(statement.openTotalIdr) })}
                />
              )}
            </YStack>
          }
          ListEmptyComponent={
            <EmptyState
              icon="receipt-long"
              title={t('statement.emptyTitle')}
              message={t('statement.emptyMessage')}
            />
          }
          renderItem={({ item: entry }) => (
            <Card>
              <DetailRow
                label={formatDateTime(entry.completedAt)}
                value={formatRupiah(entry.totalIdr)}
              />
              <RequestLines category={entry.category} items={entry.items} />
            </Card>
          )}
        />
      )}
    </QueryState>
  );
}
