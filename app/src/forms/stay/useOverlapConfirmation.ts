import { useState } from 'react';

import { hasErrorCode } from '@/services/api/errors';

export type OverlapSubmitHandler<Values> = (
  values: Values & { confirmOverlap: boolean },
) => Promise<unknown>;

/**
 * After the server refuses an overlap, submitting again confirms it. `occupancy` is the form's room
 * and dates: a change to them withdraws the confirmation.
 */
export function useOverlapConfirmation<Values>(
  occupancy: readonly string[],
  onSubmit: OverlapSubmitHandler<Values>,
) {
  const occupancyKey = JSON.stringify(occupancy);
  const [refusedKey, setRefusedKey] = useState<string | null>(null);
  const isConfirming = refusedKey === occupancyKey;

  async function submitValues(values: Values) {
    try {
      await onSubmit({ ...values, confirmOverlap: isConfirming });
    } catch (error) {
      if (hasErrorCode(error, 'room_overlap')) setRefusedKey(occupancyKey);
      throw error;
    }
  }

  return { isConfirming, submitValues };
}
