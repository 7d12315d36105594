import type { BuildContext } from '../build-context';
import { createLocalityCompleter } from './complete-locality';
import { readAddresses } from './read-addresses';
import { readNamedPoints } from './read-named-points';
import { readRoads } from './read-roads';
import { writeAddressTables } from './write-address-tables';

/** Writes the addresses, streets, intersections, stops and POIs that the search and the reverse lookup use. */
export function writeAddresses(context: BuildContext): void {
  const sourceAddresses = readAddresses(context);
  const completeLocality = createLocalityCompleter(context, sourceAddresses);
  const addresses = sourceAddresses.map(completeLocality);
  const namedPoints = readNamedPoints(context).map(completeLocality);
  const { roads, junctions } = readRoads(context.osm, completeLocality);
  context.reportProgress(
    `Indexing ${addresses.length} addresses, ${roads.length} named roads and ${namedPoints.length} stops and POIs`,
  );
  writeAddressTables(context.database, { addresses, roads, junctions, namedPoints });
}
