import { dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { packIdSchema } from '@/models/regions/pack-info';

import { buildPack } from './build-pack';
import { writeFileAtomically, writePackIndex } from './pack-index';
import { readSourceFiles } from './pack-sources';
import { createProgressReporter, formatMegabytes } from './progress';

const USAGE = `Usage: npm run build:pack -- --id ID --name NAME --osm FILE --output FILE

  --id ID                   lower-case letters, digits and hyphens; a later pack with this id is an update
  --name NAME               the name in the app
  --output FILE             the pack to write, such as packs/hamburg.sqlite
  --osm FILE                an .osm.pbf extract; without it, the pack holds kilometre markers only
  --gtfs FILE               a GTFS zip archive
  --realtime-url URL        a GTFS-Realtime feed (https) for that timetable
  --hamburg-addresses FILE  GeoJSON from Hamburg's address service
  --precincts FILE          GML from Hamburg's precinct service
  --kilometre-points FILE   BKG's GeoJSON, or a .csv with the columns ref, kilometre, lon, lat
  --index                   also write index.json for all .sqlite files in the output directory`;

const OPTIONS = {
  id: { type: 'string' },
  name: { type: 'string' },
  output: { type: 'string' },
  osm: { type: 'string' },
  gtfs: { type: 'string' },
  'realtime-url': { type: 'string' },
  'hamburg-addresses': { type: 'string' },
  precincts: { type: 'string' },
  'kilometre-points': { type: 'string' },
  index: { type: 'boolean' },
  help: { type: 'boolean' },
} as const;

async function runCommand(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  const { id, name, output, osm, gtfs, precincts } = values;
  const { 'hamburg-addresses': hamburgAddresses, 'kilometre-points': kilometrePoints } = values;
  const realtimeUrl = values['realtime-url'];
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (!id || !name || !output) {
    throw new Error(`--id, --name and --output are required\n\n${USAGE}`);
  }
  if (!osm && (!kilometrePoints || gtfs || hamburgAddresses)) {
    throw new Error('--osm is required, except for a pack of --kilometre-points only');
  }
  if (!packIdSchema.safeParse(id).success) {
    throw new Error(`--id must consist of lower-case letters, digits and hyphens, received "${id}"`);
  }
  if (realtimeUrl !== undefined && !(gtfs && URL.canParse(realtimeUrl) && realtimeUrl.startsWith('https://'))) {
    throw new Error(`--realtime-url needs --gtfs and an https URL, received "${realtimeUrl}"`);
  }

  const reportProgress = createProgressReporter();
  const sources = await readSourceFiles({ osm, gtfs, hamburgAddresses, precincts, kilometrePoints }, reportProgress);
  const content = buildPack({ id, name, sources, realtimeUrl, reportProgress });
  await writeFileAtomically(output, content);
  if (values.index) {
    await writePackIndex(dirname(output));
  }
  reportProgress(`Wrote ${output} (${formatMegabytes(content.length)})`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
