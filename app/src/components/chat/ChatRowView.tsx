import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { IconLabel } from '@/components/ui/IconLabel';
import { useNow } from '@/hooks/useNow';
import type { Message } from '@/utils/chat-messages';
import type { ChatRow } from '@/utils/chat-rows';
import { formatRelativeDay, formatTime, TIME_ZONE_LABEL } from '@/utils/dates';

import { MessageRow } from './MessageRow';
import { UnsentMessageRow } from './UnsentMessageRow';

function DaySeparator({ date }: { date: string }) {
  const { t } = useTranslation('chat');
  const day = formatRelativeDay(date, useNow());
  return (
    <XStack paddingTop="$md" paddingBottom="$xs" justifyContent="center">
      <Badge label={t('daySeparator', { day, zone: TIME_ZONE_LABEL })} />
    </XStack>
  );
}

function Receipt({ readAt }: { readAt: string | null }) {
  const { t } = useTranslation('chat');
  return (
    <XStack padding="$xs" paddingBottom="$none" justifyContent="flex-end">
      {readAt ? (
        <IconLabel
          icon="done-all"
          color="$accent"
          label={t('read', { time: formatTime(readAt) })}
        />
      ) : (
        <IconLabel icon="done" label={t('sent')} />
      )}
    </XStack>
  );
}

interface ChatRowViewProps {
  row: ChatRow;
  onCreateRequest?: (message: Message) => void;
}

export function ChatRowView({ row, onCreateRequest }: ChatRowViewProps) {
  switch (row.type) {
    case 'day':
      return <DaySeparator date={row.date} />;
    case 'receipt':
      return <Receipt readAt={row.readAt} />;
    case 'unsent':
      return <UnsentMessageRow entry={row.entry} />;
    case 'message':
      return (
        <MessageRow
          message={row.message}
          isOutgoing={row.isOutgoing}
          showsSender={row.showsSender}
          onCreateRequest={onCreateRequest}
        />
      );
  }
}
