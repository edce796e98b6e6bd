import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Stay } from '@/hooks/stays/usePropertyStays';
import { useNow } from '@/hooks/useNow';
import { countDays, formatTime } from '@/utils/dates';
import { STANDARD_CHECKOUT_TIME } from '@/utils/property-stays';
import { getStayStatus } from '@/utils/stays';

const STATUS_TONES = { active: 'success', pending: 'info', ended: 'neutral' } as const;

/** The most pressing fact about the stay's dates. With none, it shows the status if asked to. */
export function StayTimingBadge({ stay, showsStatus }: { stay: Stay; showsStatus: boolean }) {
  const { t } = useTranslation(['propertyStays', 'stay']);
  const now = useNow();
  const status = getStayStatus(stay, now);
  const time = formatTime(stay.scheduledEndAt);
  const daysToArrival = countDays(now, stay.checkIn);

  if (status !== 'ended') {
    if (countDays(now, stay.checkOut) === 0)
      return <Badge tone="warning" icon="logout" label={t('badges.leavesToday', { time })} />;
    if (time !== STANDARD_CHECKOUT_TIME)
      return <Badge tone="warning" icon="more-time" label={t('badges.lateCheckout', { time })} />;
    if (daysToArrival === 0)
      return <Badge tone="info" icon="login" label={t('badges.arrivesToday')} />;
    if (daysToArrival === 1)
      return <Badge tone="info" icon="login" label={t('badges.arrivesTomorrow')} />;
  }
  return showsStatus && <Badge tone={STATUS_TONES[status]} label={t(`stay:statuses.${status}`)} />;
}

export function StayMembersBadge({ stay }: { stay: Stay }) {
  const { t } = useTranslation('propertyStays');
  const count = stay.members.length;
  if (count > 0)
    return <Badge tone="accent" icon="smartphone" label={t('badges.joined', { count })} />;
  return stay.status !== 'ended' && <Badge icon="qr-code-2" label={t('badges.notJoined')} />;
}
