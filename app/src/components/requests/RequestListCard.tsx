import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { UnsentOrder } from '@/hooks/requests/useUnsentOrders';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { formatRelativeDay, formatTime } from '@/utils/dates';
import { formatRupiah } from '@/utils/money';
import {
  calculateTotal,
  formatRequestSummary,
  type RequestContent,
} from '@/utils/service-requests';

import { describeRequest, describeUnsentOrder } from './request-progress';
import { RequestThumbnail } from './RequestThumbnail';
import { useFollowUpActions } from './useFollowUpActions';

interface SummaryCardProps {
  content: RequestContent;
  createdAt: string;
  badges: ReactNode;
  actions?: ButtonProps[];
  onPress: () => void;
}

function SummaryCard({ content, createdAt, badges, actions = [], onPress }: SummaryCardProps) {
  const now = useNow();
  const totalIdr = calculateTotal(content.items);
  const time = `${formatRelativeDay(createdAt, now)}, ${formatTime(createdAt)}`;
  return (
    <Card padding="$md" gap="$xs">
      <PressableScale scale="card" onPress={onPress}>
        <XStack gap="$md" alignItems="center">
          <RequestThumbnail category={content.category} item={content.items[0]} size="md" />
          <YStack flex={1} gap="$xxs">
            <Text variant="rowTitle" numberOfLines={2}>
              {formatRequestSummary(content)}
            </Text>
            <Text variant="label" color="$textSecondary">
              {totalIdr > 0 ? `${time} · ${formatRupiah(totalIdr)}` : time}
            </Text>
            <XStack paddingTop="$xxs" gap="$xs" flexWrap="wrap">
              {badges}
            </XStack>
          </YStack>
          <Icon name="chevron-right" color="$textSecondary" />
        </XStack>
      </PressableScale>
      {actions.length > 0 && (
        <XStack gap="$sm" justifyContent="flex-end" flexWrap="wrap">
          {actions.map((action) => (
            <Button key={action.label} {...action} size="small" />
          ))}
        </XStack>
      )}
    </Card>
  );
}

export function RequestListCard({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation(['requests', 'common']);
  const navigation = useAppNavigation();
  const actions = useFollowUpActions(request);
  const { promisedAt, isLate } = describeRequest(request, useNow(), t);
  return (
    <SummaryCard
      content={request}
      createdAt={request.createdAt}
      actions={actions}
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      badges={
        <>
          {promisedAt !== null && (
            <Badge
              icon="schedule"
              tone={isLate ? 'danger' : 'neutral'}
              label={isLate ? t('runningLate') : t('dueBy', { time: formatTime(promisedAt) })}
            />
          )}
          {request.ratingStars !== null && (
            <Badge
              icon="star"
              tone="warning"
              label={t('rating.stars', { count: request.ratingStars })}
            />
          )}
        </>
      }
    />
  );
}

export function UnsentOrderListCard({ order }: { order: UnsentOrder }) {
  const { t } = useTranslation(['requests', 'common']);
  const navigation = useAppNavigation();
  const isPending = order.status === 'pending';
  return (
    <SummaryCard
      content={order.payload}
      createdAt={order.createdAt}
      onPress={() => navigation.navigate('RequestDetail', { clientId: order.clientId })}
      badges={
        <Badge
          icon={isPending ? 'schedule' : 'error'}
          tone={isPending ? 'neutral' : 'danger'}
          label={describeUnsentOrder(order, t).headline}
        />
      }
    />
  );
}
