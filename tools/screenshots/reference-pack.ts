import { execFileSync } from 'node:child_process';

import { type Page, test } from '@playwright/test';

import { installPackFile, removeAllPacks } from '../../e2e/support/packs';
import { getReferencePath } from '../lib/reference-data';

/** Paths inside the reference data, by the option of `build:pack` that takes them. */
type FurtherSources = Partial<Record<'gtfs' | 'kilometre-points', string>>;

/** Builds a pack from a real extract and returns its path. Without real data, the capture is skipped. */
export function buildReferencePack(name: string, osmFileName: string, furtherSources: FurtherSources = {}): string {
  test.skip(!process.env.REFERENCE_DATA_DIRECTORY, 'REFERENCE_DATA_DIRECTORY is not set');
  const packPath = test.info().outputPath('pack.sqlite');
  const sourceOptions = Object.entries({ osm: `osm/${osmFileName}`, ...furtherSources }).flatMap(([option, path]) => [
    `--${option}`,
    getReferencePath(path),
  ]);
  const options = ['--id', 'reference', '--name', name, '--output', packPath, ...sourceOptions];
  execFileSync('npm', ['run', 'build:pack', '--', ...options], { stdio: 'ignore' });
  return packPath;
}

/** Replaces the demo pack with the result of `buildReferencePack`. */
export async function installReferencePack(
  page: Page,
  name: string,
  osmFileName: string,
  furtherSources?: FurtherSources,
): Promise<void> {
  const packPath = buildReferencePack(name, osmFileName, furtherSources);
  await removeAllPacks(page);
  await installPackFile(page, packPath);
}
