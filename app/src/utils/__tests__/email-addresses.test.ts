import { insertEmailBreakPoints } from '../email-addresses';

it('allows a line break before the "@" and each dot of the local part, not in the domain', () => {
  const segments = insertEmailBreakPoints('ni.luh@example.co.id').split('\u200b');

  expect(segments).toEqual(['ni', '.luh', '@example.co.id']);
});
