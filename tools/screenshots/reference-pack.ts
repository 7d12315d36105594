import { execFileSync } from 'node:child_process';

import { type Page, test } from '@playwright/test';

import { installPackFile, removeAllPacks } from '../../e2e/support/packs';
import { getReferencePath } from '../lib/reference-data';

/** Replaces the demo pack with one built from a real extract. Without real data, the capture is left out. */
export async function installReferencePack(page: Page, name: string, osmFileName: string): Promise<void> {
  test.skip(!process.env.REFERENCE_DATA_DIRECTORY, 'REFERENCE_DATA_DIRECTORY is not set');
  const packPath = test.info().outputPath('pack.sqlite');
  const options = [
    '--id',
    'reference',
    '--name',
    name,
    '--osm',
    getReferencePath(`osm/${osmFileName}`),
    '--output',
    packPath,
  ];
  execFileSync('npm', ['run', 'build:pack', '--', ...options], { stdio: 'ignore' });
  await removeAllPacks(page);
  await installPackFile(page, packPath);
}
