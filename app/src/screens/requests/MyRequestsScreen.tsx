import { useTranslation } from 'react-i18next';

import { OwnBookingList } from '@/components/bookings/OwnBookingList';
import { OrphanedOrderList } from '@/components/requests/OrphanedOrderList';
import { StayRequestList } from '@/components/requests/StayRequestList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCurrentStayQuery } from '@/hooks/stays/useGuestStays';
import type { TabScreenProps } from '@/navigation/types';

const SECTIONS = ['requests', 'bookings'] as const;

export function MyRequestsScreen({ navigation, route }: TabScreenProps<'Requests'>) {
  const { t } = useTranslation(['requests', 'bookings']);
  const stayQuery = useCurrentStayQuery();
  const section = route.params?.section ?? 'requests';
  const toolbar = (
    <SegmentedControl
      options={SECTIONS.map((value) => ({ value, label: t(`bookings:sections.${value}`) }))}
      value={section}
      onChange={(value) => navigation.setParams({ section: value })}
    />
  );

  return (
    <Screen header={<TabHeader title={t('title')} />} toolbar={toolbar}>
      {section === 'bookings' ? (
        <OwnBookingList />
      ) : (
        <QueryState query={stayQuery}>
          {(stay) => (stay ? <StayRequestList stay={stay} /> : <OrphanedOrderList />)}
        </QueryState>
      )}
    </Screen>
  );
}
