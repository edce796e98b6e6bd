import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { RatedRequestSummary } from '@/components/requests/RatedRequestSummary';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { RatingForm } from '@/forms/rating/rating.form';
import type { RatingValues } from '@/forms/rating/rating.schema';
import { useCreateRating } from '@/hooks/requests/useCreateRating';
import type { ScreenProps } from '@/navigation/types';

function RatedBookingSummary({ title }: { title: string }) {
  const { t } = useTranslation('requests');
  return (
    <YStack gap="$xs" alignItems="center">
      <IconDisc icon="local-taxi" size="xxl" />
      <Text role="heading" variant="title" textAlign="center">
        {t('rating.question')}
      </Text>
      <Text variant="label" color="$textSecondary" textAlign="center">
        {title}
      </Text>
    </YStack>
  );
}

export function RateServiceScreen({ navigation, route: { params } }: ScreenProps<'RateService'>) {
  const { t } = useTranslation('requests');
  const createRating = useCreateRating();
  const isRequest = 'requestId' in params;

  async function submitRating(values: RatingValues) {
    const subjectId = isRequest ? { requestId: params.requestId } : { bookingId: params.bookingId };
    await createRating.mutateAsync({ ...subjectId, ...values });
    showToast({ message: t('rating.thanks') });
    navigation.goBack();
  }

  return (
    <RatingForm
      subject={
        isRequest ? (
          <RatedRequestSummary requestId={params.requestId} />
        ) : (
          <RatedBookingSummary title={params.title} />
        )
      }
      onSubmit={submitRating}
    />
  );
}
