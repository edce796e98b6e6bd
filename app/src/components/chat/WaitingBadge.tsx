import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useWaitingTime } from '@/hooks/chat/useWaitingTime';

export function WaitingBadge({ waitingSince }: { waitingSince: string }) {
  const { t } = useTranslation('chat');
  const { duration, isOverdue } = useWaitingTime(waitingSince);
  return (
    <Badge
      icon={isOverdue ? 'warning' : 'schedule'}
      tone={isOverdue ? 'warning' : 'neutral'}
      label={t('waitingFor', { duration })}
    />
  );
}
