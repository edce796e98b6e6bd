import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Composer } from '@/components/chat/Composer';
import { Conversation } from '@/components/chat/Conversation';
import { ConversationSkeleton } from '@/components/chat/ConversationSkeleton';
import { ReadOnlyNotice } from '@/components/chat/ReadOnlyNotice';
import { TeamToolbar } from '@/components/chat/TeamToolbar';
import { ThreadHeader } from '@/components/chat/ThreadHeader';
import { TypingIndicator } from '@/components/chat/TypingIndicator';
import { UrgentNotice } from '@/components/chat/UrgentNotice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useThread } from '@/hooks/chat/useThreads';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import type { ScreenProps } from '@/navigation/types';
import { space } from '@/theme';

export function ChatThreadScreen({ route, navigation }: ScreenProps<'ChatThread'>) {
  const { t } = useTranslation('chat');
  const { threadId } = route.params;
  const insets = useSafeAreaInsets();
  const query = useThread(threadId);
  const isTeam = query.data?.ownSide === 'team';
  const isUrgent = !isTeam && Boolean(route.params.isUrgent || query.data?.urgent);

  // Once an agent has the thread, its own state decides, so thanks after the close raise no alert.
  useSocketEvent('thread:updated', (event) => {
    if (event.threadId === threadId && query.data?.urgent)
      navigation.setParams({ isUrgent: false });
  });

  function renderToolbar() {
    if (!query.data) return null;
    if (isUrgent) return <UrgentNotice thread={query.data} />;
    return isTeam ? <TeamToolbar thread={query.data} /> : null;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the composer's padding for the home bar.
      keyboardVerticalOffset={-Math.max(0, insets.bottom - space.md)}
      style={styles.container}
    >
      <Screen
        header={<ThreadHeader thread={query.data} />}
        toolbar={renderToolbar()}
        offlineMessage={t('offline')}
      >
        <QueryState query={query} skeleton={<ConversationSkeleton />}>
          {(thread) => (
            <Fragment key={thread.id}>
              <Conversation thread={thread} isUrgent={isUrgent} />
              <TypingIndicator threadId={thread.id} />
              {thread.isWritable ? (
                <Composer thread={thread} isUrgent={isUrgent} />
              ) : (
                <ReadOnlyNotice />
              )}
            </Fragment>
          )}
        </QueryState>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
