import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { RequestStatusBadge } from '@/components/requests/RequestStatusBadge';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { RequestWorkForm } from '@/forms/request-work/request-work.form';
import { useServiceRequest } from '@/hooks/requests/useServiceRequest';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { formatTimeAgo } from '@/utils/durations';

export function RequestWorkScreen({ route }: ScreenProps<'RequestWork'>) {
  const { t } = useTranslation(['requestWork', 'requests']);
  const now = useNow();
  const requestQuery = useServiceRequest(route.params.requestId);
  const request = requestQuery.data;
  useAnnouncement(request && t(`requests:statuses.${request.status}`));

  if (!request) {
    return (
      <QueryFallbackScreen
        header={<StackHeader title={t('requests:detailTitle')} />}
        query={requestQuery}
      />
    );
  }

  return (
    <RequestWorkForm
      // A notification can open another request on this screen, which must not inherit the note.
      key={request.id}
      request={request}
      onRefresh={requestQuery.refetch}
      header={
        <StackHeader
          title={t(`requests:categories.${request.category}`)}
          subtitle={`${t(`origins.${request.channel}`)} · ${formatTimeAgo(request.createdAt, now)}`}
          trailing={
            <YStack aria-live="polite">
              <RequestStatusBadge status={request.status} />
            </YStack>
          }
        />
      }
    />
  );
}
