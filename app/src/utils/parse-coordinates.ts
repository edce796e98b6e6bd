import type { Coordinates } from '@/services/device/types';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Degrees, then optional minutes and seconds, then an optional hemisphere (Indonesian too).
const ANGLE = String.raw`([-+]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*['′’](?:\s*(${NUMBER})\s*["″”])?)?)?(?:\s*(N|S|E|W|LU|LS|BT|BB))?`;
const ANGLE_GROUP_COUNT = 5;
const PAIR = new RegExp(String.raw`^\(?\s*${ANGLE}(?:\s*[,;]\s*|\s+)${ANGLE}\s*\)?$`, 'i');
const NEGATIVE_HEMISPHERES = ['S', 'W', 'LS', 'BB'];

// In a Google Maps link `!3d…!4d…` is the place, while `@…` is only the centre of the view.
const LINK_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /(?:@|=|geo:)(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i,
];

function parseAngle([sign, degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const parseNumber = (digits = '0') => Number(digits.replace(',', '.'));
  const magnitude = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  const isNegative = sign === '-' || NEGATIVE_HEMISPHERES.includes(hemisphere?.toUpperCase() ?? '');
  return isNegative ? -magnitude : magnitude;
}

/**
 * Reads latitude and longitude as people paste them: "-8.5069, 115.2625", with decimal commas, in
 * degrees and minutes, or inside a maps link. Returns null for other text.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const link = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (link) return { lat: Number(link[1]), lng: Number(link[2]) };

  const groups = PAIR.exec(text.trim().replace(/[−–]/g, '-'))?.slice(1);
  if (!groups) return null;
  return {
    lat: parseAngle(groups.slice(0, ANGLE_GROUP_COUNT)),
    lng: parseAngle(groups.slice(ANGLE_GROUP_COUNT)),
  };
}
