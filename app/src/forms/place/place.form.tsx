import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PublishingFields } from '@/components/content/PublishingFields';
import { ChoiceField } from '@/components/form/ChoiceField';
import { CoordinatesField } from '@/components/form/CoordinatesField';
import { FormScreen } from '@/components/form/FormScreen';
import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { TextField } from '@/components/form/TextField';
import { PLACE_CATEGORIES, PLACE_CATEGORY_ICONS } from '@/constants/place-categories';
import type { PlaceDraft } from '@/hooks/places/usePlaces';
import type { Place } from '@/services/queries/places';

import { getPlaceDefaults, placeSchema } from './place.schema';

interface PlaceFormProps {
  place?: Place;
  onSubmit: (draft: PlaceDraft) => Promise<void>;
}

export function PlaceForm({ place, onSubmit }: PlaceFormProps) {
  const { t } = useTranslation(['content', 'explore', 'common']);
  const form = useForm({
    resolver: zodResolver(placeSchema),
    defaultValues: getPlaceDefaults(place),
  });
  const { control } = form;

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t(place ? 'editPlace' : 'newPlace')}
        submitLabel={t('common:actions.save')}
        onSubmit={onSubmit}
      >
        <TextField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
        <ChoiceField
          control={control}
          name="category"
          label={t('fields.category')}
          options={PLACE_CATEGORIES.map((category) => ({
            value: category,
            label: t(`explore:categories.${category}`),
            icon: PLACE_CATEGORY_ICONS[category],
          }))}
        />
        <TextField
          control={control}
          name="area"
          label={t('fields.area')}
          hint={t('fields.areaHint')}
          autoCapitalize="words"
        />
        <CoordinatesField control={control} name="location" label={t('fields.location')} />
        {(['description', 'hours', 'etiquette'] as const).map((name) => (
          <LocalizedTextField
            key={name}
            control={control}
            name={name}
            label={t(`fields.${name}`)}
            multiline={name !== 'hours'}
            isOptional
          />
        ))}
        <PublishingFields />
      </FormScreen>
    </FormProvider>
  );
}
