import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useServiceClosures } from '@/hooks/tariffs/useServiceClosures';
import { useNow } from '@/hooks/useNow';
import { localizeText } from '@/i18n';
import type { GuestStay } from '@/services/queries/stays';
import { formatDateTime, toPlainDate } from '@/utils/dates';

/** One banner for each closure, such as Nyepi, that touches a day of the stay. */
export function ClosureNotice({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation('travel');
  const now = useNow();
  const closures = (useServiceClosures().data ?? []).filter(
    ({ active, startAt, endAt }) =>
      active &&
      Date.parse(endAt) > now &&
      toPlainDate(startAt) <= stay.checkOut &&
      toPlainDate(endAt) >= stay.checkIn,
  );

  return closures.map(({ id, name, description, startAt, endAt }) => {
    const period = { start: formatDateTime(startAt), end: formatDateTime(endAt) };
    return (
      <Banner
        key={id}
        tone="info"
        icon="nights-stay"
        title={t('closureNotice', { name: localizeText(name) })}
        message={`${t('closurePeriod', period)} ${localizeText(description)}`}
      />
    );
  });
}
