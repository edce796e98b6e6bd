import { z } from 'zod';

import { getLanguage, i18n } from '@/i18n';

const NUMBER_FORMATS = { en: new Intl.NumberFormat('en-US'), id: new Intl.NumberFormat('id-ID') };
const CURRENCY_MARKS = /^(rp\.?|idr)|idr$/gi;
const ZERO_FRACTION = /[.,]-$|(?<=[.,]\d{3})[.,]00$/;
const WHOLE_AMOUNT = /^(\d{1,15}|[1-9]\d{0,2}([., ])\d{3}(\2\d{3}){0,3})$/;

/** "90,000" in English, "90.000" in Indonesian. */
export function formatNumber(value: number): string {
  return NUMBER_FORMATS[getLanguage()].format(value);
}

/** "90,000 IDR" in English, "Rp 90.000" in Indonesian, with a no-break space. */
export function formatRupiah(amountIdr: number): string {
  const amount = formatNumber(amountIdr);
  return getLanguage() === 'id' ? `Rp\u00a0${amount}` : `${amount}\u00a0IDR`;
}

/** Like `formatRupiah`, with "Free" for 0. */
export function formatPrice(priceIdr: number): string {
  return priceIdr === 0 ? i18n.t('free') : formatRupiah(priceIdr);
}

/** Reads "45.000", "45,000" or "Rp 45.000,-" as 45000. Returns null for ambiguous text ("45.5"). */
export function parseRupiah(text: string): number | null {
  const amount = text.trim().replace(CURRENCY_MARKS, '').trim().replace(ZERO_FRACTION, '');
  return WHOLE_AMOUNT.test(amount) ? Number(amount.replace(/\D/g, '')) : null;
}

/** A form field whose input is typed text and whose output is whole rupiah. */
export const rupiahSchema = z
  .string()
  .trim()
  .min(1)
  .transform(parseRupiah)
  .pipe(z.number({ error: () => i18n.t('validation:rupiah') }));
