import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PhotoPreview } from '@/components/ui/PhotoPreview';
import { PhotoSourceSheet } from '@/components/ui/PhotoSourceSheet';
import { useDevice } from '@/hooks/useDevice';
import type { LocalPhoto } from '@/services/device/types';

import { Field } from './Field';
import type { FieldProps } from './types';

interface PhotoFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Makes the value the file name of a persisted photo, for a draft that survives a restart. */
  isPersisted?: boolean;
}

/** The value is null, the local URI of a picked photo, or the API path of a stored one. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  isPersisted = false,
  ...layoutProps
}: PhotoFieldProps<Values, Output>) {
  const { t } = useTranslation('ui');
  const { photos } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const value: string | null = field.value;
  const url = isPersisted && value ? photos.getPersistedPhotoUri(value) : value;
  const openSheet = () => setIsSheetOpen(true);

  async function setPhoto({ uri }: LocalPhoto) {
    field.onChange(isPersisted ? await photos.persistPhoto(uri) : uri);
  }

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
        onPick={setPhoto}
      />
    </Field>
  );
}
