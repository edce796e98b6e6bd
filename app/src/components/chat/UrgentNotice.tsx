import { useTranslation } from 'react-i18next';

import { UndeliveredAlert } from '@/components/emergency/UndeliveredAlert';
import { Banner } from '@/components/ui/Banner';
import { useHasUndeliveredAlert } from '@/hooks/chat/useUnsentMessages';
import type { ChatThread } from '@/services/queries/chat-threads';

/** Tells the guest how far an urgent chat has got. */
export function UrgentNotice({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat');
  const hasUndeliveredAlert = useHasUndeliveredAlert(thread.id);
  if (hasUndeliveredAlert) return <UndeliveredAlert />;

  const progress = thread.assignee
    ? t('urgentNotice.claimed', thread.assignee)
    : t('urgentNotice.alerted');
  return (
    <Banner
      tone="danger"
      icon="emergency"
      title={t('urgentNotice.title')}
      message={thread.urgent ? progress : t('urgentNotice.notSentYet')}
    />
  );
}
