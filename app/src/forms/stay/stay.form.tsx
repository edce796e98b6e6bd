import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import type { Stay } from '@/hooks/stays/usePropertyStays';
import { getServerTime } from '@/services/clock';
import { addPlainDays, toPlainDate } from '@/utils/dates';
import { formatNightCount } from '@/utils/property-stays';

import { staySchema, type StayValues } from './stay.schema';
import { useOverlapConfirmation, type OverlapSubmitHandler } from './useOverlapConfirmation';

interface StayFormProps {
  /** Absent for a new stay. */
  stay?: Stay;
  propertyName: string;
  onSubmit: OverlapSubmitHandler<StayValues>;
}

function getDefaultValues(stay: Stay | undefined): StayValues {
  const today = toPlainDate(getServerTime());
  return {
    guestName: stay?.guestName ?? '',
    room: stay?.room ?? '',
    roomName: stay?.roomName ?? '',
    checkIn: stay?.checkIn ?? today,
    checkOut: stay?.checkOut ?? addPlainDays(today, 1),
  };
}

export function StayForm({ stay, propertyName, onSubmit }: StayFormProps) {
  const { t } = useTranslation(['propertyStays', 'common']);
  const form = useForm({
    resolver: zodResolver(staySchema),
    defaultValues: getDefaultValues(stay),
  });
  const { control } = form;
  const occupancy = useWatch({ control, name: ['checkIn', 'checkOut', 'room'] });
  const [checkIn, checkOut] = occupancy;
  const { isConfirming, submitValues } = useOverlapConfirmation(occupancy, onSubmit);
  const submitLabel = stay ? t('common:actions.save') : t('form.create');

  return (
    <FormScreen
      form={form}
      title={t(stay ? 'detail.edit' : 'form.title')}
      subtitle={propertyName}
      submitLabel={isConfirming ? t('form.confirmOverlap') : submitLabel}
      onSubmit={submitValues}
    >
      <TextField
        control={control}
        name="guestName"
        label={t('form.guestName')}
        icon="person"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('room')}
      />
      <TextField
        control={control}
        name="room"
        label={t('form.room')}
        icon="king-bed"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('roomName')}
      />
      <TextField
        control={control}
        name="roomName"
        label={t('form.roomName')}
        placeholder={t('form.roomNamePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        isOptional
      />
      <FieldRow>
        <DateTimeField control={control} name="checkIn" mode="date" label={t('form.checkIn')} />
        <DateTimeField control={control} name="checkOut" mode="date" label={t('form.checkOut')} />
      </FieldRow>
      {checkOut >= checkIn && (
        <Banner
          tone="accent"
          icon="nights-stay"
          title={formatNightCount(checkIn, checkOut)}
          message={t('form.window')}
        />
      )}
    </FormScreen>
  );
}
