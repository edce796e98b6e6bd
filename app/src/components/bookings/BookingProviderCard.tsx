import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/emergency/CallButton';
import { Avatar } from '@/components/ui/Avatar';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Schema } from '@/services/api/types';
import { formatPhoneNumber } from '@/utils/phone-numbers';

export function BookingProviderCard({ provider }: { provider: Schema<'BookingProviderReply'> }) {
  const { t } = useTranslation('bookings');
  const { name, contactName, contactPhone, plate } = provider;
  const phoneText = formatPhoneNumber(contactPhone);
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={contactName} size="xl" />}
        title={contactName}
        subtitle={name === contactName ? phoneText : `${name}\n${phoneText}`}
        action={<CallButton name={contactName} phoneNumber={contactPhone} />}
      >
        {provider.isVetted && (
          <IconLabel
            icon="verified"
            color="$success"
            label={t(provider.isCertified ? 'provider.certified' : 'provider.vetted')}
          />
        )}
      </ListRow>
      {plate !== '' && (
        <XStack paddingVertical="$md" gap="$md" alignItems="center" justifyContent="space-between">
          <Text variant="bodySmall" color="$textSecondary">
            {t('provider.plate')}
          </Text>
          <Text variant="title">{plate}</Text>
        </XStack>
      )}
    </ListGroup>
  );
}
