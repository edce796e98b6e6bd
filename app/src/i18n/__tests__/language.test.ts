import { z } from 'zod';

import { i18n, localizeText, resolveLanguage } from '..';

afterEach(() => i18n.changeLanguage('en'));

describe('resolveLanguage', () => {
  it.each(['in_ID', 'in', 'id-ID', 'id'])('reads %s as Indonesian', (localeTag) => {
    expect(resolveLanguage(localeTag)).toBe('id');
  });

  it.each(['en-IN', 'inh', 'de-DE', ''])('reads "%s" as English', (localeTag) => {
    expect(resolveLanguage(localeTag)).toBe('en');
  });
});

describe('localizeText', () => {
  it('picks the current language', async () => {
    await i18n.changeLanguage('id');
    expect(localizeText({ en: 'Towels', id: 'Handuk' })).toBe('Handuk');
  });

  it('shows the other language when a translation is missing', () => {
    expect(localizeText({ en: '', id: 'Handuk' })).toBe('Handuk');
  });
});

describe('zod messages', () => {
  it.each<[z.ZodType, unknown, string]>([
    [z.string().min(1), '', 'Fill in this field'],
    [z.string(), undefined, 'Fill in this field'],
    [z.email(), '', 'Fill in this field'],
    [z.email(), 'emma', 'Enter an e-mail address, like name@example.com'],
    [z.string().min(8), 'short', 'Use at least 8 characters'],
    [z.string().max(1000), 'x'.repeat(1001), 'Use at most 1,000 characters'],
    [z.number().min(1), 0, 'Enter 1 or more'],
    [z.number().max(20), 21, 'Enter 20 or less'],
    [z.number(), Number.NaN, 'Enter a number'],
    [z.int(), 1.5, 'Enter a whole number'],
    [z.array(z.string()).min(1), [], 'Choose at least 1'],
    [z.enum(['hotel']), 'ship', 'Choose an option'],
    [z.string().refine(() => false), 'text', 'Check this value'],
  ])('explains failure %#', (schema, input, expected) => {
    expect(schema.safeParse(input).error?.issues[0]?.message).toBe(expected);
  });

  it('follows a language change after the schema is declared', async () => {
    const schema = z.string().min(1);
    await i18n.changeLanguage('id');
    expect(schema.safeParse('').error?.issues[0]?.message).toBe('Isi kolom ini');
  });
});
