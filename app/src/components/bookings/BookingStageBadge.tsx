import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { STAGE_APPEARANCES } from '@/constants/bookings';
import { useNow } from '@/hooks/useNow';
import type { BookingSummary } from '@/services/queries/bookings';
import { getBookingStage } from '@/utils/bookings';

export function BookingStageBadge({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation('bookings');
  const stage = getBookingStage(booking, useNow());
  return <Badge label={t(`stages.${stage}`)} {...STAGE_APPEARANCES[stage]} />;
}
