import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRequestNotes } from '@/hooks/queue/useRequestWork';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/utils/durations';

export function RequestNotes({ requestId }: { requestId: string }) {
  const { t } = useTranslation('requestWork');
  const now = useNow();
  const { data: notes, error } = useRequestNotes(requestId);
  if (!notes?.length) return <ErrorBanner error={error} />;

  return (
    <YStack gap="$sm">
      <SectionHeader size="small" title={t('teamNotes')} />
      <ListGroup>
        {notes.map(({ id, authorName, body, createdAt }) => (
          <ListRow
            key={id}
            title={`${authorName} · ${formatTimeAgo(createdAt, now)}`}
            leading={<Avatar name={authorName} size="sm" />}
          >
            <Text variant="bodySmall">{body}</Text>
          </ListRow>
        ))}
      </ListGroup>
    </YStack>
  );
}
