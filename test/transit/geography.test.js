import { encode } from '@googlemaps/polyline-codec';
import * as fc from 'fast-check';

import { stopAcrossTheRoad } from '../../src/transit/acrossTheRoad';
import { metresBetween } from '../../src/transit/distance';
import { createGrid } from '../../src/transit/grid';
import { clusterPlaces, markersIn, regionOpening } from '../../src/transit/mapClusters';
import { regionAround } from '../../src/transit/mapRegion';
import { nearest } from '../../src/transit/nearest';
import { createPlaceFinder } from '../../src/transit/places';
import { pathBetween } from '../../src/transit/routePath';
import { forAll } from '../support/forAll';
import { networkOf } from '../support/networks';

const CENTRE = { lat: 37, lng: -6 };

/** A point some metres north and east of the centre. */
const at = (north, east = 0) => ({ lat: 37 + north / 111195, lng: -6 + east / 88804 });
const offset = fc.integer({ min: -3000, max: 3000 });
const points = fc.array(
  fc.tuple(offset, offset).map(([north, east]) => at(north, east)),
  { size: 'medium' }
);

test('the nearest places are the head of a full sort', () => {
  forAll(points, (places) => {
    const sorted = places.map((place) => metresBetween(CENTRE, place)).sort((a, b) => a - b);

    expect(nearest(places, CENTRE, 10).map(({ metres }) => metres)).toEqual(sorted.slice(0, 10));
  });
});

test('a grid misses no place in range', () => {
  forAll(points, (places) => {
    const inRange = places.filter((place) => metresBetween(CENTRE, place) <= 2000);

    expect(createGrid(places, 2000)(CENTRE)).toEqual(expect.arrayContaining(inRange));
  });
});

test.each([
  ['its namesake, even when another is closer', 1500, 100, 'Namesake’s'],
  ['the nearest stop when its namesake is over 2 km off', 2100, 1900, 'Neighbour’s'],
  ['nowhere when all are over 2 km off', 2100, 2100, null],
])('an unlisted stop takes its town from %s', (_, namesakeMetres, neighbourMetres, town) => {
  const placeOf = createPlaceFinder([
    { id: 'a', name: 'ERMITA', town: 'Namesake’s', ...at(namesakeMetres) },
    { id: 'b', name: 'Cruce', town: 'Neighbour’s', ...at(neighbourMetres) },
  ]);

  expect(placeOf({ id: 'c', name: 'Ermita', ...CENTRE }).town).toBe(town);
});

describe('map markers', () => {
  const stops = Array.from({ length: 1600 }, (_, index) =>
    at((index % 40) * 60 - 1200, Math.floor(index / 40) * 60 - 1200)
  );
  const clusters = clusterPlaces(stops);

  test.each([0.005, 0.012, 0.03, 0.2, 5])(
    'number between 1 and 150 across %s degrees of a dense city',
    (span) => {
      const { length } = markersIn(clusters, regionAround(CENTRE, span));

      expect(length).toBeGreaterThan(0);
      expect(length).toBeLessThanOrEqual(150);
    }
  );

  test('a tapped cluster comes apart', () => {
    const village = clusterPlaces([at(0), at(200), at(400)]);
    const [cluster] = markersIn(village, regionAround(CENTRE, 1));

    expect(markersIn(village, regionOpening(village, cluster.id))).toHaveLength(3);
  });
});

test('a ride’s path is the part of the shape between its stops', () => {
  const shape = [at(0), at(500, 300), at(1000), at(1500, 300), at(2000)];
  const pattern = { shapeId: 's', stops: [at(0), at(1000), at(2000)] };
  const metresNorth = ({ lat }) => Math.round((lat - 37) * 1111.95) * 100;

  expect([...new Set(pathBetween(pattern, { s: encode(shape) }, 1, 2).map(metresNorth))]).toEqual([
    1000, 1500, 2000,
  ]);
});

test('a ride from a loop’s second visit to a stop leaves the loop out', () => {
  const stops = [at(0), at(5000), at(0), at(0, 1000)];
  const path = pathBetween({ shapeId: 's', stops }, { s: encode(stops) }, 2, 3);

  expect(Math.max(...path.map(({ lat }) => lat))).toBe(37);
});

test('across the road is the namesake going back, not a closer one going the same way', () => {
  const network = networkOf(
    [{ calls: 'A 08:00, B 08:01, Z 08:30' }, { calls: 'Z 09:00, C 09:30', direction: 'return' }],
    {
      stops: {
        A: { name: 'Hospital', ...at(0) },
        B: { name: 'Hospital', ...at(20) },
        C: { name: 'Hospital', ...at(90) },
      },
    }
  );

  expect(stopAcrossTheRoad(network, network.stopById.get('A')).id).toBe('C');
});
