import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Place } from '@/services/queries/places';
import { buildPlaceLocation } from '@/utils/booking-locations';

export function BookRideButton({ place }: { place: Place }) {
  const { t } = useTranslation('travel');
  const navigation = useAppNavigation();

  function openForm() {
    navigation.navigate('NewBooking', { type: 'transfer', dropOff: buildPlaceLocation(place) });
  }

  return <Button label={t('bookRide')} variant="outline" onPress={openForm} />;
}
