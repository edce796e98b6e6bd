import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIntentStore } from '@/stores/intent.store';
import { useSessionStore } from '@/stores/session.store';

/** Says why the user is looking at Sign in. */
export function SignInNotice() {
  const { t } = useTranslation('auth');
  const endReason = useSessionStore((state) => state.endReason);
  const hasIntent = useIntentStore(({ intent }) => intent !== null);

  if (endReason === 'accountDeleted')
    return <Banner tone="success" message={t('accountDeleted')} />;
  if (endReason === 'expired') return <Banner tone="info" message={t('sessionExpired')} />;
  return hasIntent ? <Banner tone="info" message={t('linkWaiting')} /> : null;
}
