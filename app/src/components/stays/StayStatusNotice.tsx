import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/hooks/useNow';
import type { GuestStay } from '@/services/queries/stays';
import { formatDay } from '@/utils/dates';
import { getStayStatus } from '@/utils/stays';

/** Says why requests are closed, and shows nothing during the stay. */
export function StayStatusNotice({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation('stay');
  const status = getStayStatus(stay, useNow());
  if (status === 'active') return null;
  return status === 'pending' ? (
    <Banner
      tone="accent"
      icon="event"
      message={t('pendingNotice', { date: formatDay(stay.checkIn) })}
    />
  ) : (
    <Banner tone="accent" icon="waving-hand" message={t('endedNotice')} />
  );
}
