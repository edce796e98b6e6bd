import { addHours } from 'date-fns/addHours';

import type { BookingStage } from '@/constants/bookings';
import { i18n, localizeText } from '@/i18n';
import type { Schema } from '@/services/api/types';
import type { Booking, BookingLocation, BookingSummary } from '@/services/queries/bookings';

import { formatDate, formatTime, type DateInput } from './dates';
import { formatPrice, formatRupiah } from './money';

const HOURS_PER_DAY = 24;

/** A cached invoice still expires on time while the phone is offline. */
export function getPaymentStatus(booking: BookingSummary, now: number): Schema<'PaymentStatus'> {
  const isPastDue = booking.paymentDueAt !== null && Date.parse(booking.paymentDueAt) <= now;
  return isPastDue ? 'expired' : booking.paymentStatus;
}

export function getBookingStage(booking: BookingSummary, now: number): BookingStage {
  if (booking.status === 'requested') return 'awaitingQuote';
  if (booking.status !== 'quoted') return booking.status;
  if (booking.isPaymentReported) return 'checkingPayment';
  switch (getPaymentStatus(booking, now)) {
    case 'pending':
      return 'awaitingPayment';
    case 'failed':
      return 'paymentFailed';
    case 'expired':
      return 'paymentExpired';
    default:
      return 'awaitingConfirmation';
  }
}

export function isPayableStage(stage: BookingStage): boolean {
  return stage === 'awaitingPayment' || stage === 'paymentFailed' || stage === 'paymentExpired';
}

export function isOpenBooking({ status }: BookingSummary): boolean {
  return status !== 'done' && status !== 'cancelled';
}

/** Open bookings by start time, then closed ones in their given order. */
export function sortOwnBookings<Item extends BookingSummary>(bookings: Item[]): Item[] {
  const openBookings = bookings
    .filter(isOpenBooking)
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
  return [...openBookings, ...bookings.filter((booking) => !isOpenBooking(booking))];
}

export function hasAirport(...locations: (BookingLocation | null)[]): boolean {
  return locations.some((location) => location?.kind === 'airport');
}

export function formatBookingTitle({ type, details, productName }: BookingSummary): string {
  if (productName) return localizeText(productName);
  const isRide = details?.type === 'transfer' && !hasAirport(details.pickup, details.dropOff);
  return i18n.t(isRide ? 'travel:privateRide' : `travel:types.${type}`);
}

export function formatGuestName({ guestName }: BookingSummary): string {
  return guestName || i18n.t('bookingQueue:deletedGuest');
}

export function isPricedPerDay(type: Schema<'BookingType'>): boolean {
  return type === 'vehicle' || type === 'guide';
}

/** "70,000 IDR a day", "Free" or "Quote on request". */
export function formatTariffPrice({ type, priceIdr }: Schema<'TariffReply'>): string {
  if (priceIdr === null) return i18n.t('travel:quoteOnRequest');
  if (priceIdr === 0) return formatPrice(priceIdr);
  const price = formatRupiah(priceIdr);
  return i18n.t(isPricedPerDay(type) ? 'travel:perDay' : 'travel:perPerson', { price });
}

/** Counts hours, because calendar days would follow the phone's daylight saving. */
export function getReturnTime(startAt: DateInput, dayCount: number): Date {
  return addHours(startAt, dayCount * HOURS_PER_DAY);
}

export function findLastEvent({ events }: Booking, kind: Schema<'BookingEventKind'>) {
  return events.filter((event) => event.kind === kind).pop();
}

/** "13 Jan, 19:00". */
export function formatHistoryTime(instant: DateInput): string {
  return `${formatDate(instant, 'd MMM')}, ${formatTime(instant)}`;
}
