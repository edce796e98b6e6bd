import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useMessages } from '@/hooks/chat/useMessages';
import { useReadReceipts } from '@/hooks/chat/useReadReceipts';
import { useUnsentMessages } from '@/hooks/chat/useUnsentMessages';
import type { ChatThread } from '@/services/queries/chat-threads';

import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageList } from './MessageList';

interface ConversationProps {
  thread: ChatThread;
  isUrgent: boolean;
}

function EmptyConversation({ thread, isUrgent }: ConversationProps) {
  const { t } = useTranslation('chat');
  const guestVariant = isUrgent ? 'urgent' : thread.kind;
  const variant = thread.ownSide === 'team' ? 'team' : guestVariant;
  const artwork = thread.kind === 'property' ? 'scene-villa' : 'scene-split-gate';
  return (
    <ScrollBody>
      <EmptyState
        icon={isUrgent ? 'emergency' : 'chat-bubble'}
        tone={isUrgent ? 'danger' : undefined}
        artwork={isUrgent ? undefined : artwork}
        title={t(`empty.${variant}.title`)}
        message={t(`empty.${variant}.message`)}
      />
    </ScrollBody>
  );
}

export function Conversation({ thread, isUrgent }: ConversationProps) {
  const query = useMessages(thread.id);
  const unsentMessages = useUnsentMessages(thread.id);
  useReadReceipts(thread, query.data ?? [], query.dataUpdatedAt);

  // A thread that was never opened still works offline, from the message that its list showed.
  const needsFallback = query.fetchStatus === 'paused' || unsentMessages.length > 0;
  const fallbackMessages = thread.lastMessage ? [thread.lastMessage] : [];
  const data = query.data ?? (needsFallback ? fallbackMessages : undefined);

  return (
    <QueryState query={{ ...query, data }} skeleton={<ConversationSkeleton />}>
      {(messages) =>
        messages.length + unsentMessages.length === 0 ? (
          <EmptyConversation thread={thread} isUrgent={isUrgent} />
        ) : (
          <MessageList thread={thread} messages={messages} unsentMessages={unsentMessages} />
        )
      }
    </QueryState>
  );
}
