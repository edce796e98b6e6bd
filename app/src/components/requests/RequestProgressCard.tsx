import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import { countDays, formatRelativeDay, formatTime, TIME_ZONE_LABEL } from '@/utils/dates';
import type { RequestContent } from '@/utils/service-requests';

import type { RequestProgress } from './request-progress';
import { RequestThumbnail } from './RequestThumbnail';

function PromisedTime({ promisedAt }: { promisedAt: string }) {
  const { t } = useTranslation('requests');
  const now = useNow();
  const daySuffix =
    countDays(now, promisedAt) === 0 ? '' : ` · ${formatRelativeDay(promisedAt, now)}`;
  return (
    <>
      <Text variant="label" color="$activeRequestTextSecondary">
        {t('promisedBy') + daySuffix}
      </Text>
      <XStack gap="$inline" alignItems="baseline">
        <Text variant="score">{formatTime(promisedAt)}</Text>
        <Text variant="label" color="$activeRequestTextSecondary">
          {TIME_ZONE_LABEL}
        </Text>
      </XStack>
    </>
  );
}

interface RequestProgressCardProps {
  content: RequestContent;
  progress: RequestProgress;
}

export function RequestProgressCard({ content, progress }: RequestProgressCardProps) {
  const isStopped = progress.filledSegments === 0;
  useAnnouncement(`${progress.headline}. ${progress.message}`);
  return (
    <Card
      padding="$xl"
      gap="$lg"
      backgroundColor={
        progress.needsAction ? '$dangerTonal' : isStopped ? '$surface' : '$activeRequestSurface'
      }
    >
      <XStack gap="$md" alignItems="center">
        <YStack flex={1} gap="$xxs" aria-live="polite">
          {progress.promisedAt === null ? (
            <Text role="heading" variant="title" color={progress.needsAction ? '$danger' : '$text'}>
              {progress.headline}
            </Text>
          ) : (
            <PromisedTime promisedAt={progress.promisedAt} />
          )}
          <Text variant="value">{progress.message}</Text>
        </YStack>
        <RequestThumbnail
          category={content.category}
          item={content.items[0]}
          size="lg"
          isDimmed={isStopped}
        />
      </XStack>
      {!isStopped && <ProgressSegments value={progress.filledSegments} />}
    </Card>
  );
}
