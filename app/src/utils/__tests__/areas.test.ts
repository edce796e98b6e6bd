import { i18n } from '@/i18n';

import { formatArea } from '../areas';

beforeAll(() => i18n.changeLanguage('id'));

it('translates a region', () => {
  expect(formatArea('East Bali')).toBe('Bali Timur');
});

it('keeps the name of a town', () => {
  expect(formatArea('Ubud')).toBe('Ubud');
});
