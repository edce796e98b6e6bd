import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { PickerButton } from '@/components/form/PickerButton';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useRecipients } from '@/hooks/queue/useManualOrders';
import type { Recipient } from '@/services/outbox/commands/create-manual-request';
import { searchRecipients } from '@/utils/recipients';

import type { ManualRequestOutput, ManualRequestValues } from './manual-request.schema';

interface RecipientFieldProps {
  control: Control<ManualRequestValues, unknown, ManualRequestOutput>;
  propertyId: string;
}

export function RecipientField({ control, propertyId }: RecipientFieldProps) {
  const { t } = useTranslation(['manualRequest', 'common']);
  const { field, fieldState } = useController({ control, name: 'recipient' });
  const { data: recipients = [], error } = useRecipients(propertyId);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const matches = searchRecipients(recipients, searchText);

  const formatRoom = ({ room }: Recipient) => t('common:room', { room });
  const formatGuest = ({ stayId, guestName }: Recipient) => (stayId ? guestName : t('emptyRoom'));

  function selectRecipient(recipient: Recipient) {
    field.onChange(recipient);
    setIsOpen(false);
  }

  return (
    <Field label={t('room')} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={t('room')}
        valueText={
          field.value ? `${formatRoom(field.value)} · ${formatGuest(field.value)}` : undefined
        }
        placeholder={t('roomPlaceholder')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('room')}
        subtitle={t('roomHint')}
      >
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('roomSearch')}
        />
        <ErrorBanner error={error} />
        {matches.length > 0 && (
          <ListGroup>
            {matches.map((recipient) => (
              <ListRow
                key={recipient.stayId ?? 'emptyRoom'}
                icon={recipient.stayId ? 'king-bed' : 'meeting-room'}
                title={formatRoom(recipient)}
                subtitle={formatGuest(recipient)}
                onPress={() => selectRecipient(recipient)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </Field>
  );
}
