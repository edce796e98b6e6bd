import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCurrentStayQuery } from '@/hooks/stays/useGuestStays';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { GuestStay } from '@/services/queries/stays';

export function NoStayState() {
  const { t } = useTranslation('stay');
  const navigation = useAppNavigation();
  return (
    <ScrollBody>
      <EmptyState
        artwork="scene-villa"
        icon="vpn-key"
        title={t('noStayTitle')}
        message={t('noStayMessage')}
        action={{ label: t('join.title'), onPress: () => navigation.navigate('JoinStay') }}
      />
    </ScrollBody>
  );
}

interface CurrentStayGateProps {
  /** The header's title while there is no stay to show. */
  title: string;
  children: (stay: GuestStay) => ReactNode;
}

/** Renders a pushed screen that needs the guest's current stay. */
export function CurrentStayGate({ title, children }: CurrentStayGateProps) {
  const query = useCurrentStayQuery();
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryState query={query}>{() => <NoStayState />}</QueryState>
    </Screen>
  );
}
