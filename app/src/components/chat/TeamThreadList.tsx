import { YStack } from '@tamagui/stacks';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ChatThread } from '@/services/queries/chat-threads';
import { buildThreadListRows, type ThreadListRow } from '@/utils/chat-threads';

import { ThreadRow } from './ThreadRow';
import { UrgentThreadCard } from './UrgentThreadCard';

/** The rows of a section are separate list items that together draw one card. */
function Row({ row }: { row: ThreadListRow }) {
  const { t } = useTranslation('chat');
  if (row.type === 'urgent') return <UrgentThreadCard thread={row.thread} />;
  if (row.type === 'header') {
    return (
      <YStack paddingBottom="$md">
        <SectionHeader
          title={t(`sections.${row.section}`)}
          caption={t(row.section === 'waiting' ? 'sections.longestFirst' : 'sections.newestFirst')}
        />
      </YStack>
    );
  }
  const topRadius = row.isFirst ? '$card' : '$none';
  const bottomRadius = row.isLast ? '$card' : '$none';
  return (
    <YStack
      paddingHorizontal="$lg"
      marginBottom={row.isLast ? '$md' : '$none'}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
      backgroundColor="$surface"
    >
      {!row.isFirst && <Divider />}
      <ThreadRow thread={row.thread} />
    </YStack>
  );
}

interface TeamThreadListProps {
  query: UseInfiniteQueryResult<ChatThread[]>;
  isSearching: boolean;
  emptyState: ReactElement;
}

export function TeamThreadList({ query, isSearching, emptyState }: TeamThreadListProps) {
  const { t } = useTranslation('chat');
  const noMatches = (
    <EmptyState icon="search-off" title={t('search.emptyTitle')} message={t('search.emptyHint')} />
  );
  return (
    <QueryState query={query}>
      {(threads) => (
        <ListBody
          data={buildThreadListRows(threads)}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item }) => <Row row={item} />}
          ItemSeparatorComponent={null}
          ListEmptyComponent={isSearching ? noMatches : emptyState}
          onRefresh={query.refetch}
          pagination={query}
        />
      )}
    </QueryState>
  );
}
