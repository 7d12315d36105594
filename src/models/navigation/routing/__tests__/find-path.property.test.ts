import fc from 'fast-check';

import { buildStreetMap, toPosition } from '../../../../../dev/testing/street-map';
import { buildRoadGraph } from '../../../../../tools/packs/navigation/build-graphs';
import { computeReferenceCost, findViolations } from '../../../../../tools/packs/navigation/verify-path';
import { findPath } from '../find-path';
import { snapDestination, snapOrigin } from '../snapping';

const GRID_SIZE = 5;
const BLOCK_METERS = 150;

const gridLines = Array.from({ length: GRID_SIZE * (GRID_SIZE - 1) }, (_, index) => {
  const across = (index % GRID_SIZE) * BLOCK_METERS;
  const along = Math.floor(index / GRID_SIZE) * BLOCK_METERS;
  return [
    [
      [across, along],
      [across, along + BLOCK_METERS],
    ],
    [
      [along, across],
      [along + BLOCK_METERS, across],
    ],
  ];
}).flat();

/** Follows `choices` through the grid and returns the restriction that spans the visited streets. */
function createRestriction({ restriction, from, isReversed, choices }) {
  const streetIndexes = [from];
  let point = gridLines[from][isReversed ? 0 : 1];
  const viaPoint = point;
  for (const choice of choices) {
    const candidates = [...gridLines.keys()].filter(
      (index) => !streetIndexes.includes(index) && gridLines[index].map(String).includes(String(point)),
    );
    const next = candidates[choice % candidates.length];
    streetIndexes.push(next);
    point = gridLines[next].find((end) => String(end) !== String(point));
  }
  const via = choices.length === 1 ? { point: viaPoint } : { streets: streetIndexes.slice(1, -1) };
  return { tags: { restriction }, from, via, to: streetIndexes.at(-1) };
}

const streetTags = fc.record({
  highway: fc.constantFrom('residential', 'secondary', 'primary', 'service'),
  oneway: fc.constantFrom('no', 'no', 'no', 'yes', '-1'),
});

const restrictionSpec = fc
  .record({
    restriction: fc.constantFrom('no_left_turn', 'no_u_turn', 'only_straight_on'),
    from: fc.nat(gridLines.length - 1),
    isReversed: fc.boolean(),
    choices: fc.array(fc.nat(5), { minLength: 1, maxLength: 3 }),
  })
  .map(createRestriction);

const streetMap = fc
  .tuple(
    fc.array(streetTags, { minLength: gridLines.length, maxLength: gridLines.length }),
    fc.array(restrictionSpec, { minLength: 10, maxLength: 40 }),
  )
  .map(([tags, restrictions]) => ({
    streets: gridLines.map((points, index) => ({ points, tags: tags[index] })),
    // A mandatory turn into a one-way street may contradict that street; mappers do not create those.
    restrictions: restrictions.filter(
      ({ tags: { restriction }, via, to }) =>
        restriction.startsWith('no_') || [...(via.streets ?? []), to].every((index) => tags[index].oneway === 'no'),
    ),
  }));

const position = fc.tuple(fc.nat(600), fc.nat(600)).map(([east, north]) => toPosition(east, north));
const heading = fc.option(fc.nat(359));

function assertForRandomTrips(check) {
  const trips = fc.array(fc.tuple(position, heading, position), { minLength: 8, maxLength: 8 });
  const property = fc.property(streetMap, trips, (spec, endpoints) => {
    const osm = buildStreetMap(spec);
    const graph = buildRoadGraph(osm);
    for (const [from, headingDegrees, to] of endpoints) {
      const origins = snapOrigin(graph.network, { ...from, headingDegrees }, () => true);
      const destinations = snapDestination(graph.network, to, () => true);
      check({ osm, graph, origins, destinations, path: findPath(graph.turns, origins, destinations) });
    }
  });
  fc.assert(property, { seed: 4, numRuns: 60 });
}

it('finds the same cost as plain Dijkstra', () => {
  assertForRandomTrips(({ graph, origins, destinations, path }) => {
    expect(path?.cost ?? Infinity).toBe(computeReferenceCost(graph.turns, origins, destinations));
  });
});

it('breaks no one-way street and no turn restriction', () => {
  assertForRandomTrips(({ osm, graph, path }) => {
    expect(findViolations(osm, graph.edges, path?.arcs ?? [])).toEqual([]);
  });
});
