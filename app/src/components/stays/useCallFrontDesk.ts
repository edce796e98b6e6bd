import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useDevice } from '@/hooks/useDevice';
import type { GuestStay } from '@/services/queries/stays';

/** Returns undefined when the property has no phone number. */
export function useCallFrontDesk({ property: { phone } }: GuestStay): (() => void) | undefined {
  const { t } = useTranslation('stay');
  const { links } = useDevice();
  if (phone === null) return undefined;
  return async () => {
    const isCalling = await links.callPhoneNumber(phone);
    if (!isCalling) showToast({ type: 'error', message: t('guide.callFailed', { phone }) });
  };
}
