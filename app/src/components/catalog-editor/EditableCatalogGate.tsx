import type { ReactNode } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { Catalog } from '@/services/queries/catalog';

interface EditableCatalogGateProps {
  title: string;
  children: (catalog: Catalog) => ReactNode;
}

/** Holds a form back until the catalogue, hidden items included, can fill it. */
export function EditableCatalogGate({ title, children }: EditableCatalogGateProps) {
  const query = useCatalog(useMembership().propertyId, true);
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
