import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import type { StaySheetProps } from '@/components/property-stays/types';

import { useOverlapConfirmation, type OverlapSubmitHandler } from '../stay/useOverlapConfirmation';
import { createRoomMoveSchema, type RoomMoveValues } from './room-move.schema';

interface RoomMoveFormProps extends StaySheetProps {
  onSubmit: OverlapSubmitHandler<RoomMoveValues>;
}

export function RoomMoveForm({ stay, onSubmit, ...sheetProps }: RoomMoveFormProps) {
  const { t } = useTranslation('propertyStays');
  const form = useForm({
    resolver: zodResolver(createRoomMoveSchema(stay.room)),
    defaultValues: { room: '', roomName: '' },
  });
  const room = useWatch({ control: form.control, name: 'room' });
  const { isConfirming, submitValues } = useOverlapConfirmation([room], onSubmit);

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={t('move.title')}
      subtitle={t('move.hint')}
      submitLabel={t(isConfirming ? 'form.confirmOverlap' : 'move.submit')}
      onSubmit={submitValues}
    >
      <TextField
        control={form.control}
        name="room"
        label={t('move.newRoom')}
        icon="king-bed"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('roomName')}
      />
      <TextField
        control={form.control}
        name="roomName"
        label={t('form.roomName')}
        autoCapitalize="words"
        returnKeyType="done"
        isOptional
      />
    </FormSheet>
  );
}
