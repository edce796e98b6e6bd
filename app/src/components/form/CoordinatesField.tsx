import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MapPinSheet } from '@/components/map/MapPinSheet';
import { Button } from '@/components/ui/Button';
import { formatCoordinates } from '@/utils/geography';
import { parseCoordinates } from '@/utils/parse-coordinates';

import { TextField } from './TextField';
import type { FieldProps } from './types';

/** Text that is pasted or picked on the map. `coordinatesSchema` turns it into a point. */
export function CoordinatesField<Values extends FieldValues, Output>(
  fieldProps: FieldProps<Values, Output>,
) {
  const { t } = useTranslation('map');
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [isMapOpen, setIsMapOpen] = useState(false);

  function openMap() {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }

  return (
    <>
      <TextField
        hint={t('coordinatesHint')}
        {...fieldProps}
        icon="place"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        labelAccessory={
          <Button
            label={t('pickOnMap')}
            icon="map"
            variant="tonal"
            size="small"
            onPress={openMap}
          />
        }
      />
      <MapPinSheet
        isOpen={isMapOpen}
        onClose={() => setIsMapOpen(false)}
        title={fieldProps.label}
        initialLocation={parseCoordinates(field.value)}
        onPick={(location) => field.onChange(formatCoordinates(location))}
      />
    </>
  );
}
