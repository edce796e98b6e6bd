import { FlashList } from '@shopify/flash-list';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/Toast';
import { useProfile } from '@/hooks/account/useProfile';
import { useBottomAnchor } from '@/hooks/chat/useBottomAnchor';
import { useCreateRequestAction } from '@/hooks/chat/useCreateRequestAction';
import { useFetchOlderMessages } from '@/hooks/chat/useMessages';
import type { UnsentMessage } from '@/services/outbox/commands/send-message';
import type { ChatThread } from '@/services/queries/chat-threads';
import { space } from '@/theme';
import type { Message } from '@/utils/chat-messages';
import { buildChatRows, type ChatRow } from '@/utils/chat-rows';

import { ChatRowView } from './ChatRowView';

interface MessageListProps {
  thread: ChatThread;
  messages: Message[];
  unsentMessages: UnsentMessage[];
}

export function MessageList({ thread, messages, unsentMessages }: MessageListProps) {
  const { t } = useTranslation('chat');
  const { id: userId } = useProfile();
  const fetchOlder = useFetchOlderMessages(thread.id);
  const createRequest = useCreateRequestAction(thread);
  const { listRef, keepBottomInView, trackPosition } = useBottomAnchor<ChatRow>(
    unsentMessages.at(-1)?.clientId,
  );
  const hasOlderMessages = (messages[0]?.sequence ?? 1) > 1;

  return (
    <View style={styles.container} onLayout={keepBottomInView}>
      <FlashList
        ref={listRef}
        data={buildChatRows(messages, unsentMessages, { userId, side: thread.ownSide })}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <ChatRowView row={item} onCreateRequest={createRequest} />}
        ListHeaderComponent={
          hasOlderMessages ? (
            <XStack paddingVertical="$sm" justifyContent="center">
              <Button
                size="small"
                variant="surface"
                label={t('loadOlder')}
                isLoading={fetchOlder.isPending}
                onPress={() => fetchOlder.mutate(undefined, { onError: showErrorToast })}
              />
            </XStack>
          ) : null
        }
        onStartReached={() => hasOlderMessages && !fetchOlder.isPending && fetchOlder.mutate()}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onContentSizeChange={keepBottomInView}
        onScroll={trackPosition}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
