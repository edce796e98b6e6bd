import { z } from 'zod';

import {
  GUIDE_LANGUAGES,
  MAX_BOOKING_NOTE_LENGTH,
  TRAVEL_TYPES,
  VEHICLE_CLASSES,
} from '@/constants/bookings';
import { i18n } from '@/i18n';
import type { BookingLocation, BookingPlan, TravelDetails } from '@/services/queries/bookings';
import { hasAirport } from '@/utils/bookings';
import { toInstant } from '@/utils/dates';

/** The `tariffId` of a product that has no tariff, which the note describes. */
export const CUSTOM_PRODUCT = 'custom';

// One set of fields serves every type. `buildDetails` takes those that the type uses.
const fieldsSchema = z.object({
  type: z.enum(TRAVEL_TYPES),
  date: z.string().min(1),
  time: z.string().min(1),
  partySize: z.number(),
  note: z.string().trim().max(MAX_BOOKING_NOTE_LENGTH),
  pickup: z.custom<BookingLocation>(),
  dropOff: z.custom<BookingLocation>(),
  vehicleClass: z.enum(VEHICLE_CLASSES),
  luggageCount: z.number(),
  flightNumber: z.string().trim().max(12),
  tariffId: z.string(),
  dayCount: z.number(),
  language: z.enum(GUIDE_LANGUAGES),
});

export type BookingValues = z.input<typeof fieldsSchema>;

export function buildDetails(values: BookingValues): TravelDetails {
  const { type, pickup, dropOff, vehicleClass, luggageCount, dayCount, language } = values;
  const tariffId = values.tariffId === CUSTOM_PRODUCT ? null : values.tariffId;
  switch (type) {
    case 'transfer': {
      const flightNumber = hasAirport(pickup, dropOff) ? values.flightNumber : '';
      return { type, pickup, dropOff, vehicleClass, luggageCount, flightNumber };
    }
    case 'vehicle':
      return { type, tariffId, pickup, dayCount };
    case 'guide':
      return { type, tariffId, pickup, dayCount, language };
    default:
      return { type, tariffId };
  }
}

export function hasProduct({ type, tariffId }: BookingValues): boolean {
  return type === 'transfer' || tariffId !== '';
}

export function getStartAt({ date, time }: Pick<BookingValues, 'date' | 'time'>): string {
  return toInstant(date, time).toISOString();
}

export const bookingSchema = fieldsSchema
  .refine(hasProduct, { path: ['tariffId'], error: () => i18n.t('validation:required') })
  .refine(({ tariffId, note }) => tariffId !== CUSTOM_PRODUCT || note !== '', {
    path: ['note'],
    error: () => i18n.t('validation:required'),
  })
  .transform((values): BookingPlan => ({
    startAt: getStartAt(values),
    partySize: values.partySize,
    note: values.note,
    details: buildDetails(values),
  }));
