import { useMutation } from '@tanstack/react-query';

import { useDevice } from '@/hooks/useDevice';
import type { Coordinates } from '@/services/device/types';

type PositionResult =
  { position: Coordinates; failure: null } | { position: null; failure: 'denied' | 'noSignal' };

/** Asks for permission and reads the position only when the user asks for it. */
export function usePhonePosition() {
  const { location } = useDevice();
  return useMutation({
    async mutationFn(): Promise<PositionResult> {
      if ((await location.requestPermission()) !== 'granted') {
        return { position: null, failure: 'denied' };
      }
      const position = await location.getPosition();
      return position ? { position, failure: null } : { position: null, failure: 'noSignal' };
    },
  });
}
