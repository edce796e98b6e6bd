import type { ComponentProps, ReactNode } from 'react';

import { QueryState } from './QueryState';
import { Screen } from './Screen';
import { DetailSkeleton } from './Skeleton';

interface QueryFallbackScreenProps {
  header: ReactNode;
  query: ComponentProps<typeof QueryState>['query'];
  skeleton?: ReactNode;
}

/** The loading, error and offline states of a screen whose whole layout needs the data of `query`. */
export function QueryFallbackScreen({
  header,
  query,
  skeleton = <DetailSkeleton />,
}: QueryFallbackScreenProps) {
  return (
    <Screen header={header}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
