import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { usePhoneCall } from '@/components/ui/usePhoneCall';
import { EMERGENCY_SERVICE_ROWS, GENERAL_EMERGENCY_NUMBER } from '@/constants/emergency';
import { discSize } from '@/theme';

function ServiceTile({ number, label }: { number: string; label: string }) {
  const { t } = useTranslation('emergency');
  const callNumber = usePhoneCall();
  return (
    <PressableScale
      flex={1}
      aria-label={t('call', { name: `${number} ${label}` })}
      onPress={() => callNumber(number)}
    >
      <YStack
        flexGrow={1}
        minHeight="$listRow"
        padding="$sm"
        alignItems="center"
        justifyContent="center"
        borderRadius="$tile"
        backgroundColor="$surface"
      >
        <IconLabel icon="call" label={number} variant="section" color="$danger" />
        <Text variant="label" textAlign="center">
          {label}
        </Text>
      </YStack>
    </PressableScale>
  );
}

export function EmergencyNumbers() {
  const { t } = useTranslation('emergency');
  const callNumber = usePhoneCall();
  return (
    <YStack gap="$sm">
      <Card
        padding="$xl"
        flexDirection="row"
        alignItems="center"
        backgroundColor="$danger"
        onPress={() => callNumber(GENERAL_EMERGENCY_NUMBER)}
      >
        <YStack flex={1} gap="$xxs">
          <Text variant="display" color="$onStatus">
            {t('call', { name: GENERAL_EMERGENCY_NUMBER })}
          </Text>
          <Text variant="value" color="$onStatus">
            {t('generalNumber')}
          </Text>
        </YStack>
        <YStack
          width={discSize.xxl}
          height={discSize.xxl}
          alignItems="center"
          justifyContent="center"
          borderRadius="$pill"
          backgroundColor="$onStatus"
        >
          <Icon name="call" size="xxl" color="$danger" />
        </YStack>
      </Card>
      {EMERGENCY_SERVICE_ROWS.map((row) => (
        <XStack key={row[0].number} gap="$sm">
          {row.map(({ number, service }) => (
            <ServiceTile key={number} number={number} label={t(`services.${service}`)} />
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
