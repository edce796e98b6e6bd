import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { useUnsentOrder } from '@/hooks/requests/useUnsentOrders';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getEntryPhotoUri } from '@/services/outbox/entries';
import { formatDateTime } from '@/utils/dates';

import { OrderCard } from './OrderCard';
import { describeUnsentOrder } from './request-progress';
import { RequestProgressCard } from './RequestProgressCard';
import { UnsentOrderActions } from './UnsentOrderActions';

export function UnsentOrderView({ clientId }: { clientId: string }) {
  const { t } = useTranslation(['requests', 'common']);
  const navigation = useAppNavigation();
  const order = useUnsentOrder(clientId);

  if (!order) {
    return (
      <Screen header={<StackHeader title={t('detailTitle')} />}>
        <EmptyState
          icon="delete-outline"
          title={t('unsent.removed')}
          message={t('unsent.removedMessage')}
          action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const photoUri = getEntryPhotoUri(order);
  return (
    <Screen
      header={
        <StackHeader
          title={t(`categories.${order.payload.category}`)}
          subtitle={formatDateTime(order.createdAt)}
        />
      }
      footer={<UnsentOrderActions order={order} />}
      offlineMessage={order.status === 'pending' ? t('unsent.waiting') : undefined}
    >
      <ScrollBody>
        <RequestProgressCard content={order.payload} progress={describeUnsentOrder(order, t)} />
        <OrderCard
          order={order.payload}
          photo={photoUri ? { url: photoUri } : null}
          isChargeable={order.status === 'pending'}
        />
      </ScrollBody>
    </Screen>
  );
}
