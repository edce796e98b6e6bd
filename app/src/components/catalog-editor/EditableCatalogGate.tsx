import type { ReactNode } from 'react';

import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { Catalog } from '@/services/queries/catalog';

interface EditableCatalogGateProps {
  title: string;
  skeleton: ReactNode;
  children: (catalog: Catalog) => ReactNode;
}

/** Holds a form back until the catalogue, hidden items included, can fill it. */
export function EditableCatalogGate({ title, skeleton, children }: EditableCatalogGateProps) {
  const query = useCatalog(useMembership().propertyId, true);
  if (query.data) return children(query.data);
  return (
    <QueryFallbackScreen header={<StackHeader title={title} />} query={query} skeleton={skeleton} />
  );
}
