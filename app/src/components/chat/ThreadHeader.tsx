import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { usePhoneCall } from '@/components/ui/usePhoneCall';
import type { ChatThread } from '@/services/queries/chat-threads';
import { getThreadSubtitle, getThreadTitle } from '@/utils/chat-threads';

import { ThreadAvatar } from './ThreadAvatar';
import { ThreadDetailsSheet } from './ThreadDetailsSheet';

function HeaderAction({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat');
  const callNumber = usePhoneCall();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const frontDeskPhone = thread.kind === 'property' && thread.stay?.propertyPhone;

  if (thread.ownSide === 'team') {
    return (
      <>
        <IconButton
          icon="info-outline"
          color="$accent"
          label={t('details.title')}
          onPress={() => setIsSheetOpen(true)}
        />
        <ThreadDetailsSheet
          thread={thread}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      </>
    );
  }
  if (!frontDeskPhone) return null;
  return (
    <IconButton
      icon="call"
      color="$accent"
      label={t('callFrontDesk')}
      onPress={() => callNumber(frontDeskPhone)}
    />
  );
}

export function ThreadHeader({ thread }: { thread: ChatThread | undefined }) {
  const { t } = useTranslation();
  if (!thread) return <StackHeader title={t('tabs.chat')} />;
  return (
    <StackHeader
      title={getThreadTitle(thread)}
      subtitle={getThreadSubtitle(thread)}
      leading={<ThreadAvatar thread={thread} />}
      trailing={<HeaderAction thread={thread} />}
    />
  );
}
