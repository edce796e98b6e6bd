import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function MedicalBookingButton({ threadId }: { threadId: string }) {
  const { t } = useTranslation('bookingQueue');
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('medical.action')}
      icon="medical-services"
      variant="tonal"
      size="compact"
      onPress={() => navigation.navigate('NewMedicalBooking', { threadId })}
    />
  );
}
