import { z } from 'zod';

import { i18n } from '@/i18n';

export const EMPTY_LOCALIZED_TEXT = { en: '', id: '' };

export function createLocalizedSchema(maxLength: number) {
  const translation = z.string().trim().max(maxLength);
  return z.object({ en: translation, id: translation });
}

/** A short text in at least one language. */
export const localizedNameSchema = createLocalizedSchema(120).refine(
  (text) => text.en !== '' || text.id !== '',
  { error: () => i18n.t('validation:required') },
);

/** A longer text that may be empty. */
export const localizedDescriptionSchema = createLocalizedSchema(2000);
