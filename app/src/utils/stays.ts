import type { ArtworkName } from '@/constants/artwork';
import type { Schema } from '@/services/api/types';

const PROPERTY_ARTWORK: Record<Schema<'PropertyType'>, ArtworkName> = {
  hotel: 'scene-hotel',
  villa: 'scene-villa',
  other: 'scene-rice-terrace',
};

/** The picture of a property that has no photo. */
export function getPropertyArtwork(type: Schema<'PropertyType'>): ArtworkName {
  return PROPERTY_ARTWORK[type];
}

/** A cached stay still ends on time while the phone is offline. */
export function getStayStatus(
  stay: Pick<Schema<'StayReply'>, 'status' | 'scheduledEndAt'>,
  now: number,
): Schema<'StayStatus'> {
  return Date.parse(stay.scheduledEndAt) <= now ? 'ended' : stay.status;
}

/** Reads the code from a join link, such as `https://<server>/join/K7M4XQ`, or from a bare code. */
export function parseStayCode(text: string): string | null {
  return (
    /(?:^|\/join\/)([a-z0-9]{6})\/?(?:[?#].*)?$/i.exec(text.trim())?.[1]?.toUpperCase() ?? null
  );
}
