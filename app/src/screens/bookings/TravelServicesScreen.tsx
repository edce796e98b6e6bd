import { useTranslation } from 'react-i18next';

import { ClosureNotice } from '@/components/travel/ClosureNotice';
import { TravelStayGate } from '@/components/travel/TravelStayGate';
import { TravelServiceCard } from '@/components/travel/TravelServiceCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { TRAVEL_TYPES } from '@/constants/bookings';
import { useTariffs } from '@/hooks/tariffs/useTariffs';
import type { ScreenProps } from '@/navigation/types';

export function TravelServicesScreen({ navigation }: ScreenProps<'TravelServices'>) {
  const { t } = useTranslation('travel');
  const tariffs = useTariffs();

  function openBookings() {
    navigation.popTo('Tabs', { screen: 'Requests', params: { section: 'bookings' } });
  }

  return (
    <TravelStayGate>
      {(stay) => (
        <Screen header={<StackHeader title={t('title')} subtitle={t('subtitle')} />}>
          <ScrollBody onRefresh={tariffs.refetch}>
            <ClosureNotice stay={stay} />
            {TRAVEL_TYPES.map((type) => (
              <TravelServiceCard
                key={type}
                type={type}
                tariffs={tariffs.data ?? []}
                onPress={() => navigation.navigate('NewBooking', { type })}
              />
            ))}
            <Button
              label={t('myBookings')}
              icon="receipt-long"
              variant="tonal"
              onPress={openBookings}
            />
          </ScrollBody>
        </Screen>
      )}
    </TravelStayGate>
  );
}
