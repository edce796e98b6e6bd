import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServiceRequest } from '@/hooks/requests/useServiceRequest';
import { useNow } from '@/hooks/useNow';
import { formatRelativeDay } from '@/utils/dates';

import { CancelRequestButton } from './CancelRequestButton';
import { OrderCard } from './OrderCard';
import { describeRequest } from './request-progress';
import { RequestProgressCard } from './RequestProgressCard';
import { RequestStatusCard } from './RequestStatusCard';
import { useFollowUpActions } from './useFollowUpActions';

export function SentRequestView({ requestId }: { requestId: string }) {
  const { t } = useTranslation(['requests', 'common']);
  const now = useNow();
  const query = useServiceRequest(requestId);
  const { data } = query;
  const followUpActions = useFollowUpActions(data);
  const isCancellable = data?.status === 'new';

  return (
    <Screen
      header={
        <StackHeader
          title={t(data ? `categories.${data.category}` : 'detailTitle')}
          subtitle={
            data &&
            `${t('common:room', { room: data.room })} · ${formatRelativeDay(data.createdAt, now)}`
          }
        />
      }
      footer={
        (isCancellable || followUpActions.length > 0) && (
          <ActionBar>
            {isCancellable && <CancelRequestButton requestId={requestId} />}
            {followUpActions.map((action) => (
              <Button key={action.label} {...action} icon={undefined} flex={1} />
            ))}
          </ActionBar>
        )
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(request) => (
          <ScrollBody onRefresh={query.refetch}>
            <RequestProgressCard content={request} progress={describeRequest(request, now, t)} />
            <RequestStatusCard request={request} />
            <OrderCard
              order={request}
              photo={request.photo}
              isChargeable={request.status !== 'cancelled' && request.status !== 'rejected'}
            />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
