import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';

import { NodeTable } from './node-table';
import { indexOsmData, type OsmData, type OsmElements, type OsmMember, type OsmTags } from './osm-data';

type ParsedItem =
  | { type: undefined; osmosis_replication_timestamp: number }
  | { type: 'node'; id: number; lat: number; lon: number; tags?: OsmTags }
  | { type: 'way'; id: number; refs: number[]; tags?: OsmTags }
  | { type: 'relation'; id: number; members: OsmMember[]; tags?: OsmTags };

/** OSMTransform throws on malformed input, which would bypass the pipeline and end the process. */
class OsmParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

export async function readOsmFile(path: string): Promise<OsmData> {
  const elements: OsmElements = { nodes: [], ways: [], relations: [] };
  const nodeTable = new NodeTable();
  let dataDate: string | null = null;

  function addItem(item: ParsedItem): void {
    if (item.type === 'node') {
      nodeTable.addNode(item.id, item.lat, item.lon);
      if (item.tags) {
        elements.nodes.push({ id: item.id, lat: item.lat, lng: item.lon, tags: item.tags });
      }
    } else if (item.type === 'way') {
      elements.ways.push({ id: item.id, nodeIds: item.refs, tags: item.tags ?? {} });
    } else if (item.type === 'relation') {
      elements.relations.push({ id: item.id, members: item.members, tags: item.tags ?? {} });
    } else if (item.osmosis_replication_timestamp > 0) {
      dataDate = new Date(item.osmosis_replication_timestamp * 1000).toISOString().slice(0, 10);
    }
  }

  try {
    await pipeline(createReadStream(path), new OsmParser(), async (blocks: AsyncIterable<ParsedItem[]>) => {
      for await (const block of blocks) {
        block.forEach(addItem);
      }
    });
  } catch (error) {
    const isFileError = error instanceof Object && 'syscall' in error;
    throw isFileError ? error : new Error('not a complete .osm.pbf file', { cause: error });
  }
  return indexOsmData(elements, nodeTable, dataDate);
}
