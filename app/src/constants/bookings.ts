import type { IconName } from '@/components/ui/Icon';
import type { Schema } from '@/services/api/types';
import type { BookingLocation, BookingType, TravelType } from '@/services/queries/bookings';
import type { Tone } from '@/theme';

import type { ArtworkName } from './artwork';

/** A booking's status and payment state, as one step that a person can act on. */
export type BookingStage =
  | 'awaitingQuote'
  | 'awaitingPayment'
  | 'paymentFailed'
  | 'paymentExpired'
  | 'checkingPayment'
  | 'awaitingConfirmation'
  | 'confirmed'
  | 'done'
  | 'cancelled';

const TARIFF_TYPES = ['vehicle', 'ticket', 'guide', 'admin'] as const;
export const TRAVEL_TYPES = ['transfer', ...TARIFF_TYPES] as const;
export const GUIDE_LANGUAGES = ['en', 'id', 'zh', 'ja', 'ko', 'fr', 'de', 'ru'] as const;
export const VEHICLE_CLASSES = ['car', 'van'] as const;
export const VEHICLE_CAPACITIES = { car: 4, van: 12 };
export const MAX_PARTY_SIZE = 40;
export const MAX_BOOKING_NOTE_LENGTH = 500;

export const AIRPORT_COORDINATES = { lat: -8.7482, lng: 115.1672 };

export const BOOKING_TYPE_ICONS: Record<BookingType, IconName> = {
  transfer: 'local-taxi',
  vehicle: 'car-rental',
  ticket: 'confirmation-number',
  guide: 'hiking',
  admin: 'badge',
  medical: 'medical-services',
};

export const TRAVEL_TYPE_ARTWORK: Record<TravelType, ArtworkName> = {
  transfer: 'scene-rice-terrace',
  vehicle: 'scene-cliff-beach',
  ticket: 'scene-sea-temple',
  guide: 'scene-volcano',
  admin: 'scene-split-gate',
};

export const LOCATION_ICONS: Record<BookingLocation['kind'], IconName> = {
  property: 'home',
  airport: 'flight-takeoff',
  place: 'place',
  pin: 'push-pin',
};

export const PROVIDER_KINDS_BY_BOOKING_TYPE: Record<BookingType, Schema<'ProviderKind'>> = {
  transfer: 'transport',
  vehicle: 'transport',
  ticket: 'tickets',
  guide: 'guide',
  admin: 'admin',
  medical: 'medical',
};

export const STAGE_APPEARANCES: Record<BookingStage, { tone: Tone; icon: IconName }> = {
  awaitingQuote: { tone: 'info', icon: 'request-quote' },
  awaitingPayment: { tone: 'warning', icon: 'payments' },
  paymentFailed: { tone: 'danger', icon: 'error' },
  paymentExpired: { tone: 'danger', icon: 'timer-off' },
  checkingPayment: { tone: 'info', icon: 'hourglass-top' },
  awaitingConfirmation: { tone: 'accent', icon: 'schedule' },
  confirmed: { tone: 'success', icon: 'event-available' },
  done: { tone: 'success', icon: 'check-circle' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};
