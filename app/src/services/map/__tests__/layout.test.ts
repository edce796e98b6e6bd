import fc from 'fast-check';

import { CLUSTER_RADIUS } from '../clustering';
import { computeMapLayout, type MapPlace } from '../layout';
import { fitCamera, projectLocation } from '../projection';

const UBUD = { lat: -8.5069, lng: 115.2625 };
const KUTA = { lat: -8.7185, lng: 115.1686 };
const ISLAND_VIEW = { camera: { center: UBUD, zoom: 8 }, size: { width: 2000, height: 2000 } };

const placesArbitrary = fc
  .array(
    fc.record({
      lat: fc.double({ min: -8.9, max: -8.03, noNaN: true }),
      lng: fc.double({ min: 114.42, max: 115.72, noNaN: true }),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((locations) => locations.map((location, index) => buildPlace(String(index), location)));

function buildPlace(id: string, location = KUTA): MapPlace {
  return { id, name: `Place ${id}`, location };
}

it('shows each place in view exactly once', () => {
  fc.assert(
    fc.property(placesArbitrary, (places) => {
      const layout = computeMapLayout({ ...ISLAND_VIEW, places, origin: UBUD, selectedId: '0' });

      const shownIds = [...layout.groups.flat(), ...layout.coveredPlaces].map(({ id }) => id);
      expect(shownIds.sort()).toEqual(places.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});

it('keeps pins a cluster radius apart', () => {
  fc.assert(
    fc.property(placesArbitrary, (places) => {
      const { groups } = computeMapLayout({ ...ISLAND_VIEW, places });

      const points = groups.map(([place]) => projectLocation(place.location, 8));
      const gaps = points.flatMap((first, index) =>
        points.slice(index + 1).map(({ x, y }) => Math.hypot(first.x - x, first.y - y)),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(CLUSTER_RADIUS);
    }),
    { seed: 1 },
  );
});

it('takes the selected place out of its cluster', () => {
  const places = ['a', 'b', 'c'].map((id) => buildPlace(id));

  const { groups } = computeMapLayout({ ...ISLAND_VIEW, places, selectedId: 'b' });

  expect(groups.map((group) => group.map(({ id }) => id))).toEqual([['b'], ['a', 'c']]);
});

it('leaves out places beyond the edges', () => {
  const camera = { center: UBUD, zoom: 15 };

  expect(computeMapLayout({ ...ISLAND_VIEW, camera, places: [buildPlace('a')] }).groups).toEqual(
    [],
  );
});

it("moves a town's label from under a pin", () => {
  const { labels } = computeMapLayout({ ...ISLAND_VIEW, places: [buildPlace('a', UBUD)] });

  expect(labels.find(({ text }) => text === 'Ubud')?.offset.y).toBeGreaterThan(0);
});

it('fits two locations into the given span', () => {
  const { zoom } = fitCamera(UBUD, KUTA, { x: 150, y: 100 });

  expect(projectLocation(KUTA, zoom).y - projectLocation(UBUD, zoom).y).toBeCloseTo(100);
});
