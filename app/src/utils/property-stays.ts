import { i18n } from '@/i18n';
import type { Schema } from '@/services/api/types';

import { countDays } from './dates';

type Stay = Schema<'StayReply'>;

export const STANDARD_CHECKOUT_TIME = '12:00';

/** The name is empty once the guest has deleted their account. */
export function getGuestName(stay: Stay): string {
  return stay.guestName || i18n.t('propertyStays:deletedGuest');
}

export function formatNightCount(checkIn: string, checkOut: string): string {
  return i18n.t('propertyStays:nights', { count: countDays(checkIn, checkOut) });
}

/** A stay that ran out today can still be extended, unlike one that a manager ended. */
export function isStayEditable(stay: Stay, now: number): boolean {
  const wasEndedEarly =
    stay.endedAt !== null && Date.parse(stay.endedAt) < Date.parse(stay.scheduledEndAt);
  return !wasEndedEarly && countDays(now, stay.checkOut) >= 0;
}
