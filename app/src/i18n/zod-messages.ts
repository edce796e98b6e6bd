import type { z } from 'zod';

import { getLanguage, i18n } from './instance';

const t = i18n.getFixedT(null, 'validation');

function formatLimit(limit: number | bigint): { limit: string } {
  return { limit: limit.toLocaleString(getLanguage()) };
}

/** The default message of a zod issue, in the language that is current when the form validates. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') {
        return issue.input === '' ? t('required') : t('minLength', formatLimit(issue.minimum));
      }
      return t(issue.origin === 'array' ? 'minItems' : 'minValue', formatLimit(issue.minimum));
    case 'too_big':
      if (issue.origin === 'string') return t('maxLength', formatLimit(issue.maximum));
      return t(issue.origin === 'array' ? 'maxItems' : 'maxValue', formatLimit(issue.maximum));
    case 'invalid_format':
      if (issue.input === '') return t('required');
      if (issue.format === 'email') return t('email');
      return t(issue.format === 'url' ? 'url' : 'invalid');
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return t('required');
      if (issue.expected === 'int') return t('wholeNumber');
      return t(issue.expected === 'number' ? 'number' : 'invalid');
    case 'invalid_value':
      return t('choose');
    default:
      return t('invalid');
  }
}
