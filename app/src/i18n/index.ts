import { z } from 'zod';

import { translateIssue } from './zod-messages';

z.config({ customError: translateIssue });

export { getLanguage, i18n, LANGUAGES, localizeText, resolveLanguage } from './instance';
export type { Language } from './instance';
