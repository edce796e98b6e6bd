import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';
import { formatPhoneNumber } from '@/utils/phone-numbers';

import { showToast } from './Toast';

/** Returns a function that dials. On a device that cannot call, it shows the number. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const { t } = useTranslation('emergency');
  const { links } = useDevice();
  return (phoneNumber) => {
    void links.callPhoneNumber(phoneNumber).then((hasDialled) => {
      if (hasDialled) return;
      const message = t('cannotCall', { phoneNumber: formatPhoneNumber(phoneNumber) });
      showToast({ type: 'error', message });
    });
  };
}
