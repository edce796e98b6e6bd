import type { Coordinates } from '../device/types';
import { projectLocation } from './projection';
import type { MapCamera, Point } from './types';

/** Larger than a pin's touch target, so that targets never overlap. */
export const CLUSTER_RADIUS = 50;

export interface Size {
  width: number;
  height: number;
}

/** A rectangle around its centre `x`, `y`. */
export type Box = Point & Size;

export interface Cluster<Item> {
  point: Point;
  /** The first item gives the cluster its position. */
  items: [Item, ...Item[]];
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  );
}

export function getViewportBox({ center, zoom }: MapCamera, size: Size): Box {
  return { ...projectLocation(center, zoom), ...size };
}

/**
 * Groups the items inside `viewport` around the earliest item within `CLUSTER_RADIUS`. MapLibre's
 * own clustering draws symbol layers, which need a glyph server for the count.
 */
export function clusterItems<Item extends { location: Coordinates }>(
  items: Item[],
  zoom: number,
  viewport: Box,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const point = projectLocation(item.location, zoom);
    if (!doBoxesOverlap(viewport, { ...point, width: 0, height: 0 })) continue;
    const nearby = clusters.find(
      (cluster) =>
        (cluster.point.x - point.x) ** 2 + (cluster.point.y - point.y) ** 2 < CLUSTER_RADIUS ** 2,
    );
    if (nearby) nearby.items.push(item);
    else clusters.push({ point, items: [item] });
  }
  return clusters;
}
