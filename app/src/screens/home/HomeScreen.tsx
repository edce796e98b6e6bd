import { useTranslation } from 'react-i18next';

import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { StayHome } from '@/components/home/StayHome';
import { JoinStayView } from '@/components/stays/JoinStayView';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCurrentStayQuery } from '@/hooks/stays/useGuestStays';

export function HomeScreen() {
  const { t } = useTranslation();
  const query = useCurrentStayQuery();
  if (query.data) return <StayHome stay={query.data} />;
  if (query.data === null) return <JoinStayView isHomeTab />;
  return (
    <Screen header={<TabHeader title={t('tabs.home')} trailing={<EmergencyButton />} />}>
      <QueryState query={query} skeleton={<HomeSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
