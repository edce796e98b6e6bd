import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { LocationField } from '@/components/travel/LocationField';
import { IconLabel } from '@/components/ui/IconLabel';
import { GUIDE_LANGUAGES, MAX_BOOKING_NOTE_LENGTH, MAX_PARTY_SIZE } from '@/constants/bookings';
import { getReturnTime, isPricedPerDay } from '@/utils/bookings';
import { formatDateTime } from '@/utils/dates';

import { CUSTOM_PRODUCT, getStartAt } from './booking.schema';
import type { BookingFieldGroupProps } from './field-group';
import { ProductChoice } from './ProductChoice';
import { RefusalBanner } from './RefusalBanner';
import { ScheduleFields } from './ScheduleFields';

const MAX_DAY_COUNT = 30;

export function ProductFields(props: BookingFieldGroupProps) {
  const { t } = useTranslation('travel');
  const { form, values, refusals, property } = props;
  const { control } = form;
  const { type, dayCount } = values;
  const isCustom = values.tariffId === CUSTOM_PRODUCT;

  return (
    <>
      <ProductChoice {...props} />
      <RefusalBanner message={refusals.tariffId} />
      <ScheduleFields {...props} />
      <FieldRow>
        <StepperField
          control={control}
          name="partySize"
          label={t('fields.partySize')}
          min={1}
          max={MAX_PARTY_SIZE}
        />
        {isPricedPerDay(type) && (
          <StepperField
            control={control}
            name="dayCount"
            label={t('fields.dayCount')}
            min={1}
            max={MAX_DAY_COUNT}
          />
        )}
      </FieldRow>
      <RefusalBanner message={refusals.partySize} />
      {type === 'vehicle' && (
        <IconLabel
          icon="event-repeat"
          variant="label"
          label={t('returnBy', {
            time: formatDateTime(getReturnTime(getStartAt(values), dayCount)),
          })}
        />
      )}
      {isPricedPerDay(type) && (
        <LocationField
          control={control}
          name="pickup"
          label={t(type === 'vehicle' ? 'fields.delivery' : 'fields.meetingPoint')}
          property={property}
        />
      )}
      <RefusalBanner message={refusals[`details.${type}.pickup`]} />
      {type === 'guide' && (
        <SelectField
          control={control}
          name="language"
          label={t('fields.language')}
          options={GUIDE_LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t(isCustom ? 'fields.customNote' : 'fields.note')}
        characterLimit={MAX_BOOKING_NOTE_LENGTH}
        isOptional={!isCustom}
        multiline
      />
    </>
  );
}
