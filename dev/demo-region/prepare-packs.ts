import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { buildDemoPack, DEMO_PACK_IDS } from './build-demo-pack';

const OUTPUT_DIRECTORY = join(__dirname, '../public/packs');

async function preparePacks(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const id of DEMO_PACK_IDS) {
    await writeFile(join(OUTPUT_DIRECTORY, `${id}.sqlite`), await buildDemoPack(id));
  }
  console.log(`Built ${DEMO_PACK_IDS.join(' and ')} in ${OUTPUT_DIRECTORY}`);
}

void preparePacks();
