import { useState } from 'react';

import { useUserId } from '@/hooks/account/useProfile';
import { useDeliveredId } from '@/hooks/useOutbox';
import type { Schema } from '@/services/api/types';
import type { Coordinates } from '@/services/device/types';
import { sendMessageCommand } from '@/services/outbox/commands/send-message';
import { enqueueCommand } from '@/services/outbox/outbox';

import { usePhonePosition } from './usePhonePosition';

interface SentLocation {
  clientId: string;
  source: Schema<'LocationSource'>;
}

/**
 * Reads the phone's position and, for a signed-in user, sends it to the urgent chat. Without a
 * position it sends `propertyPosition`, marked as the property's.
 */
export function useLocationSharing(propertyPosition: Coordinates | undefined) {
  const threadId = useUserId();
  const phonePosition = usePhonePosition();
  const [sentLocation, setSentLocation] = useState<SentLocation | null>(null);
  const isDelivered = useDeliveredId(sentLocation?.clientId) !== null;

  async function shareLocation(): Promise<void> {
    setSentLocation(null);
    const { position } = await phonePosition.mutateAsync();
    const coordinates = position ?? propertyPosition;
    if (threadId === null || coordinates === undefined) return;

    const source = position ? 'phone' : 'property';
    const location = { lat: coordinates.lat, lng: coordinates.lng, source } as const;
    const payload = { threadId, body: '', translations: null, location };
    const clientId = enqueueCommand(sendMessageCommand, payload, { isUrgent: true });
    setSentLocation({ clientId, source });
  }

  return {
    shareLocation,
    isLocating: phonePosition.isPending,
    position: phonePosition.data?.position ?? null,
    failure: phonePosition.data?.failure ?? null,
    deliveredSource: isDelivered ? sentLocation?.source : undefined,
  };
}
