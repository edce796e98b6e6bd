import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { StarRow } from '@/components/analytics/StarRow';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { CloseFollowUpForm } from '@/forms/close-follow-up/close-follow-up.form';
import type { FollowUp } from '@/hooks/manage/useFollowUps';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatDateTime, formatDay } from '@/utils/dates';

export function FollowUpCard({ followUp }: { followUp: FollowUp }) {
  const { t } = useTranslation(['manage', 'requests', 'common']);
  const navigation = useAppNavigation();
  const { room, guestName, category, comment, tags, closedAt } = followUp;
  const title = [t('common:room', { room }), guestName].filter(Boolean).join(' · ');

  return (
    <Card>
      <YStack gap="$xxs">
        <XStack columnGap="$md" flexWrap="wrap" alignItems="center" justifyContent="space-between">
          <Text variant="heading">{title}</Text>
          <StarRow stars={followUp.stars} />
        </XStack>
        <Text variant="caption" color="$textSecondary">
          {`${t(`requests:categories.${category}`)} · ${formatDateTime(followUp.createdAt)}`}
        </Text>
      </YStack>
      {comment ? <Text>{comment}</Text> : null}
      {tags.length > 0 && (
        <XStack gap="$xs" flexWrap="wrap">
          {tags.map((tag) => (
            <Badge key={tag} label={t(`requests:rating.tags.${tag}`)} />
          ))}
        </XStack>
      )}
      {closedAt ? (
        <Banner
          tone="success"
          icon="check-circle"
          title={t('followUps.closed', { day: formatDay(closedAt) })}
          message={followUp.note}
        />
      ) : null}
      <XStack gap="$sm" flexWrap="wrap">
        <Button
          label={t('followUps.viewRequest')}
          variant="tonal"
          size="medium"
          onPress={() => navigation.navigate('RequestWork', { requestId: followUp.requestId })}
        />
        {/* The list reuses cards, and the key keeps a typed note with its own follow-up. */}
        {!closedAt && (
          <CloseFollowUpForm
            key={followUp.ratingId}
            ratingId={followUp.ratingId}
            subtitle={title}
          />
        )}
      </XStack>
    </Card>
  );
}
