import type { z } from 'zod';

import { i18n } from '@/i18n';

import { roomSchema } from '../stay/stay.schema';

export function createRoomMoveSchema(currentRoom: string) {
  return roomSchema.refine(({ room }) => room !== currentRoom, {
    path: ['room'],
    error: () => i18n.t('propertyStays:move.sameRoom'),
  });
}
export type RoomMoveValues = z.infer<typeof roomSchema>;
