import { storeRequestNote, type RequestNote } from '@/services/queries/queue';

import type { SocketHandlers } from '../events';

declare module '../events' {
  interface ServerEvents {
    'request:noted': RequestNote;
  }
}

export const requestNoteHandlers: SocketHandlers = { 'request:noted': storeRequestNote };
