import { z } from 'zod';

import type { SourcePaths } from '../pack-sources';
import { openGtfsFiles } from '../sources/gtfs-files';
import { HAMBURG_ADDRESS_PROPERTIES } from '../sources/read-hamburg-addresses';
import { parsePrecinctGml } from '../sources/read-precincts';
import { fetchFeaturePages, type Paging } from './feature-pages';
import { fetchWithRetries, type HttpOptions } from './http';

export type SourceName = keyof SourcePaths;

interface SourceDownload {
  fileName: string;
  fetchContent(url: string, options: HttpOptions): Promise<Uint8Array | string>;
}

const catalogueSchema = z.object({ result: z.object({ resources: z.array(z.object({ url: z.string() })) }) });

function fetchFile(url: string, validate: (bytes: Buffer) => unknown, options: HttpOptions): Promise<Buffer> {
  const parseBody = (bytes: Buffer) => {
    validate(bytes);
    return bytes;
  };
  return fetchWithRetries(url, parseBody, options);
}

function findArchiveUrl(catalogueEntry: Buffer): string {
  const { resources } = catalogueSchema.parse(JSON.parse(catalogueEntry.toString())).result;
  const resource = resources.findLast(({ url }) => /\.zip$/i.test(url));
  if (!resource) {
    throw new Error('the catalogue entry lists no .zip resource');
  }
  return resource.url;
}

/** `url` is the archive itself, or a CKAN `package_show` request that lists it. */
async function fetchGtfs(url: string, options: HttpOptions): Promise<Buffer> {
  const archiveUrl = url.includes('/package_show') ? await fetchWithRetries(url, findArchiveUrl, options) : url;
  return fetchFile(archiveUrl, openGtfsFiles, options);
}

async function fetchCollection(url: string, paging: Paging, options: HttpOptions): Promise<string> {
  const { timeStamp, features } = await fetchFeaturePages(url, paging, options);
  const typedFeatures = features.map((feature) => ({ type: 'Feature', ...feature }));
  return JSON.stringify({ type: 'FeatureCollection', timeStamp, features: typedFeatures });
}

/** The sources that are most likely to fail come first. */
export const SOURCE_DOWNLOADS: Record<SourceName, SourceDownload> = {
  precincts: {
    fileName: 'precincts.gml',
    fetchContent: (url, options) => fetchFile(url, (bytes) => parsePrecinctGml(bytes.toString()), options),
  },
  kilometrePoints: {
    fileName: 'kilometre-points.geojson',
    fetchContent: (url, options) =>
      fetchCollection(url, { offsetParameter: 'startIndex', limitParameter: 'count' }, options),
  },
  gtfs: { fileName: 'hvv-gtfs.zip', fetchContent: fetchGtfs },
  hamburgAddresses: {
    fileName: 'hamburg-addresses.geojson',
    fetchContent: (url, options) =>
      fetchCollection(
        url,
        { offsetParameter: 'offset', limitParameter: 'limit', properties: HAMBURG_ADDRESS_PROPERTIES },
        options,
      ),
  },
  osm: {
    fileName: 'hamburg.osm.pbf',
    fetchContent: (url, options) => fetchWithRetries(url, (bytes) => bytes, options),
  },
};
