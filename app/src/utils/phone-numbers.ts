import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** "+6281234567890" as "+62 812 3456 7890", with no-break spaces. Other text is kept as it is. */
export function formatPhoneNumber(phoneNumber: string): string {
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  return parsedNumber?.formatInternational().replaceAll(' ', '\u00a0') ?? phoneNumber;
}
