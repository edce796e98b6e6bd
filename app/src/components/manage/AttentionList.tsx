import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { countMinutes, formatDuration } from '@/utils/durations';
import { isOverdue } from '@/utils/queue';
import { formatRequestSummary, isPastPromisedAt } from '@/utils/service-requests';

const MAX_REQUEST_COUNT = 3;

interface AttentionListProps {
  openRequests: ServiceRequest[];
  followUpCount: number;
}

export function AttentionList({ openRequests, followUpCount }: AttentionListProps) {
  const { t } = useTranslation(['manage', 'common']);
  const navigation = useAppNavigation();
  const now = useNow();
  const lateRequests = [
    ...openRequests.filter((request) => isOverdue(request, now)),
    ...openRequests.filter((request) => isPastPromisedAt(request, now)),
  ];
  const hiddenCount = lateRequests.length - MAX_REQUEST_COUNT;

  function renderRequest(request: ServiceRequest) {
    const isWaiting = isOverdue(request, now);
    const duration = formatDuration(countMinutes(request.promisedAt ?? request.createdAt, now));
    return (
      <ListRow
        key={request.id}
        icon={isWaiting ? 'warning' : 'schedule'}
        tone={isWaiting ? 'danger' : 'warning'}
        title={t('common:room', { room: request.room })}
        onPress={() => navigation.navigate('RequestWork', { requestId: request.id })}
      >
        <Text variant="label" color="$textSecondary" numberOfLines={1}>
          {formatRequestSummary(request)}
        </Text>
        <Text variant="labelStrong" color={isWaiting ? '$danger' : '$warning'}>
          {t(isWaiting ? 'attention.overdue' : 'attention.runningLate', { duration })}
        </Text>
      </ListRow>
    );
  }

  return (
    <>
      <SectionHeader title={t('attention.title')} />
      <ListGroup>
        {lateRequests.slice(0, MAX_REQUEST_COUNT).map(renderRequest)}
        {hiddenCount > 0 && (
          <ListRow
            icon="list-alt"
            title={t('attention.more', { amount: hiddenCount })}
            onPress={() => navigation.navigate('Tabs', { screen: 'Queue' })}
          />
        )}
        {followUpCount > 0 && (
          <ListRow
            icon="star-half"
            tone="warning"
            title={t('attention.followUps', { count: followUpCount })}
            onPress={() => navigation.navigate('FollowUps')}
          />
        )}
        {lateRequests.length + followUpCount === 0 && (
          <ListRow
            icon="check"
            tone="success"
            title={t('attention.clearTitle')}
            subtitle={t('attention.clearMessage')}
          />
        )}
      </ListGroup>
    </>
  );
}
