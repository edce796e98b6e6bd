import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { JoinFlow } from '@/hooks/stays/useJoinFlow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Schema } from '@/services/api/types';
import { formatArea } from '@/utils/areas';
import { formatDateRange } from '@/utils/dates';

interface StayConfirmationProps {
  preview: Schema<'StayPreviewReply'>;
  flow: JoinFlow;
}

export function StayConfirmation({ preview, flow }: StayConfirmationProps) {
  const { t } = useTranslation(['stay', 'common']);
  const navigation = useAppNavigation();
  const { property } = preview;

  function joinStay() {
    const openHome = () => navigation.popTo('Tabs', { screen: 'Home' });
    // On the Home tab a join unmounts this view, and `onSuccess` is then not called.
    flow.join
      .mutateAsync(flow.code, { onSuccess: openHome })
      .then(() => showToast({ message: t('join.welcome', { property: property.name }) }))
      // `ErrorBanner` shows the failure.
      .catch(() => undefined);
  }

  return (
    <>
      <Text role="heading" variant="display">
        {t('join.confirmTitle')}
      </Text>
      <YStack flexGrow={1}>
        <ListGroup>
          <ListRow
            icon="holiday-village"
            title={property.name}
            subtitle={formatArea(property.area)}
          />
          <ListRow
            icon="king-bed"
            title={t('common:room', { room: preview.room })}
            subtitle={preview.roomName}
          />
          <ListRow
            icon="event"
            title={formatDateRange(preview.checkIn, preview.checkOut)}
            subtitle={t(`statuses.${preview.status}`)}
          />
        </ListGroup>
      </YStack>
      <ErrorBanner error={flow.join.error} />
      <YStack gap="$xs">
        <Button label={t('join.confirm')} isLoading={flow.join.isPending} onPress={joinStay} />
        <Button label={t('join.reject')} variant="text" onPress={() => flow.changeCode('')} />
      </YStack>
    </>
  );
}
