import type { Recipient } from '@/services/outbox/commands/create-manual-request';

import { filterBySearch } from './search';

const MAX_MATCH_COUNT = 30;
const MAX_ROOM_LENGTH = 30;
// The app adds this word itself, in the reader's language.
const ROOM_PREFIX = /^(room|kamar)(?![a-z])\s*/i;

/** Finds stays by room or guest name, and offers `searchText` as an empty room if it is unoccupied. */
export function searchRecipients(recipients: Recipient[], searchText: string): Recipient[] {
  const room = searchText.trim().replace(ROOM_PREFIX, '');
  const matches = filterBySearch(
    recipients,
    room,
    (recipient) => `${recipient.room} ${recipient.guestName}`,
  ).slice(0, MAX_MATCH_COUNT);
  const isOccupied = recipients.some(
    (recipient) => recipient.room.toLowerCase() === room.toLowerCase(),
  );
  const isEmptyRoom = room !== '' && room.length <= MAX_ROOM_LENGTH && !isOccupied;
  return isEmptyRoom ? [...matches, { stayId: null, room, guestName: '' }] : matches;
}
