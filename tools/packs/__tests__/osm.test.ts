import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';

import { buildStreetElements } from '../../../dev/testing/region-builders';
import { encodeOsm } from '../osm/encode-osm';
import { createOsmData } from '../osm/osm-data';
import { readOsmFile } from '../osm/read-osm';

const directory = mkdtempSync(join(tmpdir(), 'osm-'));
afterAll(() => rmSync(directory, { recursive: true }));

function readBytes(bytes: Uint8Array) {
  writeFileSync(join(directory, 'test.osm.pbf'), bytes);
  return readOsmFile(join(directory, 'test.osm.pbf'));
}

it('reads back the nodes, ways and relations that were encoded', async () => {
  const elements = {
    nodes: [{ id: 11_000_000_000, lat: 53.5, lng: 9.75, tags: { name: 'Süderstraße' } }],
    ways: [{ id: 5, nodeIds: [11_000_000_000, 3], tags: { highway: 'primary' } }],
    relations: [{ id: 7, members: [{ type: 'way' as const, ref: 5, role: 'from' }], tags: { type: 'restriction' } }],
  };

  expect(await readBytes(encodeOsm(elements))).toMatchObject(elements);
});

it('leaves out the way nodes that an extract lacks', () => {
  const way = { id: 1, nodeIds: [1, 2], tags: {} };
  const osm = createOsmData({ nodes: [{ id: 2, lat: 53, lng: 10, tags: {} }], ways: [way] });

  expect(osm.getWayCoordinates(way)).toEqual([{ lat: 53, lng: 10 }]);
});

it('finds every node whatever the order of the ids', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer(), { maxLength: 3000, size: 'max' }), (ids) => {
      const osm = createOsmData({ nodes: ids.map((id, index) => ({ id, lat: index, lng: 0, tags: {} })) });

      return ids.every((id, index) => osm.getCoordinates(id)?.lat === index);
    }),
    { seed: 1, numRuns: 10 },
  );
});

it.each([
  ['truncated', encodeOsm(buildStreetElements()).subarray(0, -10)],
  ['empty', Buffer.alloc(0)],
  ['XML', Buffer.from('<?xml version="1.0"?><osm></osm>')],
  ['corrupt', encodeOsm(buildStreetElements()).fill(0xff, 70, 90)],
])('rejects a file that is %s', async (_, bytes) => {
  await expect(readBytes(bytes)).rejects.toThrow('not a complete .osm.pbf file');
});
