import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useServiceRequest } from '@/hooks/requests/useServiceRequest';
import { space } from '@/theme';
import { formatTime } from '@/utils/dates';
import { countMinutes, formatDuration } from '@/utils/durations';

import { RequestThumbnail } from './RequestThumbnail';

const MAX_PICTURE_COUNT = 3;

export function RatedRequestSummary({ requestId }: { requestId: string }) {
  const { t } = useTranslation('requests');
  const { data: request } = useServiceRequest(requestId);
  const question = (
    <Text role="heading" variant="title" textAlign="center">
      {t(request?.category === 'food' ? 'rating.foodQuestion' : 'rating.question')}
    </Text>
  );
  if (!request?.completedAt) return question;

  const { category, items, assigneeName, completedAt, promisedAt } = request;
  const picturedLines = items.length > 0 ? items.slice(0, MAX_PICTURE_COUNT) : [undefined];
  const earlyMinutes = countMinutes(completedAt, promisedAt ?? completedAt);
  const completion = t('rating.completedBy', {
    name: assigneeName ?? t('team'),
    time: formatTime(completedAt),
  });

  return (
    <YStack gap="$xs" alignItems="center">
      <XStack gap="$sm">
        {picturedLines.map((line, index) => (
          <RequestThumbnail key={index} category={category} item={line} size="lg" />
        ))}
      </XStack>
      {assigneeName !== null && (
        <YStack
          marginTop={-space.xxl}
          padding="$xs"
          borderRadius="$pill"
          backgroundColor="$surface"
        >
          <Avatar name={assigneeName} size="xl" />
        </YStack>
      )}
      {question}
      <Text variant="label" color="$textSecondary" textAlign="center">
        {earlyMinutes > 0
          ? t('rating.early', { text: completion, duration: formatDuration(earlyMinutes) })
          : completion}
      </Text>
    </YStack>
  );
}
