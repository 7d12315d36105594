// Field numbers follow fileformat.proto and osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

import type { OsmElements, OsmNode, OsmRelation, OsmTags, OsmWay } from './osm-data';

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

type GetStringIndex = (text: string) => number;
type WriteElement<Element> = (message: PbfWriter, element: Element, getStringIndex: GetStringIndex) => void;

function encodeMessage(writeFields: (message: PbfWriter) => void): Uint8Array {
  const message = new PbfWriter();
  writeFields(message);
  return message.finish();
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function writeTags(message: PbfWriter, tags: OsmTags, getStringIndex: GetStringIndex): void {
  const entries = Object.entries(tags).filter((entry): entry is [string, string] => entry[1] !== undefined);
  const keyIndexes = entries.map(([key]) => getStringIndex(key));
  const valueIndexes = entries.map(([, value]) => getStringIndex(value));
  message.writePackedVarint(2, keyIndexes);
  message.writePackedVarint(3, valueIndexes);
}

function writeNode(message: PbfWriter, node: OsmNode, getStringIndex: GetStringIndex): void {
  message.writeSVarintField(1, node.id);
  writeTags(message, node.tags, getStringIndex);
  message.writeSVarintField(8, Math.round(node.lat * UNITS_PER_DEGREE));
  message.writeSVarintField(9, Math.round(node.lng * UNITS_PER_DEGREE));
}

function writeWay(message: PbfWriter, way: OsmWay, getStringIndex: GetStringIndex): void {
  message.writeVarintField(1, way.id);
  writeTags(message, way.tags, getStringIndex);
  message.writePackedSVarint(8, toDeltas(way.nodeIds));
}

function writeRelation(message: PbfWriter, relation: OsmRelation, getStringIndex: GetStringIndex): void {
  const roleIndexes = relation.members.map((member) => getStringIndex(member.role));
  const memberTypes = relation.members.map((member) => MEMBER_TYPES.indexOf(member.type));
  message.writeVarintField(1, relation.id);
  writeTags(message, relation.tags, getStringIndex);
  message.writePackedVarint(8, roleIndexes);
  message.writePackedSVarint(9, toDeltas(relation.members.map((member) => member.ref)));
  message.writePackedVarint(10, memberTypes);
}

function encodeDataBlock<Element>(elements: Element[], field: number, writeElement: WriteElement<Element>): Buffer {
  const stringIndexes = new Map([['', 0]]);
  function getStringIndex(text: string): number {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  }

  const group = encodeMessage((message) => {
    for (const element of elements) {
      message.writeMessage(field, () => writeElement(message, element, getStringIndex), element);
    }
  });
  const stringTable = encodeMessage((message) => {
    stringIndexes.forEach((_, text) => message.writeStringField(1, text));
  });
  const block = encodeMessage((message) => {
    message.writeBytesField(1, stringTable);
    message.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', block);
}

function encodeDataBlocks<Element extends { id: number }>(
  elements: Element[],
  field: number,
  writeElement: WriteElement<Element>,
): Buffer[] {
  const sortedElements = [...elements].sort((first, second) => first.id - second.id);
  const blocks: Buffer[] = [];
  for (let start = 0; start < sortedElements.length; start += ELEMENTS_PER_BLOCK) {
    blocks.push(encodeDataBlock(sortedElements.slice(start, start + ELEMENTS_PER_BLOCK), field, writeElement));
  }
  return blocks;
}

/** Returns the content of an .osm.pbf file. */
export function encodeOsm({ nodes = [], ways = [], relations = [] }: Partial<OsmElements>): Buffer {
  const header = encodeMessage((message) => message.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    ...encodeDataBlocks(nodes, 1, writeNode),
    ...encodeDataBlocks(ways, 3, writeWay),
    ...encodeDataBlocks(relations, 4, writeRelation),
  ]);
}
