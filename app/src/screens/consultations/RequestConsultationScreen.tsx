import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { ConsultationRequestForm } from '@/forms/consultation/consultation-request.form';
import type { ScreenProps } from '@/navigation/types';

export function RequestConsultationScreen({
  route,
  navigation,
}: ScreenProps<'RequestConsultation'>) {
  const { t } = useTranslation('consultations');

  function closeScreen() {
    showToast({ message: t('requested') });
    navigation.goBack();
  }

  return <ConsultationRequestForm propertyId={route.params.propertyId} onSent={closeScreen} />;
}
