import { buildMessage } from '@dev/testing/fixtures/chat';
import fc from 'fast-check';

import { getSettledSequence, mergeMessages } from '../chat-messages';
import { buildChatRows } from '../chat-rows';

const READ_AT = '2027-01-10T08:06:00Z';

function buildReadMessages(sequences: number[]) {
  return sequences.map((sequence) => buildMessage({ sequence, readAt: READ_AT }));
}

it('merges messages that arrive in any order, or twice, into one ordered list', () => {
  const sequenceLists = fc.array(fc.integer({ min: 1, max: 20 }));
  const property = fc.property(sequenceLists, sequenceLists, (first, second) => {
    const merged = mergeMessages(buildReadMessages(first), buildReadMessages(second));

    const expected = [...new Set([...first, ...second])].sort((a, b) => a - b);
    expect(merged.map(({ sequence }) => sequence)).toEqual(expected);
  });

  fc.assert(property, { seed: 1 });
});

it('keeps a read receipt when an older copy of the message arrives late', () => {
  expect(mergeMessages(buildReadMessages([1]), [buildMessage()])[0]?.readAt).toBe(READ_AT);
});

it('settles only up to a missed message', () => {
  expect(getSettledSequence(buildReadMessages([4, 5, 7]))).toBe(5);
});

it('settles only up to an unread message, whose receipt may have been missed', () => {
  expect(getSettledSequence([...buildReadMessages([1]), buildMessage({ sequence: 2 })])).toBe(1);
});

it('separates days at midnight in WITA', () => {
  const messages = ['2027-01-10T15:59:00Z', '2027-01-10T16:00:00Z'].map((sentAt, index) =>
    buildMessage({ sequence: index + 1, sentAt }),
  );

  const rows = buildChatRows(messages, [], { userId: 'guest-1', side: 'guest' });

  const dates = rows.flatMap((row) => (row.type === 'day' ? [row.date] : []));
  expect(dates).toEqual(['2027-01-10', '2027-01-11']);
});
