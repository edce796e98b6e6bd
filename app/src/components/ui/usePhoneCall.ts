import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/useDevice';

import { showToast } from './Toast';

/** Returns a function that dials. On a device that cannot call, it shows the number. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const { t } = useTranslation('emergency');
  const { links } = useDevice();
  return (phoneNumber) => {
    void links.callPhoneNumber(phoneNumber).then((hasDialled) => {
      if (!hasDialled) showToast({ type: 'error', message: t('cannotCall', { phoneNumber }) });
    });
  };
}
