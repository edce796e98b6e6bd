import { SentRequestView } from '@/components/requests/SentRequestView';
import { UnsentOrderView } from '@/components/requests/UnsentOrderView';
import { useDeliveredId } from '@/hooks/useOutbox';
import type { ScreenProps } from '@/navigation/types';

/** Opened with a client id, it shows the outbox entry until the server has the request. */
export function RequestDetailScreen({ route: { params } }: ScreenProps<'RequestDetail'>) {
  const deliveredId = useDeliveredId('clientId' in params ? params.clientId : undefined);
  if ('requestId' in params) return <SentRequestView requestId={params.requestId} />;
  return deliveredId ? (
    <SentRequestView requestId={deliveredId} />
  ) : (
    <UnsentOrderView clientId={params.clientId} />
  );
}
