import { usePhoneCall } from '@/components/ui/usePhoneCall';
import type { GuestStay } from '@/services/queries/stays';

/** Returns undefined when the property has no phone number. */
export function useCallFrontDesk({ property: { phone } }: GuestStay): (() => void) | undefined {
  const callNumber = usePhoneCall();
  return phone === null ? undefined : () => callNumber(phone);
}
