import type { ReactNode } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCurrentStayQuery } from '@/hooks/stays/useGuestStays';
import type { GuestStay } from '@/services/queries/stays';

import { NoStayState } from './NoStayState';

interface CurrentStayGateProps {
  /** The header's title while there is no stay to show. */
  title: string;
  skeleton?: ReactNode;
  children: (stay: GuestStay) => ReactNode;
}

/** Renders a pushed screen that needs the guest's current stay. */
export function CurrentStayGate({ title, skeleton, children }: CurrentStayGateProps) {
  const query = useCurrentStayQuery();
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => <NoStayState />}
      </QueryState>
    </Screen>
  );
}
