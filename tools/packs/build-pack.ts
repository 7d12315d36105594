import { createHash } from 'node:crypto';

import Sqlite, { type Database } from 'better-sqlite3-multiple-ciphers';

import { isInsideBounds } from '@/models/maps/coordinates';
import { addMargin, PACK_MARGIN_METERS } from '@/models/regions/pack-bounds';
import { getChecksumChunks } from '@/models/regions/pack-file';
import { PACK_APPLICATION_ID, PACK_FORMAT_VERSION, type PackInfo, packInfoSchema } from '@/models/regions/pack-info';
import { PACK_SCHEMA } from '@/repositories/regions/pack-schema';

import { writeAddresses } from './addresses/write-addresses';
import { writeMapFeatures } from './maps/write-map-features';
import { writeRoadGraph } from './navigation/write-road-graph';
import { createOsmData } from './osm/osm-data';
import { describeSources, getPackBounds } from './pack-metadata';
import type { PackSources } from './pack-sources';
import { writeMotorways } from './regions/write-motorways';
import { createPrecinctLookup, writePrecincts } from './regions/write-precincts';
import { writeTimetable } from './regions/write-timetable';

export interface BuildOptions {
  id: string;
  name: string;
  sources: PackSources;
  /** The build time as an ISO timestamp; defaults to now. */
  version?: string;
  /** A GTFS-Realtime feed whose trip ids match `sources.timetable`. */
  realtimeUrl?: string;
  reportProgress?: (message: string) => void;
}

function writeTables(database: Database, info: PackInfo, options: BuildOptions): void {
  const { sources, realtimeUrl = null, reportProgress = () => {} } = options;
  const { osm, officialAddresses = [], precincts = [], kilometrePoints = [], timetable } = sources;
  const bounds = addMargin(info.bounds, PACK_MARGIN_METERS);
  database.exec(PACK_SCHEMA);
  database.prepare('INSERT INTO pack_info VALUES (?)').run(JSON.stringify(info));

  reportProgress('Writing precincts and motorways');
  writePrecincts(database, precincts);
  const regionalPoints = kilometrePoints.filter((point) => isInsideBounds(point, bounds));
  writeMotorways(database, regionalPoints, osm ?? createOsmData({}));
  if (timetable) {
    reportProgress('Writing the timetable');
  }
  const stops = timetable ? writeTimetable(database, timetable, bounds, realtimeUrl) : [];
  if (osm) {
    const findPrecinctId = createPrecinctLookup(precincts);
    const context = { database, osm, officialAddresses, stops, findPrecinctId, reportProgress };
    reportProgress('Writing addresses');
    writeAddresses(context);
    reportProgress('Writing map features');
    writeMapFeatures(context);
    reportProgress('Writing the road graph');
    writeRoadGraph(context);
  }
}

function appendChecksum(content: Buffer): Buffer {
  const computeHash = (bytes: Buffer) => createHash('sha256').update(bytes).digest();
  const chunkHashes = getChecksumChunks(content.length).map(({ offset, length }) =>
    computeHash(content.subarray(offset, offset + length)),
  );
  return Buffer.concat([content, computeHash(Buffer.concat(chunkHashes))]);
}

/** Returns the content of the pack file. */
export function buildPack(options: BuildOptions): Buffer {
  const { id, name, sources, version = new Date().toISOString() } = options;
  const bounds = getPackBounds(sources);
  const info = packInfoSchema.parse({ id, name, version, bounds, sources: describeSources(sources) });
  const database = new Sqlite(':memory:');
  try {
    database.pragma(`application_id = ${PACK_APPLICATION_ID}`);
    database.pragma(`user_version = ${PACK_FORMAT_VERSION}`);
    database.transaction(writeTables)(database, info, options);
    database.exec('VACUUM');
    return appendChecksum(database.serialize());
  } finally {
    database.close();
  }
}
