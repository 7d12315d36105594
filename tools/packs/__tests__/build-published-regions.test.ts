import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { encodeGtfs } from '../../../dev/source-files/encode-gtfs';
import { encodeHamburgAddresses, encodeKilometrePoints } from '../../../dev/source-files/encode-points';
import { encodePrecinctGml } from '../../../dev/source-files/encode-precincts';
import {
  buildGtfsTables,
  buildSquareRing,
  buildStreetElements,
  getRegionPoint,
} from '../../../dev/testing/region-builders';
import { buildPublishedRegions } from '../download/build-published-regions';
import { fetchFeaturePages } from '../download/feature-pages';
import { encodeOsm } from '../osm/encode-osm';

type Handler = (response: ServerResponse, query: URLSearchParams) => void;

const SERVER_PAGE_SIZE = 2;
const HTTP_OPTIONS = { retryDelayMs: 1, timeoutMs: 20_000, reportProgress: () => undefined };
const ADDRESSES = encodeHamburgAddresses(
  [1, 2, 3, 4, 5].map((number) => ({
    ...getRegionPoint(number * 20, 0),
    street: 'Teststraße',
    houseNumber: String(number),
    postcode: '22523',
    district: 'Eidelstedt',
    precinctId: '27',
  })),
);
const MARKERS = encodeKilometrePoints(
  [0, 1, 2].map((index) => ({ ...getRegionPoint(0, index * 1000), road: 'A7', kilometre: 150 + index })),
);

let server: Server;
let origin: string;
let directory: string;
let handlers: Record<string, Handler>;
let requestedPaths: string[];

function servePages(collection: string, offsetParameter: string, numberMatched: number | 'unknown'): Handler {
  return (response, query) => {
    const offset = Number(query.get(offsetParameter));
    const features = JSON.parse(collection).features.slice(offset, offset + SERVER_PAGE_SIZE);
    response.end(JSON.stringify({ numberMatched, features }));
  };
}

function failOnce(path: string, failure: Handler) {
  const handler = handlers[path];
  handlers[path] = (response, query) => {
    handlers[path] = handler;
    failure(response, query);
  };
}

function fetchAddresses(options = HTTP_OPTIONS) {
  return fetchFeaturePages(`${origin}/addresses`, { offsetParameter: 'offset', limitParameter: 'limit' }, options);
}

function buildRegions() {
  const urls = {
    osm: `${origin}/hamburg.osm.pbf`,
    hamburgAddresses: `${origin}/addresses`,
    precincts: `${origin}/precincts`,
    kilometrePoints: `${origin}/markers`,
    gtfs: `${origin}/package_show?id=hvv`,
  };
  const directories = { outputDirectory: join(directory, 'packs'), downloadDirectory: join(directory, 'downloads') };
  return buildPublishedRegions({ ...HTTP_OPTIONS, ...directories, urls });
}

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'regions-'));
  requestedPaths = [];
  handlers = {
    '/hamburg.osm.pbf': (response) => response.end(encodeOsm(buildStreetElements())),
    '/addresses': servePages(ADDRESSES, 'offset', 5),
    '/markers': servePages(MARKERS, 'startIndex', 'unknown'),
    '/precincts': (response) => response.end(encodePrecinctGml([{ id: '27', rings: [buildSquareRing(0, 500)] }])),
    '/package_show': (response) =>
      response.end(
        JSON.stringify({ result: { resources: [{ url: `${origin}/feed.ZIP` }, { url: `${origin}/about` }] } }),
      ),
    '/feed.ZIP': (response) =>
      response.end(encodeGtfs(buildGtfsTables({ a: { Markt: '10:00:00', Park: '10:05:00' } }))),
  };
  server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', origin);
    requestedPaths.push(pathname);
    handlers[pathname](response, searchParams);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  rmSync(directory, { recursive: true });
});

it('builds Hamburg and the marker pack and lists both in the index', async () => {
  await buildRegions();

  const { packs } = JSON.parse(readFileSync(join(directory, 'packs/index.json'), 'utf8'));
  expect(packs.map(({ fileName, sources }) => [fileName, sources.map(({ kind }) => kind)])).toEqual([
    ['hamburg.sqlite', ['osm', 'officialAddresses', 'precincts', 'kilometrePoints', 'timetable']],
    ['motorways.sqlite', ['kilometrePoints']],
  ]);
});

it('writes no pack when the OSM extract is cut off', async () => {
  handlers['/hamburg.osm.pbf'] = (response) => response.end(encodeOsm(buildStreetElements()).subarray(0, -9));

  await expect(buildRegions()).rejects.toThrow('not a complete .osm.pbf file');
  expect(existsSync(join(directory, 'packs'))).toBe(false);
});

it('reuses the finished downloads of a failed run', async () => {
  failOnce('/addresses', (response) => response.writeHead(404).end());
  await expect(buildRegions()).rejects.toThrow('status 404');

  await buildRegions();

  expect(requestedPaths.filter((path) => path === '/feed.ZIP')).toHaveLength(1);
});

it('collects all pages from a server that caps the page size', async () => {
  const { features } = await fetchAddresses();

  expect(features.map(({ properties }) => properties.hausnummer)).toEqual(['1', '2', '3', '4', '5']);
});

it.each<[string, Handler]>([
  ['a server error', (response) => response.writeHead(503).end()],
  ['a rate limit', (response) => response.writeHead(429).end()],
  ['incomplete JSON', (response) => response.end(ADDRESSES.slice(0, 100))],
  [
    'a dropped connection',
    (response) => response.writeHead(200, { 'content-length': 999 }).write('{', () => response.destroy()),
  ],
])('repeats a page after %s', async (_, failure) => {
  failOnce('/addresses', failure);

  expect((await fetchAddresses()).features).toHaveLength(5);
});

it('gives up after three server errors', async () => {
  handlers['/addresses'] = (response) => response.writeHead(500).end();

  await expect(fetchAddresses()).rejects.toThrow('status 500');
  expect(requestedPaths).toHaveLength(3);
});

it('gives up on a server that never answers', async () => {
  handlers['/addresses'] = () => undefined;

  await expect(fetchAddresses({ ...HTTP_OPTIONS, timeoutMs: 20 })).rejects.toThrow('timeout');
});

it('rejects fewer features than announced', async () => {
  handlers['/addresses'] = servePages(ADDRESSES, 'offset', 9);

  await expect(fetchAddresses()).rejects.toThrow('announced 9 features and delivered 5');
});

it('rejects a server that ignores the offset', async () => {
  handlers['/addresses'] = servePages(ADDRESSES, 'skip', 'unknown');

  await expect(fetchAddresses()).rejects.toThrow('ignores the parameter offset');
});
