import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIntentStore } from '@/stores/intent.store';
import { useSessionStore } from '@/stores/session.store';

/** Says why the user is looking at Sign in, when they did not come there by choice. */
export function SignInNotice() {
  const { t } = useTranslation('auth');
  const isExpired = useSessionStore(({ endReason }) => endReason === 'expired');
  const hasIntent = useIntentStore(({ intent }) => intent !== null);

  if (isExpired) return <Banner tone="info" message={t('sessionExpired')} />;
  return hasIntent ? <Banner tone="info" message={t('linkWaiting')} /> : null;
}
