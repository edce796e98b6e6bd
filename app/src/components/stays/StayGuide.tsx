import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/emergency/CallButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useDevice } from '@/hooks/useDevice';
import { localizeText } from '@/i18n';
import type { GuestStay } from '@/services/queries/stays';
import { formatDateTime } from '@/utils/dates';
import { formatPhoneNumber } from '@/utils/phone-numbers';

export function StayGuide({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation(['stay', 'common']);
  const { links } = useDevice();
  const { guide, property } = stay;
  const houseNotes = localizeText(guide.houseNotes);

  async function copyText(text: string) {
    await links.copyText(text);
    showToast({ message: t('common:copied') });
  }

  return (
    <>
      <ListGroup>
        {guide.wifiName !== '' && (
          <ListRow
            icon="wifi"
            title={`${t('guide.wifi')}: ${guide.wifiName}`}
            subtitle={guide.wifiPassword && t('guide.password', { password: guide.wifiPassword })}
            action={
              guide.wifiPassword !== '' && (
                <IconButton
                  icon="content-copy"
                  variant="tonal"
                  label={t('guide.copyPassword')}
                  onPress={() => void copyText(guide.wifiPassword)}
                />
              )
            }
          />
        )}
        {property.phone !== null && (
          <ListRow
            icon="room-service"
            title={t('guide.frontDesk')}
            subtitle={formatPhoneNumber(property.phone)}
            action={<CallButton name={property.name} phoneNumber={property.phone} />}
          />
        )}
        <ListRow
          icon="luggage"
          title={t('guide.checkout')}
          subtitle={formatDateTime(stay.scheduledEndAt)}
        />
      </ListGroup>
      <Card padding="$xl" backgroundColor="$activeRequestSurface">
        <IconLabel
          icon="local-taxi"
          variant="label"
          color="$activeRequestTextSecondary"
          label={t('guide.driver')}
        />
        <YStack gap="$xs">
          <Text variant="heading">{t('guide.driverRequest')}</Text>
          <Text variant="display">{property.name}</Text>
          <Text variant="section">{property.address || property.area}</Text>
        </YStack>
        <Button
          label={t('guide.copyAddress')}
          icon="content-copy"
          variant="surface"
          size="medium"
          onPress={() => void copyText(`${property.name}, ${property.address || property.area}`)}
        />
      </Card>
      {houseNotes !== '' && (
        <Card gap="$sm">
          <Text role="heading" variant="heading">
            {t('guide.houseNotes')}
          </Text>
          <Text selectable>{houseNotes}</Text>
        </Card>
      )}
    </>
  );
}
