import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { usePhoneCall } from '@/components/ui/usePhoneCall';
import { GENERAL_EMERGENCY_NUMBER } from '@/constants/emergency';

export function UndeliveredAlert() {
  const { t } = useTranslation('emergency');
  const callNumber = usePhoneCall();
  return (
    <Banner
      tone="danger"
      title={t('notDelivered')}
      message={t('notDeliveredHint')}
      action={
        <Button
          variant="danger"
          size="small"
          icon="call"
          label={GENERAL_EMERGENCY_NUMBER}
          aria-label={t('call', { name: GENERAL_EMERGENCY_NUMBER })}
          onPress={() => callNumber(GENERAL_EMERGENCY_NUMBER)}
        />
      }
    />
  );
}
