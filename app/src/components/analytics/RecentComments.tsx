import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Analytics } from '@/hooks/analytics/useAnalytics';
import { formatDay } from '@/utils/dates';

import { StarRow } from './StarRow';

export function RecentComments({ comments }: Pick<Analytics, 'comments'>) {
  const { t } = useTranslation(['analytics', 'requests', 'common']);
  if (comments.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('comments')} />
      <ListGroup>
        {comments.map(({ id, stars, comment, room, category, createdAt }) => (
          <YStack key={id} paddingVertical="$md" gap="$xs">
            <XStack alignItems="center" justifyContent="space-between">
              <StarRow stars={stars} />
              <Text variant="caption" color="$textSecondary">
                {formatDay(createdAt)}
              </Text>
            </XStack>
            <Text>{comment}</Text>
            <Text variant="caption" color="$textSecondary">
              {`${t('common:room', { room })} · ${t(`requests:categories.${category}`)}`}
            </Text>
          </YStack>
        ))}
      </ListGroup>
    </>
  );
}
