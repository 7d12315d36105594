import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Licences, loadLicences } from '@/data/licences';

import { dependencies } from '../../package.json';

const LICENCES_PATH = 'src/data/licence-texts.json';
/** Development dependencies from which files in assets/ are built. */
const ASSET_PACKAGE_NAMES = ['@mdi/js'];

function readPackage(directory: string): { name: string; licence: string; text: string } {
  const { name, license = 'siehe Text' } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileNames = readdirSync(directory).filter((fileName) => /^(licen[sc]e|notice)/i.test(fileName));
  const texts = fileNames.map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  // Single line breaks would wrap twice on a narrow screen.
  const paragraphs = texts
    .flatMap((text) => text.trim().split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' '));
  return { name, licence: license, text: paragraphs.join('\n\n') || `SPDX-License-Identifier: ${license}` };
}

/** Covers the packages in the bundles, and the direct dependencies for their native code and fonts. */
function collectLicences(modulePaths: string[]): Licences {
  const bundledDirectories = modulePaths.flatMap(
    (modulePath) => /(node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+)\//.exec(modulePath)?.[1] ?? [],
  );
  const directories = new Set([
    ...bundledDirectories,
    ...[...Object.keys(dependencies), ...ASSET_PACKAGE_NAMES].map((name) => `node_modules/${name}`),
  ]);
  const packagesByName = new Map(
    [...directories]
      .sort()
      .map(readPackage)
      .map((entry) => [entry.name, entry]),
  );
  const packages = [...packagesByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
  const texts = [...new Set(packages.map(({ text }) => text))];
  return {
    packages: packages.map(({ name, licence, text }) => ({ name, licence, textIndex: texts.indexOf(text) })),
    texts,
  };
}

export function writeLicences(modulePaths: string[]): void {
  writeFileSync(LICENCES_PATH, `${JSON.stringify(collectLicences(modulePaths), null, 2)}\n`);
}

export function checkLicences(modulePaths: string[]): void {
  const getNames = ({ packages }: Licences) => packages.map(({ name }) => name);
  assert.deepEqual(
    getNames(loadLicences()),
    getNames(collectLicences(modulePaths)),
    `${LICENCES_PATH} is outdated: run again with --update-licences`,
  );
}
