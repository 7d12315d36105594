import { parseArgs } from 'node:util';

import { buildPublishedRegions } from './download/build-published-regions';
import type { SourceName } from './download/download-sources';
import { createProgressReporter } from './progress';

const PUBLISHED_URLS: Record<SourceName, string> = {
  osm: 'https://download.geofabrik.de/europe/germany/hamburg-latest.osm.pbf',
  hamburgAddresses: 'https://api.hamburg.de/datasets/v1/gages_vereinfacht/collections/hauskoordinaten/items?f=json',
  precincts:
    'https://geodienste.hamburg.de/HH_WFS_PKGrenzen?SERVICE=WFS&VERSION=1.1.0&REQUEST=GetFeature&typename=de.hh.up:pk_grenzen&srsName=EPSG:25832',
  kilometrePoints:
    'https://sgx.geodatenzentrum.de/wfs_poi_open?service=WFS&version=2.0.0&request=GetFeature&typeNames=poi-open:kilometrierungen_bab&outputFormat=application/json&srsName=EPSG:4326',
  // The id names the timetable period and changes every December.
  gtfs: 'https://suche.transparenz.hamburg.de/api/3/action/package_show?id=hvv-fahrplandaten-gtfs-dezember-2026-bis-dezember-2027',
};

const SOURCE_NAMES = Object.keys(PUBLISHED_URLS) as SourceName[];

const USAGE = `Usage: npm run build:regions -- [options]

Downloads open data and builds hamburg.sqlite, motorways.sqlite and index.json.

  --output DIRECTORY     where to write the packs (default: packs)
  --downloads DIRECTORY  where to keep the sources until the packs are built (default: .cache/pack-sources)
  --url SOURCE=URL       load SOURCE from another address; repeatable
  --skip SOURCE          build without SOURCE; repeatable

Sources: ${SOURCE_NAMES.join(', ')}`;

function parseSourceName(text: string): SourceName {
  const name = SOURCE_NAMES.find((candidate) => candidate === text);
  if (!name) {
    throw new Error(`SOURCE must be one of ${SOURCE_NAMES.join(', ')}, received "${text}"`);
  }
  return name;
}

function resolveUrls(overrides: string[], skippedNames: string[]): Partial<Record<SourceName, string>> {
  const urls: Partial<Record<SourceName, string>> = { ...PUBLISHED_URLS };
  for (const override of overrides) {
    const [name, url] = override.split(/=(.*)/);
    if (!URL.canParse(url)) {
      throw new Error(`--url must have the form SOURCE=URL, received "${override}"`);
    }
    urls[parseSourceName(name)] = url;
  }
  skippedNames.forEach((name) => delete urls[parseSourceName(name)]);
  return urls;
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      output: { type: 'string', default: 'packs' },
      downloads: { type: 'string', default: '.cache/pack-sources' },
      url: { type: 'string', multiple: true, default: [] },
      skip: { type: 'string', multiple: true, default: [] },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  await buildPublishedRegions({
    urls: resolveUrls(values.url, values.skip),
    outputDirectory: values.output,
    downloadDirectory: values.downloads,
    retryDelayMs: 5000,
    timeoutMs: 15 * 60_000,
    reportProgress: createProgressReporter(),
  });
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
