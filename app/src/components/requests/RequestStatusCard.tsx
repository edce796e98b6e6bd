import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { StayChatButton } from '@/components/chat/StayChatButton';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { isOpenRequest } from '@/utils/service-requests';

import { RequestTimeline } from './RequestTimeline';

export function RequestStatusCard({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation('requests');
  const { assigneeName, ratingStars } = request;
  const chatButton = request.stayId && <StayChatButton stayId={request.stayId} />;
  return (
    <Card paddingTop="$xl" paddingBottom="$xs" gap="$lg">
      <RequestTimeline request={request} />
      <YStack>
        <Divider />
        {assigneeName === null ? (
          <ListRow icon="groups" title={t('team')} subtitle={t('teamRole')} action={chatButton} />
        ) : (
          <ListRow
            leading={<Avatar name={assigneeName} size="xl" />}
            title={assigneeName}
            subtitle={t(isOpenRequest(request) ? 'assigneeRole' : 'pastAssigneeRole')}
            action={chatButton}
          />
        )}
        {ratingStars !== null && (
          <ListRow icon="star" tone="warning" title={t('ownRating', { stars: ratingStars })} />
        )}
      </YStack>
    </Card>
  );
}
