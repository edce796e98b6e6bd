import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';

interface MissingEntryScreenProps {
  title: string;
  query: UseQueryResult<unknown[]>;
}

/** Stands for a place or an event whose list has not loaded, or no longer has it. */
export function MissingEntryScreen({ title, query }: MissingEntryScreenProps) {
  const { t } = useTranslation('explore');
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <EmptyState icon="explore-off" title={t('notListed')} message={t('notListedHint')} />
        )}
      </QueryState>
    </Screen>
  );
}
