import { i18n, localizeText } from '@/i18n';
import type {
  RequestLine,
  RequestStatus,
  ServiceRequest,
} from '@/services/queries/service-requests';

const OPEN_STATUSES: readonly RequestStatus[] = ['new', 'accepted', 'in_progress'];

/** What a stored request and an unsent order have in common. */
export type RequestContent = Pick<ServiceRequest, 'category' | 'items' | 'note'>;

export function isOpenRequest({ status }: Pick<ServiceRequest, 'status'>): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Uses the clock, because the reply's own flag is only as recent as the reply. */
export function isPastPromisedAt(request: ServiceRequest, now: number): boolean {
  return (
    isOpenRequest(request) && request.promisedAt !== null && Date.parse(request.promisedAt) < now
  );
}

export function isRateable(
  { rateableUntil }: Pick<ServiceRequest, 'rateableUntil'>,
  now: number,
): boolean {
  return rateableUntil !== null && Date.parse(rateableUntil) > now;
}

export function calculateTotal(lines: readonly Pick<RequestLine, 'qty' | 'priceIdr'>[]): number {
  return lines.reduce((totalIdr, { qty, priceIdr }) => totalIdr + qty * priceIdr, 0);
}

/** "2 × Nasi Goreng". */
export function formatRequestLine({ qty, name }: RequestLine): string {
  return `${qty}\u00a0×\u00a0${localizeText(name)}`;
}

/** The lines, or else the note, or else the category's name. */
export function formatRequestSummary({ category, items, note }: RequestContent): string {
  return (
    items.map(formatRequestLine).join(', ') || note || i18n.t(`requests:categories.${category}`)
  );
}
