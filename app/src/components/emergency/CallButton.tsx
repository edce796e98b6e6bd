import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { usePhoneCall } from '@/components/ui/usePhoneCall';

export function CallButton({ name, phoneNumber }: { name: string; phoneNumber: string }) {
  const { t } = useTranslation(['emergency', 'common']);
  const callNumber = usePhoneCall();
  return (
    <Button
      variant="tonal"
      size="medium"
      icon="call"
      label={t('common:actions.call')}
      aria-label={t('call', { name })}
      onPress={() => callNumber(phoneNumber)}
    />
  );
}
