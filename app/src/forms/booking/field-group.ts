import type { UseFormReturn } from 'react-hook-form';

import type { BookingLocation, BookingPlan } from '@/services/queries/bookings';

import type { BookingValues } from './booking.schema';
import type { QuoteRefusals } from './useLiveQuote';

export interface BookingFieldGroupProps {
  form: UseFormReturn<BookingValues, unknown, BookingPlan>;
  values: BookingValues;
  refusals: QuoteRefusals;
  /** The guest's accommodation, which the location picker offers first. */
  property: BookingLocation | undefined;
}
