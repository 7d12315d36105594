import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';

import { buildPack } from './build-pack';
import { readSourceFiles } from './pack-sources';

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: { id: { type: 'string' }, name: { type: 'string' }, osm: { type: 'string' }, output: { type: 'string' } },
  });
  const { id, name, osm, output } = values;
  if (!id || !name || !osm || !output) {
    throw new Error('Usage: npm run build:pack -- --id ID --name NAME --osm FILE --output FILE');
  }
  const content = buildPack({ id, name, sources: await readSourceFiles({ osm }), reportProgress: console.error });
  await mkdir(dirname(output), { recursive: true });
  await writeFile(output, content);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
