import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { buildPack } from '../build-pack';
import { writeFileAtomically, writePackIndex } from '../pack-index';
import { readSourceFiles, type SourcePaths } from '../pack-sources';
import { formatMegabytes } from '../progress';
import { SOURCE_DOWNLOADS, type SourceName } from './download-sources';
import type { HttpOptions } from './http';

export interface RegionBuildOptions extends HttpOptions {
  /** A source without a URL is left out. */
  urls: Partial<Record<SourceName, string>>;
  outputDirectory: string;
  /** Keeps finished downloads until the packs are built, so that a failed run can continue. */
  downloadDirectory: string;
}

async function downloadSources(options: RegionBuildOptions): Promise<SourcePaths> {
  const paths: SourcePaths = {};
  for (const name of Object.keys(SOURCE_DOWNLOADS) as SourceName[]) {
    const url = options.urls[name];
    if (url !== undefined) {
      const path = join(options.downloadDirectory, SOURCE_DOWNLOADS[name].fileName);
      options.reportProgress(existsSync(path) ? `Reusing ${path}` : `Downloading ${url}`);
      if (!existsSync(path)) {
        await writeFileAtomically(path, await SOURCE_DOWNLOADS[name].fetchContent(url, options));
      }
      paths[name] = path;
    }
  }
  return paths;
}

async function buildPacks(paths: SourcePaths, { outputDirectory, reportProgress }: RegionBuildOptions): Promise<void> {
  const sources = await readSourceFiles(paths, reportProgress);
  const { osm, kilometrePoints, dataDates } = sources;
  const packs = [
    osm && { id: 'hamburg', name: 'Hamburg', sources },
    kilometrePoints && { id: 'motorways', name: 'Autobahnen Deutschland', sources: { kilometrePoints, dataDates } },
  ]
    .filter((pack) => pack !== undefined)
    .map((pack) => ({ id: pack.id, content: buildPack({ ...pack, reportProgress }) }));
  for (const { id, content } of packs) {
    const path = join(outputDirectory, `${id}.sqlite`);
    await writeFileAtomically(path, content);
    reportProgress(`Wrote ${path} (${formatMegabytes(content.length)})`);
  }
  await writePackIndex(outputDirectory);
}

/** Downloads the sources, then writes the Hamburg pack, the nationwide marker pack and their index. */
export async function buildPublishedRegions(options: RegionBuildOptions): Promise<void> {
  if (options.urls.osm === undefined && options.urls.kilometrePoints === undefined) {
    throw new Error('Nothing to build: osm and kilometrePoints are both left out');
  }
  const paths = await downloadSources(options);
  try {
    await buildPacks(paths, options);
  } finally {
    // After a failure too, since one of the files may be its cause.
    await Promise.all(Object.values(paths).map((path) => rm(path)));
  }
}
