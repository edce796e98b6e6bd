import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { PickerButton } from '@/components/form/PickerButton';
import type { FieldProps } from '@/components/form/types';
import { LOCATION_ICONS } from '@/constants/bookings';
import type { BookingLocation } from '@/services/queries/bookings';

import { LocationSheet } from './LocationSheet';

interface LocationFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  property: BookingLocation | undefined;
}

export function LocationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  property,
}: LocationFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const location: BookingLocation = field.value;
  return (
    <Field label={label}>
      <PickerButton
        label={label}
        icon={LOCATION_ICONS[location.kind]}
        valueText={location.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LocationSheet
          title={label}
          value={location}
          property={property}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
