import Sqlite from 'better-sqlite3-multiple-ciphers';

import { getEnclosingBounds } from '@/models/maps/coordinates';
import { PACK_APPLICATION_ID, PACK_FORMAT_VERSION, packInfoSchema } from '@/models/regions/pack-info';
import { PACK_INFO_SCHEMA } from '@/repositories/regions/pack-info';

import { writeAddresses } from './addresses/write-addresses';
import type { BuildContext } from './build-context';
import { writeMapFeatures } from './maps/write-map-features';
import { writeRoadGraph } from './navigation/write-road-graph';
import { createOsmData } from './osm/osm-data';
import type { PackSources } from './pack-sources';

export interface BuildOptions {
  id: string;
  name: string;
  sources: PackSources;
  /** The build time as an ISO timestamp; defaults to now. */
  version?: string;
  reportProgress?: (message: string) => void;
}

/** Returns the content of the pack file. */
export function buildPack(options: BuildOptions): Buffer {
  const { id, name, sources, version = new Date().toISOString(), reportProgress = () => {} } = options;
  const { osm = createOsmData({}), officialAddresses = [] } = sources;
  const points = [...osm.nodes, ...officialAddresses, ...osm.ways.flatMap(osm.getWayCoordinates)];
  const info = packInfoSchema.parse({
    id,
    name,
    version,
    bounds: getEnclosingBounds(points),
    sources: [{ kind: 'osm', attribution: '© OpenStreetMap-Mitwirkende, ODbL', dataDate: osm.dataDate }],
  });

  const database = new Sqlite(':memory:');
  const context: BuildContext = {
    database,
    osm,
    officialAddresses,
    stops: [],
    findPrecinctId: () => null,
    reportProgress,
  };
  database.pragma(`application_id = ${PACK_APPLICATION_ID}`);
  database.pragma(`user_version = ${PACK_FORMAT_VERSION}`);
  database.transaction(() => {
    database.exec(PACK_INFO_SCHEMA);
    database.prepare('INSERT INTO pack_info VALUES (?)').run(JSON.stringify(info));
    reportProgress('Writing addresses');
    writeAddresses(context);
    reportProgress('Writing map features');
    writeMapFeatures(context);
    reportProgress('Writing the road graph');
    writeRoadGraph(context);
  })();
  database.exec('VACUUM');
  const content = database.serialize();
  database.close();
  return content;
}
