import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { STATUS_APPEARANCES } from '@/constants/service-requests';
import type { RequestStatus } from '@/services/queries/service-requests';

export function RequestStatusBadge({ status }: { status: RequestStatus }) {
  const { t } = useTranslation('requests');
  return <Badge label={t(`statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
