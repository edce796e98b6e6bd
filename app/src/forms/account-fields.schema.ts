import { z } from 'zod';

import { i18n } from '@/i18n';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 100;
const MIN_PHONE_DIGIT_COUNT = 7;

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const codeSchema = z.string().length(6, { error: () => i18n.t('auth:fields.codeError') });

/** The server knows each country's formats. This only catches text that is no number at all. */
export const phoneSchema = z
  .string()
  .trim()
  .refine((text) => text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT, {
    error: () => i18n.t('auth:fields.phoneError'),
  });
