import { isDeepStrictEqual } from 'node:util';

import { parsePointCollection, type PointCollection } from '../sources/point-features';
import { fetchWithRetries, type HttpOptions } from './http';

export interface Paging {
  offsetParameter: string;
  limitParameter: string;
  /** The properties to keep; all if absent. */
  properties?: string[];
}

type Feature = PointCollection['features'][number];

const PAGE_SIZE = 10_000;

/** Several times Hamburg's 302,000 addresses. */
const MAX_FEATURE_COUNT = 2_000_000;

function pickProperties(feature: Feature, names: string[] | undefined): Feature {
  const properties = names && Object.fromEntries(names.map((name) => [name, feature.properties[name]]));
  return { ...feature, properties: properties ?? feature.properties };
}

/** Loads all pages of a point collection. A server may return fewer features per page than requested. */
export async function fetchFeaturePages(url: string, paging: Paging, options: HttpOptions): Promise<PointCollection> {
  const pages: Feature[][] = [];
  let featureCount = 0;
  let expectedCount = Infinity;
  while (featureCount < expectedCount) {
    const pageUrl = new URL(url);
    pageUrl.searchParams.set(paging.limitParameter, String(PAGE_SIZE));
    pageUrl.searchParams.set(paging.offsetParameter, String(featureCount));
    const page = await fetchWithRetries(pageUrl.href, (bytes) => parsePointCollection(bytes.toString()), options);
    const features = page.features.map((feature) => pickProperties(feature, paging.properties));
    expectedCount = typeof page.numberMatched === 'number' ? page.numberMatched : expectedCount;
    if (features.length === 0) {
      break;
    }
    if (isDeepStrictEqual(features, pages.at(-1))) {
      throw new Error(`${url} ignores the parameter ${paging.offsetParameter}`);
    }
    pages.push(features);
    featureCount += features.length;
    if (featureCount > MAX_FEATURE_COUNT) {
      throw new Error(`${url} has more than ${MAX_FEATURE_COUNT} features`);
    }
    options.reportProgress(`${featureCount} features`);
  }
  if (Number.isFinite(expectedCount) && featureCount !== expectedCount) {
    throw new Error(`${url} announced ${expectedCount} features and delivered ${featureCount}`);
  }
  return { timeStamp: new Date().toISOString(), features: pages.flat() };
}
