import { YStack } from '@tamagui/stacks';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { PhotoField } from '@/components/form/PhotoField';
import { SwitchField } from '@/components/form/SwitchField';
import { ChipRow } from '@/components/ui/ChipRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { ARTWORK } from '@/constants/artwork';
import { borderWidth } from '@/theme';

const SCENES = Object.keys(ARTWORK).filter((name) => name.startsWith('scene-'));

interface PublishingValues {
  photoUrl: string | null;
  artwork: string;
  isVisible: boolean;
}

/** The picture and the visibility of a place or an event. Needs a `FormProvider`. */
export function PublishingFields() {
  const { t } = useTranslation('content');
  const { control } = useFormContext<PublishingValues>();
  const { field, formState } = useController({ control, name: 'artwork' });
  // The saved illustration comes first, so that it is in view.
  const artworkNames = [...new Set([formState.defaultValues?.artwork ?? field.value, ...SCENES])];

  return (
    <>
      <PhotoField control={control} name="photoUrl" label={t('fields.photo')} isOptional />
      <Field label={t('fields.artwork')} hint={t('fields.artworkHint')}>
        <ChipRow>
          {artworkNames.map((name, index) => (
            <PressableScale
              key={name}
              role="radio"
              aria-label={t('fields.artworkOption', { number: index + 1 })}
              aria-checked={name === field.value}
              onPress={() => field.onChange(name)}
            >
              <YStack
                padding="$xxs"
                borderRadius="$tile"
                borderWidth={borderWidth.thick}
                borderColor={name === field.value ? '$accent' : '$transparent'}
              >
                <Thumbnail artwork={name} size="md" />
              </YStack>
            </PressableScale>
          ))}
        </ChipRow>
      </Field>
      <SwitchField
        control={control}
        name="isVisible"
        icon="visibility"
        label={t('fields.isVisible')}
        hint={t('fields.isVisibleHint')}
      />
    </>
  );
}
