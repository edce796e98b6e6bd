import { useIsFocused } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import {
  describeRequest,
  describeUnsentOrder,
  type RequestProgress,
} from '@/components/requests/request-progress';
import { RequestThumbnail } from '@/components/requests/RequestThumbnail';
import { Card } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { IconLabel } from '@/components/ui/IconLabel';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import { useStayRequests } from '@/hooks/requests/useServiceRequest';
import { useOrphanedOrders, useUnsentOrders } from '@/hooks/requests/useUnsentOrders';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { formatTime } from '@/utils/dates';
import { countMinutes } from '@/utils/durations';
import {
  formatRequestSummary,
  isOpenRequest,
  isRateable,
  type RequestContent,
} from '@/utils/service-requests';

const RATING_PROMPT_MINUTES = 60;

function isAwaitingRating(request: ServiceRequest, now: number): boolean {
  const { completedAt } = request;
  return (
    isRateable(request, now) &&
    completedAt !== null &&
    countMinutes(completedAt, now) < RATING_PROMPT_MINUTES
  );
}

interface LiveRequestCardProps {
  content: RequestContent;
  progress: RequestProgress;
  otherCount: number;
  hasRatingPrompt?: boolean;
  onPress: () => void;
}

function LiveRequestCard({
  content,
  progress,
  otherCount,
  hasRatingPrompt,
  onPress,
}: LiveRequestCardProps) {
  const { t } = useTranslation('requests');
  useAnnouncement(useIsFocused() ? progress.headline : null);
  return (
    <Entrance>
      <Card
        paddingVertical="$md"
        gap="$sm"
        backgroundColor={progress.needsAction ? '$dangerTonal' : '$activeRequestSurface'}
        onPress={onPress}
      >
        <XStack gap="$md" alignItems="center">
          <RequestThumbnail category={content.category} item={content.items[0]} size="xs" />
          <YStack flex={1}>
            <Text aria-live="polite" variant="rowTitle">
              {progress.headline}
            </Text>
            <Text variant="label" color="$activeRequestTextSecondary" numberOfLines={1}>
              {formatRequestSummary(content)}
            </Text>
          </YStack>
          {progress.promisedAt !== null && (
            <YStack alignItems="flex-end">
              <Text variant="caption" color="$activeRequestTextSecondary">
                {t(progress.isLate ? 'runningLate' : 'promisedBy')}
              </Text>
              <Text variant="section">{formatTime(progress.promisedAt)}</Text>
            </YStack>
          )}
          {hasRatingPrompt && (
            <IconLabel icon="star" variant="rowTitle" color="$text" label={t('rate')} />
          )}
        </XStack>
        {progress.needsAction ? (
          <IconLabel icon="error" variant="label" color="$danger" label={progress.message} />
        ) : (
          <ProgressSegments value={progress.filledSegments} />
        )}
        {otherCount > 0 && (
          <Text variant="caption" color="$activeRequestTextSecondary">
            {t('moreOpen', { count: otherCount })}
          </Text>
        )}
      </Card>
    </Entrance>
  );
}

/** The one request to watch: an unsent order, else the newest open one, else one just completed. */
export function LiveRequest({ stayId }: { stayId: string }) {
  const { t } = useTranslation(['requests', 'common']);
  const navigation = useAppNavigation();
  const now = useNow();
  const { data: requests = [] } = useStayRequests(stayId);
  const unsentOrders = [...useOrphanedOrders(), ...useUnsentOrders(stayId, requests)];
  const openRequests = requests.filter(isOpenRequest);
  const otherCount = unsentOrders.length + openRequests.length - 1;

  const [order] = unsentOrders;
  if (order) {
    return (
      <LiveRequestCard
        content={order.payload}
        progress={describeUnsentOrder(order, t)}
        otherCount={otherCount}
        onPress={() => navigation.navigate('RequestDetail', { clientId: order.clientId })}
      />
    );
  }

  const request = openRequests[0] ?? requests.find((candidate) => isAwaitingRating(candidate, now));
  if (!request) return null;
  return (
    <LiveRequestCard
      content={request}
      progress={describeRequest(request, now, t)}
      otherCount={otherCount}
      hasRatingPrompt={isRateable(request, now)}
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    />
  );
}
