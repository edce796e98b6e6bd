import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PhotoPreview } from '@/components/ui/PhotoPreview';
import { Text } from '@/components/ui/Text';
import { thumbnailSize } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { formatRupiah } from '@/utils/money';
import { calculateTotal, type RequestContent } from '@/utils/service-requests';

import { RequestLines } from './RequestLines';

function OrderRemark({ icon, text }: { icon: IconName; text: string }) {
  return (
    <XStack gap="$md">
      <YStack width={thumbnailSize.sm} alignItems="center">
        <Icon name={icon} size="md" color="$textSecondary" />
      </YStack>
      <Text variant="label" color="$textSecondary" flex={1}>
        {text}
      </Text>
    </XStack>
  );
}

interface OrderCardProps {
  order: RequestContent & { preferredAt: string | null };
  photo: { url: string; thumbnailUrl?: string } | null;
  /** False for a request that will never be charged. */
  isChargeable: boolean;
}

export function OrderCard({ order, photo, isChargeable }: OrderCardProps) {
  const { t } = useTranslation('requests');
  const totalIdr = calculateTotal(order.items);
  return (
    <Card>
      <RequestLines category={order.category} items={order.items} />
      {order.note !== '' && <OrderRemark icon="sticky-note-2" text={order.note} />}
      {order.preferredAt !== null && (
        <OrderRemark
          icon="schedule"
          text={t('preferredTime', { time: formatDateTime(order.preferredAt) })}
        />
      )}
      {photo && <PhotoPreview url={photo.url} thumbnailUrl={photo.thumbnailUrl} />}
      {totalIdr > 0 && (
        <>
          <Divider />
          <YStack gap="$xs">
            <DetailRow isTotal label={t('total')} value={formatRupiah(totalIdr)} />
            {isChargeable && (
              <Text variant="caption" color="$textSecondary">
                {t('chargeNote')}
              </Text>
            )}
          </YStack>
        </>
      )}
    </Card>
  );
}
