import { secondsInMinute } from 'date-fns/constants';

import { i18n } from '@/i18n';

import { formatDuration } from './durations';
import { formatNumber } from './money';

/** A figure against that of the previous period. */
export interface Change {
  direction: 'up' | 'down' | 'none';
  text: string;
}

export interface ComparedCount {
  count: number;
  previousCount: number;
}

function describeDifference(difference: number, formatAmount: (amount: number) => string): Change {
  if (difference === 0) return { direction: 'none', text: i18n.t('analytics:change.none') };
  return { direction: difference > 0 ? 'up' : 'down', text: formatAmount(Math.abs(difference)) };
}

/** "12%", or null when the previous count is 0 and a percentage has no meaning. */
export function compareVolume({ count, previousCount }: ComparedCount): Change | null {
  if (previousCount === 0) return null;
  const percent = Math.round(((count - previousCount) / previousCount) * 100);
  return describeDifference(percent, (amount) => `${formatNumber(amount)}%`);
}

/** "4 fewer" or "2 more". */
export function compareCount(count: number, previousCount: number): Change {
  const key = count > previousCount ? 'more' : 'fewer';
  return describeDifference(count - previousCount, (amount) =>
    i18n.t(`analytics:change.${key}`, { amount: formatNumber(amount) }),
  );
}

/** "2 min faster" or "40 s slower". */
export function compareResponseTime(
  seconds: number | null,
  previous: number | null,
): Change | null {
  if (seconds === null || previous === null) return null;
  const key = seconds > previous ? 'slower' : 'faster';
  return describeDifference(Math.round(seconds - previous), (amount) =>
    i18n.t(`analytics:change.${key}`, { amount: formatResponseTime(amount) }),
  );
}

/** "3 pts", for rates from 0 to 1. */
export function compareRate(rate: number | null, previous: number | null): Change | null {
  if (rate === null || previous === null) return null;
  return describeDifference(Math.round(rate * 100) - Math.round(previous * 100), (amount) =>
    i18n.t('analytics:change.points', { amount }),
  );
}

/** "0.2". */
export function compareRating(rating: number | null, previous: number | null): Change | null {
  if (rating === null || previous === null) return null;
  const tenths = Math.round(rating * 10) - Math.round(previous * 10);
  return describeDifference(tenths / 10, formatRating);
}

/** "45 s" or "6 min". */
export function formatResponseTime(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return wholeSeconds < secondsInMinute
    ? i18n.t('analytics:seconds', { seconds: wholeSeconds })
    : formatDuration(seconds / secondsInMinute);
}

/** "4.6" in English, "4,6" in Indonesian. */
export function formatRating(rating: number): string {
  return rating.toLocaleString(i18n.language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}

/** The text equivalent of one bar, for screen readers. */
export function describeComparedCount(
  label: string,
  { count, previousCount }: ComparedCount,
): string {
  return i18n.t('analytics:comparedCount', {
    label,
    value: formatNumber(count),
    previous: formatNumber(previousCount),
  });
}
