import { formatPhoneNumber } from '../phone-numbers';

it.each([
  ['+6281234567890', ['+62', '812', '3456', '7890']],
  ['+61412345678', ['+61', '412', '345', '678']],
])('groups %s as its country does', (phoneNumber, expectedGroups) => {
  expect(formatPhoneNumber(phoneNumber).split('\u00a0')).toEqual(expectedGroups);
});

it('keeps a short emergency number', () => {
  expect(formatPhoneNumber('112')).toBe('112');
});
