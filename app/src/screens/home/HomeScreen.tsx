import { useTranslation } from 'react-i18next';

import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { StayHome } from '@/components/home/StayHome';
import { JoinStayView } from '@/components/stays/JoinStayView';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCurrentStayQuery } from '@/hooks/stays/useGuestStays';

export function HomeScreen() {
  const { t } = useTranslation();
  const query = useCurrentStayQuery();
  if (query.data) return <StayHome stay={query.data} />;
  if (query.data === null) return <JoinStayView isHomeTab />;
  return (
    <QueryFallbackScreen
      header={<TabHeader title={t('tabs.home')} trailing={<EmergencyButton />} />}
      query={query}
      skeleton={<HomeSkeleton />}
    />
  );
}
