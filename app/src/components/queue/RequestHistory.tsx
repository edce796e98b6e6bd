import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { RequestTimeline } from '@/components/requests/RequestTimeline';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { formatDay, TIME_ZONE_LABEL } from '@/utils/dates';

export function RequestHistory({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation('requestWork');
  return (
    <YStack gap="$sm">
      <SectionHeader
        size="small"
        title={t('history')}
        caption={`${formatDay(request.createdAt)} · ${TIME_ZONE_LABEL}`}
      />
      <Card>
        <RequestTimeline request={request} />
        {request.ratingStars !== null && (
          <Banner tone="accent" icon="star" message={t('rating', { stars: request.ratingStars })} />
        )}
      </Card>
    </YStack>
  );
}
