import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCurrentStayQuery } from '@/hooks/stays/useGuestStays';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { GuestStay } from '@/services/queries/stays';

/** Shows its screen to a guest whose stay has not ended, and else the way to join one. */
export function RequireStay({ children }: { children: (stay: GuestStay) => ReactNode }) {
  const { t } = useTranslation('travel');
  const navigation = useAppNavigation();
  const query = useCurrentStayQuery();
  if (query.data && query.data.status !== 'ended') return children(query.data);

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            artwork="scene-villa"
            icon="vpn-key"
            title={t('noStay.title')}
            message={t('noStay.message')}
            action={{
              label: t('noStay.action'),
              onPress: () => navigation.navigate('JoinStay', {}),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
