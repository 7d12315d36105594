import { readFileSync } from 'node:fs';

import { buildRoute } from '@/models/navigation/routing/build-route';
import { planPath } from '@/models/navigation/routing/plan-route';

import { isNearReference } from '../evaluate/subjects/routes';
import { getReferencePath } from '../lib/reference-data';
import { buildRoadGraph } from '../packs/navigation/build-graphs';
import { computeReferenceCost, findViolations } from '../packs/navigation/verify-path';
import { readOsmFile } from '../packs/osm/read-osm';

let osm;
let graph;
let trips;

beforeAll(async () => {
  osm = await readOsmFile(getReferencePath('osm/darmstadt-2021.osm.pbf'));
  graph = buildRoadGraph(osm);
  trips = readFileSync(getReferencePath('evaluation/routes-darmstadt.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map((trip) => ({ ...trip, path: planPath(graph, trip.from, trip.to) }));
});

const getRoutedTrips = () => trips.filter(({ path }) => path !== null);

it('routes 99% of the trips in Darmstadt', () => {
  expect(getRoutedTrips().length / trips.length).toBeGreaterThanOrEqual(0.99);
});

it("keeps 90% within 20% of Routino's length", () => {
  const matches = getRoutedTrips().filter(({ path, to, referenceDistanceMeters }) =>
    isNearReference(buildRoute(graph.network, path, to).distanceMeters, referenceDistanceMeters),
  );

  expect(matches.length / trips.length).toBeGreaterThanOrEqual(0.9);
});

it('breaks no one-way street and no turn restriction', () => {
  expect(getRoutedTrips().flatMap(({ path }) => findViolations(osm, graph.edges, path.arcs))).toEqual([]);
});

it('finds the same cost as plain Dijkstra', () => {
  for (const { path } of getRoutedTrips().slice(0, 40)) {
    expect(path.cost).toBe(computeReferenceCost(graph.turns, [path.origin], [path.destination]));
  }
});
