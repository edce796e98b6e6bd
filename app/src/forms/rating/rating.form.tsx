import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { StarInput } from '@/components/requests/StarInput';
import { Card } from '@/components/ui/Card';

import { MAX_COMMENT_LENGTH, RATING_TAGS, ratingSchema, type RatingValues } from './rating.schema';

const POOR_STAR_COUNTS = [1, 2];

interface RatingFormProps {
  /** Shows what is being rated, above the stars. */
  subject: ReactNode;
  onSubmit: (values: RatingValues) => Promise<void>;
}

export function RatingForm({ subject, onSubmit }: RatingFormProps) {
  const { t } = useTranslation('requests');
  const form = useForm<RatingValues>({
    resolver: zodResolver(ratingSchema),
    defaultValues: { stars: 0, tags: [], comment: '' },
  });
  const { control } = form;
  const { field: stars, fieldState: starsState } = useController({ control, name: 'stars' });

  return (
    <FormScreen
      form={form}
      onSubmit={onSubmit}
      title={t('rating.title')}
      submitLabel={t('rating.submit')}
      isModal
    >
      <Card padding="$xxl" gap="$md">
        {subject}
        <StarInput
          value={stars.value}
          onChange={stars.onChange}
          errorMessage={starsState.error?.message}
        />
      </Card>
      <ChoiceField
        control={control}
        name="tags"
        isMultiple
        label={t(POOR_STAR_COUNTS.includes(stars.value) ? 'rating.poorTags' : 'rating.goodTags')}
        options={RATING_TAGS.map((tag) => ({ value: tag, label: t(`rating.tags.${tag}`) }))}
      />
      <TextField
        control={control}
        name="comment"
        label={t('rating.comment')}
        isOptional
        multiline
        characterLimit={MAX_COMMENT_LENGTH}
      />
    </FormScreen>
  );
}
