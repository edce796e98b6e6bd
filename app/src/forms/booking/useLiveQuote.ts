import { useTranslation } from 'react-i18next';

import { useBookingQuote } from '@/hooks/bookings/useBookingQuote';
import { ApiError, getErrorMessage } from '@/services/api/errors';
import { formatPrice } from '@/utils/money';

import { buildDetails, getStartAt, hasProduct, type BookingValues } from './booking.schema';

/** The server's reasons for refusing the plan, by the name of the request's field. */
export type QuoteRefusals = Record<string, string | undefined>;

interface LiveQuote {
  /** Null when an agent will quote, and undefined while it is unknown. */
  quoteIdr: number | null | undefined;
  summary: { title: string; caption: string };
  refusals: QuoteRefusals;
}

export function useLiveQuote(values: BookingValues): LiveQuote {
  const { t } = useTranslation('travel');
  const query = useBookingQuote(
    hasProduct(values)
      ? {
          startAt: values.date && values.time ? getStartAt(values) : null,
          partySize: values.partySize,
          // The flight number does not affect the price, so typing it asks for no new quote.
          details: buildDetails({ ...values, flightNumber: '' }),
        }
      : null,
  );
  const refusals = query.error instanceof ApiError ? query.error.fieldErrors : {};
  const isPaused = query.fetchStatus === 'paused';
  const isOutdated = query.isError || (isPaused && query.isPlaceholderData);
  const quoteIdr = isOutdated ? undefined : query.data?.quoteIdr;

  function explainMissingPrice(): string {
    if (!hasProduct(values)) return t('quote.incomplete');
    if (Object.keys(refusals).length > 0) return t('quote.refused');
    if (isPaused) return t('quote.unavailable');
    return query.error ? getErrorMessage(query.error) : t('quote.loading');
  }

  function getSummary(): LiveQuote['summary'] {
    if (quoteIdr === undefined) {
      return { title: t('quote.noneTitle'), caption: explainMissingPrice() };
    }
    if (quoteIdr === null) return { title: t('quote.manualTitle'), caption: t('quote.manual') };
    return { title: formatPrice(quoteIdr), caption: t('quote.priced') };
  }

  return { quoteIdr, summary: getSummary(), refusals };
}
