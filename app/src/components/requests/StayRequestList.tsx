import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useStayRequests } from '@/hooks/requests/useServiceRequest';
import {
  useOrphanedOrders,
  useUnsentOrders,
  type UnsentOrder,
} from '@/hooks/requests/useUnsentOrders';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { RequestStatus, ServiceRequest } from '@/services/queries/service-requests';
import type { GuestStay } from '@/services/queries/stays';

import { QuickRequests } from './QuickRequests';
import { RequestListCard, UnsentOrderListCard } from './RequestListCard';

const STATUS_ORDER: RequestStatus[] = [
  'in_progress',
  'accepted',
  'new',
  'completed',
  'rejected',
  'cancelled',
];

type Row =
  | { type: 'header'; key: string; title: string }
  | { type: 'order'; key: string; order: UnsentOrder }
  | { type: 'request'; key: string; request: ServiceRequest };

function buildSection(title: string, rows: Row[]): Row[] {
  return rows.length > 0 ? [{ type: 'header', key: title, title }, ...rows] : [];
}

function renderRow({ item: row }: { item: Row }) {
  if (row.type === 'header') return <SectionHeader title={row.title} />;
  return row.type === 'order' ? (
    <UnsentOrderListCard order={row.order} />
  ) : (
    <RequestListCard request={row.request} />
  );
}

function NoRequestsState({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation('requests');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      artwork="scene-rice-terrace"
      icon="room-service"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    >
      <QuickRequests
        stay={stay}
        heading={
          <Text variant="label" color="$textSecondary" textAlign="center">
            {t('oneTouch.alternative')}
          </Text>
        }
      />
    </EmptyState>
  );
}

export function StayRequestList({ stay }: { stay: GuestStay }) {
  const { t } = useTranslation('requests');
  const query = useStayRequests(stay.id);
  const requests = query.data ?? [];
  const unsentOrders = [...useOrphanedOrders(), ...useUnsentOrders(stay.id, requests)];

  const rows = [
    ...buildSection(
      t('unsent.section'),
      unsentOrders.map((order) => ({ type: 'order', key: order.clientId, order })),
    ),
    ...STATUS_ORDER.flatMap((status) =>
      buildSection(
        t(`statuses.${status}`),
        requests
          .filter((request) => request.status === status)
          .map((request) => ({ type: 'request', key: request.id, request })),
      ),
    ),
  ];

  if (rows.length > 0) {
    return (
      <ListBody
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <QueryState query={query} skeleton={<ListSkeleton thumbnail="md" />}>
      {() => (
        <ScrollBody onRefresh={query.refetch}>
          <NoRequestsState stay={stay} />
        </ScrollBody>
      )}
    </QueryState>
  );
}
