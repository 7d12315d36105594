import { join } from 'node:path';

import { writeFileAtomically, writePackIndex } from '../../tools/packs/pack-index';
import { buildDemoPack, DEMO_PACK_IDS } from './build-demo-pack';

const OUTPUT_DIRECTORY = join(__dirname, '../public/packs');

async function preparePacks(): Promise<void> {
  for (const id of DEMO_PACK_IDS) {
    await writeFileAtomically(join(OUTPUT_DIRECTORY, `${id}.sqlite`), await buildDemoPack(id));
  }
  await writePackIndex(OUTPUT_DIRECTORY);
  console.log(`Built ${DEMO_PACK_IDS.join(' and ')} in ${OUTPUT_DIRECTORY}`);
}

void preparePacks();
