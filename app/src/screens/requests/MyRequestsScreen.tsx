import { useTranslation } from 'react-i18next';

import { StayRequestList } from '@/components/requests/StayRequestList';
import { NoStayState } from '@/components/stays/CurrentStayGate';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCurrentStayQuery } from '@/hooks/stays/useGuestStays';

export function MyRequestsScreen() {
  const { t } = useTranslation('requests');
  const stayQuery = useCurrentStayQuery();
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <QueryState query={stayQuery}>
        {(stay) => (stay ? <StayRequestList stay={stay} /> : <NoStayState />)}
      </QueryState>
    </Screen>
  );
}
