import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldRow } from '@/components/form/FieldRow';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { LocationSheet } from '@/components/travel/LocationSheet';
import { RouteCard, type RouteEnd } from '@/components/travel/RouteCard';
import { VEHICLE_CAPACITIES, VEHICLE_CLASSES } from '@/constants/bookings';
import { useTransferEstimate } from '@/hooks/bookings/useBookingQuote';
import type { BookingLocation } from '@/services/queries/bookings';
import { hasAirport } from '@/utils/bookings';

import type { BookingFieldGroupProps } from './field-group';
import { RefusalBanner } from './RefusalBanner';
import { ScheduleFields } from './ScheduleFields';

export function TransferFields(props: BookingFieldGroupProps) {
  const { t } = useTranslation('travel');
  const { form, values, refusals, property } = props;
  const { control } = form;
  const { pickup, dropOff } = values;
  const estimate = useTransferEstimate(pickup, dropOff);
  const [editedEnd, setEditedEnd] = useState<RouteEnd | null>(null);

  function setLocation(end: RouteEnd, location: BookingLocation) {
    form.setValue(end, location, { shouldDirty: true, shouldValidate: true });
  }

  function swapEnds() {
    setLocation('pickup', dropOff);
    setLocation('dropOff', pickup);
  }

  return (
    <>
      <RouteCard
        pickup={pickup}
        dropOff={dropOff}
        estimate={estimate.data}
        isEstimateLoading={estimate.isLoading}
        onPressEnd={setEditedEnd}
        onSwap={swapEnds}
      />
      <RefusalBanner
        message={
          refusals.dropOff ??
          refusals['details.transfer.pickup'] ??
          refusals['details.transfer.dropOff']
        }
      />
      <ScheduleFields {...props} />
      <FieldRow>
        <StepperField
          control={control}
          name="partySize"
          label={t('fields.partySize')}
          min={1}
          max={VEHICLE_CAPACITIES.van}
        />
        <StepperField
          control={control}
          name="luggageCount"
          label={t('fields.luggageCount')}
          min={0}
          max={VEHICLE_CAPACITIES.van}
        />
      </FieldRow>
      <RefusalBanner message={refusals.partySize ?? refusals.luggageCount} />
      <ChoiceField
        control={control}
        name="vehicleClass"
        label={t('fields.vehicleClass')}
        options={VEHICLE_CLASSES.map((value) => ({
          value,
          label: t(`vehicleClasses.${value}`),
          description: t('capacity', { count: VEHICLE_CAPACITIES[value] }),
        }))}
      />
      {hasAirport(pickup, dropOff) && (
        <TextField
          control={control}
          name="flightNumber"
          label={t('fields.flightNumber')}
          icon="flight"
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('fields.driverNote')}
        placeholder={t('driverNotePlaceholder')}
        isOptional
      />
      {editedEnd && (
        <LocationSheet
          title={t(`fields.${editedEnd}`)}
          value={values[editedEnd]}
          property={property}
          onSelect={(location) => setLocation(editedEnd, location)}
          onClose={() => setEditedEnd(null)}
        />
      )}
    </>
  );
}
