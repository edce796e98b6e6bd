import fc from 'fast-check';

import { i18n, LANGUAGES } from '@/i18n';

import { formatPrice, formatRupiah, parseRupiah, rupiahSchema } from '../money';

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['en', '90,000\u00a0IDR'],
  ['id', 'Rp\u00a090.000'],
])('formats rupiah in %s', async (language, expected) => {
  await i18n.changeLanguage(language);
  expect(formatRupiah(90_000)).toBe(expected);
});

it('shows a price of 0 as Free', () => {
  expect(formatPrice(0)).toBe('Free');
});

it.each(['45000', '45.000', '45,000', '45 000', 'Rp 45.000,-', 'rp.45.000,00', ' 45,000 IDR '])(
  'parses "%s" as 45000',
  (text) => expect(parseRupiah(text)).toBe(45_000),
);

it.each(['45.5', '45.00', '4.50.000', '1,000.000', '0.500', '-45', '45k', 'Rp', ''])(
  'refuses "%s"',
  (text) => expect(parseRupiah(text)).toBeNull(),
);

it.each(LANGUAGES)('parses every amount that it formats in %s', async (language) => {
  await i18n.changeLanguage(language);
  fc.assert(
    fc.property(fc.nat(), (amount) => parseRupiah(formatRupiah(amount)) === amount),
    { seed: 1 },
  );
});

it('explains an ambiguous amount in a form', () => {
  expect(rupiahSchema.safeParse('45.5').error?.issues[0]?.message).toBe(
    'Enter a whole amount in rupiah, like 45,000',
  );
});
