import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PhotoPreview } from '@/components/ui/PhotoPreview';
import { PhotoSourceSheet } from '@/components/ui/PhotoSourceSheet';

import { Field } from './Field';
import type { FieldProps } from './types';

/** The value is null, the local URI of a picked photo, or the API path of a stored one. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...layoutProps
}: FieldProps<Values, Output>) {
  const { t } = useTranslation('ui');
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const url: string | null = field.value;
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Field {...layoutProps} errorMessage={fieldState.error?.message}>
      {url ? (
        <XStack gap="$md" alignItems="center">
          <PhotoPreview url={url} />
          <YStack flex={1} gap="$sm">
            <Button label={t('photo.change')} variant="tonal" size="medium" onPress={openSheet} />
            <Button
              label={t('photo.remove')}
              variant="dangerText"
              size="medium"
              onPress={() => field.onChange(null)}
            />
          </YStack>
        </XStack>
      ) : (
        <Button label={t('photo.add')} icon="add-a-photo" variant="tonal" onPress={openSheet} />
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={(photo) => field.onChange(photo.uri)}
      />
    </Field>
  );
}
