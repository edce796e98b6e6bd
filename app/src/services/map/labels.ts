import { MAJOR_TOWNS, MINOR_TOWNS } from '@/constants/towns';
import { moveByKm } from '@/utils/geography';

import type { Coordinates } from '../device/types';
import { doBoxesOverlap, type Box } from './clustering';
import { projectLocation } from './projection';
import { RING_RADII_KM } from './style';
import type { Point } from './types';

const MINOR_TOWN_MIN_ZOOM = 9.5;
const LABEL_HEIGHT = 18;
// An estimate for the caption font: text cannot be measured before it is drawn.
const CHARACTER_WIDTH = 7;
const PIN_CLEARANCE = 27;

export interface MapLabel {
  kind: 'place' | 'ring' | 'town';
  id: string;
  text: string;
  location: Coordinates;
}

export type PositionedLabel = MapLabel & { offset: Point };

export function listTownLabels(zoom: number): MapLabel[] {
  const towns = zoom < MINOR_TOWN_MIN_ZOOM ? MAJOR_TOWNS : [...MAJOR_TOWNS, ...MINOR_TOWNS];
  return towns.map(({ name, ...location }) => ({ kind: 'town', id: name, text: name, location }));
}

export function listRingLabels(center: Coordinates): MapLabel[] {
  return RING_RADII_KM.map((radiusKm) => ({
    kind: 'ring',
    id: String(radiusKm),
    text: `${radiusKm} km`,
    location: moveByKm(center, -radiusKm * Math.SQRT1_2, radiusKm * Math.SQRT1_2),
  }));
}

function listOffsets({ kind }: MapLabel, width: number): Point[] {
  const centered = { x: 0, y: 0 };
  if (kind === 'ring') return [centered];
  const sideDistance = PIN_CLEARANCE + (width - LABEL_HEIGHT) / 2;
  return [
    centered,
    { x: 0, y: PIN_CLEARANCE },
    { x: 0, y: -PIN_CLEARANCE },
    { x: sideDistance, y: 0 },
    { x: -sideDistance, y: 0 },
  ];
}

/** Gives each label, in order, the first free position around its location, or leaves it out. */
export function positionLabels(
  labels: MapLabel[],
  zoom: number,
  viewport: Box,
  obstacles: Box[],
): PositionedLabel[] {
  const occupied = [...obstacles];
  return labels.flatMap((label) => {
    const { x, y } = projectLocation(label.location, zoom);
    const size = { width: label.text.length * CHARACTER_WIDTH, height: LABEL_HEIGHT };
    const getBox = (offset: Point): Box => ({ x: x + offset.x, y: y + offset.y, ...size });
    const offset = listOffsets(label, size.width).find(
      (candidate) => !occupied.some((box) => doBoxesOverlap(box, getBox(candidate))),
    );
    if (!offset || !doBoxesOverlap(viewport, getBox(offset))) return [];
    occupied.push(getBox(offset));
    return [{ ...label, offset }];
  });
}
