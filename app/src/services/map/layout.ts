import type { Coordinates } from '../device/types';
import { clusterItems, doBoxesOverlap, getViewportBox, type Box, type Size } from './clustering';
import {
  listRingLabels,
  listTownLabels,
  positionLabels,
  type MapLabel,
  type PositionedLabel,
} from './labels';
import { projectLocation } from './projection';
import type { MapCamera, Point } from './types';

export const PIN_SIZE = 30;
const ORIGIN_SIZE = { width: 100, height: PIN_SIZE };
/** Where the places that the origin's marker would cover are counted. */
export const COVERED_CLUSTER_OFFSET: Point = { x: -(ORIGIN_SIZE.width + PIN_SIZE) / 2, y: 0 };
const PLACE_LABEL_MIN_ZOOM = 10;

export interface MapPlace {
  id: string;
  name: string;
  location: Coordinates;
}

interface LayoutInput<Place> {
  camera: MapCamera;
  size: Size;
  places: Place[];
  selectedId?: string | null;
  origin?: Coordinates;
}

export interface MapLayout<Place> {
  /** A group of one is a pin. The first place gives a group its position. */
  groups: [Place, ...Place[]][];
  coveredPlaces: Place[];
  labels: PositionedLabel[];
}

/** The area of the origin's marker and of the cluster beside it. */
function getOriginBox(origin: Coordinates, zoom: number): Box {
  const { x, y } = projectLocation(origin, zoom);
  return { ...ORIGIN_SIZE, x: x - PIN_SIZE / 2, y, width: ORIGIN_SIZE.width + PIN_SIZE };
}

/** Decides which pins, clusters and labels fit. The selected place is always a pin of its own. */
export function computeMapLayout<Place extends MapPlace>({
  camera,
  size,
  places,
  selectedId,
  origin,
}: LayoutInput<Place>): MapLayout<Place> {
  const { zoom } = camera;
  const viewport = getViewportBox(camera, size);
  const originBoxes = origin ? [getOriginBox(origin, zoom)] : [];
  const getPinBox = ({ location }: Place): Box => ({
    ...projectLocation(location, zoom),
    width: PIN_SIZE,
    height: PIN_SIZE,
  });

  const selectedGroups: [Place][] = [];
  const coveredPlaces: Place[] = [];
  const otherPlaces: Place[] = [];
  for (const place of places) {
    const isCovered = originBoxes.some((box) => doBoxesOverlap(box, getPinBox(place)));
    if (place.id === selectedId) selectedGroups.push([place]);
    else (isCovered ? coveredPlaces : otherPlaces).push(place);
  }
  const clusters = clusterItems(otherPlaces, zoom, viewport).map(({ items }) => items);
  const groups = [...selectedGroups, ...clusters];

  const placeLabels = (zoom < PLACE_LABEL_MIN_ZOOM ? selectedGroups : groups)
    .filter((group) => group.length === 1)
    .map(([{ id, name, location }]): MapLabel => ({ kind: 'place', id, text: name, location }));
  const labels = positionLabels(
    [...placeLabels, ...(origin ? listRingLabels(origin) : []), ...listTownLabels(zoom)],
    zoom,
    viewport,
    [...originBoxes, ...groups.map(([place]) => getPinBox(place))],
  );
  return { groups, coveredPlaces, labels };
}
