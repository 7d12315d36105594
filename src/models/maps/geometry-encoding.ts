import { PbfReader, PbfWriter } from 'pbf';

import type { Coordinates } from '@/models/maps/coordinates';

/** A GeoJSON position. */
export type LngLat = [lng: number, lat: number];

/** One unit is about 0.11 m. */
const UNITS_PER_DEGREE = 1e6;

export function toLngLat({ lat, lng }: Coordinates): LngLat {
  return [lng, lat];
}

export function fromLngLat([lng, lat]: readonly number[]): Coordinates {
  return { lat, lng };
}

/** Writes the point count, then each point as zigzag varint offsets from the previous one. */
function writePath(writer: PbfWriter, path: readonly LngLat[]): void {
  writer.writeVarint(path.length);
  let previousX = 0;
  let previousY = 0;
  for (const [lng, lat] of path) {
    const x = Math.round(lng * UNITS_PER_DEGREE);
    const y = Math.round(lat * UNITS_PER_DEGREE);
    writer.writeSVarint(x - previousX);
    writer.writeSVarint(y - previousY);
    previousX = x;
    previousY = y;
  }
}

/** Decodes the varints inline: Hermes has no JIT, so the calls to `readSVarint` would dominate. */
function readPath(reader: PbfReader): LngLat[] {
  const path = new Array<LngLat>(reader.readVarint());
  const bytes = reader.buf;
  let position = reader.pos;
  let x = 0;
  let y = 0;
  for (let index = 0, pointCount = path.length; index < pointCount; index += 1) {
    let byte = bytes[position++];
    let zigzag = byte & 0x7f;
    for (let shift = 7; byte > 0x7f; shift += 7) {
      byte = bytes[position++];
      zigzag |= (byte & 0x7f) << shift;
    }
    x += (zigzag >> 1) ^ -(zigzag & 1);

    byte = bytes[position++];
    zigzag = byte & 0x7f;
    for (let shift = 7; byte > 0x7f; shift += 7) {
      byte = bytes[position++];
      zigzag |= (byte & 0x7f) << shift;
    }
    y += (zigzag >> 1) ^ -(zigzag & 1);
    path[index] = [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE];
  }
  reader.pos = position;
  return path;
}

/** Encodes one line or ring for a BLOB column, at about 4 bytes per point. */
export function encodePath(path: readonly Coordinates[]): Uint8Array {
  const writer = new PbfWriter();
  writePath(writer, path.map(toLngLat));
  return writer.finish();
}

export function decodePath(bytes: Uint8Array): Coordinates[] {
  return readPath(new PbfReader(bytes)).map(fromLngLat);
}

/** Encodes several lines or rings for one BLOB column. */
export function encodePaths(paths: readonly (readonly Coordinates[])[]): Uint8Array {
  const writer = new PbfWriter();
  for (const path of paths) {
    writePath(writer, path.map(toLngLat));
  }
  return writer.finish();
}

export function decodePaths(bytes: Uint8Array): Coordinates[][] {
  const reader = new PbfReader(bytes);
  const paths: Coordinates[][] = [];
  while (reader.pos < reader.length) {
    paths.push(readPath(reader).map(fromLngLat));
  }
  return paths;
}
