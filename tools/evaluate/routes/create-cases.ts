// Writes evaluation cases with Routino's route lengths to stdout. Needs Routino's programs on PATH.
// Usage: npx tsx tools/evaluate/routes/create-cases.ts FILE.osm.pbf > cases.jsonl
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { readOsmFile } from '../../packs/osm/read-osm';
import { generateTrips, type Trip } from './generate-trips';

const CASE_COUNT = 200;

/** The zero-based column of the total distance in kilometres in `--output-text-all`. */
const TOTAL_DISTANCE_COLUMN = 6;

/** Returns null if Routino finds no route. */
function measureWithRoutino(directory: string, { from, to }: Trip): number | null {
  const waypoints = [`--lat1=${from.lat}`, `--lon1=${from.lng}`, `--lat2=${to.lat}`, `--lon2=${to.lng}`];
  const options = ['--profile=motorcar', '--quickest', '--output-text-all', '--output-stdout', '--quiet'];
  const { status, stdout } = spawnSync('routino-router', [`--dir=${directory}`, ...options, ...waypoints], {
    encoding: 'utf8',
  });
  const lastLine = stdout.trimEnd().split('\n').at(-1) ?? '';
  return status === 0 ? Math.round(Number(lastLine.split('\t')[TOTAL_DISTANCE_COLUMN]) * 1000) : null;
}

async function createCases(osmPath: string | undefined): Promise<void> {
  if (osmPath === undefined) throw new Error('Usage: create-cases.ts FILE.osm.pbf');
  const addresses = (await readOsmFile(osmPath)).nodes.filter(({ tags }) => tags['addr:housenumber'] !== undefined);
  const directory = mkdtempSync(path.join(os.tmpdir(), 'routino-'));
  try {
    execFileSync('planetsplitter', [`--dir=${directory}`, '--loggable', osmPath], { stdio: 'ignore' });
    for (const trip of generateTrips(addresses, CASE_COUNT)) {
      const referenceDistanceMeters = measureWithRoutino(directory, trip);
      if (referenceDistanceMeters !== null) console.log(JSON.stringify({ ...trip, referenceDistanceMeters }));
    }
  } finally {
    rmSync(directory, { recursive: true });
  }
}

createCases(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
