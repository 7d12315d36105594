import { fromLngLat } from '@/models/maps/geometry-encoding';
import { getGridCell } from '@/models/maps/grid';
import type { Poi } from '@/models/maps/poi';
import type { TransitStop } from '@/models/regions/transit-stop';
import { PACK_MAP_SCHEMA, POI_GRID_LEVEL } from '@/repositories/maps/pack-map';

import type { BuildContext } from '../build-context';
import { buildTiles } from './build-tiles';
import { classifyPoi } from './classify-tags';
import { collectTaggedPoints, iterateFeatures, type TaggedPoint } from './collect-features';

/** The stops of a timetable know their lines, so they replace those of OSM. */
function collectPois(taggedPoints: TaggedPoint[], stops: TransitStop[]): Poi[] {
  const pois = stops.map(({ name, lines, lat, lng }): Poi => ({
    kind: 'transit',
    name,
    detail: lines.join(', '),
    lat,
    lng,
  }));
  for (const { tags, point } of taggedPoints) {
    const kind = classifyPoi(tags);
    if (kind !== null && (kind !== 'transit' || stops.length === 0)) {
      const detail = tags['addr:street'] ? `${tags['addr:street']} ${tags['addr:housenumber'] ?? ''}`.trim() : '';
      pois.push({ kind, name: tags.name ?? tags.brand ?? '', detail, ...fromLngLat(point) });
    }
  }
  return pois;
}

export function writeMapFeatures({ database, osm, stops }: BuildContext): void {
  database.exec(PACK_MAP_SCHEMA);
  const taggedPoints = collectTaggedPoints(osm);

  const insertTile = database.prepare('INSERT INTO map_tiles VALUES (:gridLevel, :cell, :namesJson, :content)');
  for (const tile of buildTiles([...iterateFeatures(osm, taggedPoints)])) {
    insertTile.run(tile);
  }

  const insertPoi = database.prepare('INSERT INTO map_pois VALUES (:kind, :cell, :name, :detail, :lat, :lng)');
  for (const poi of collectPois(taggedPoints, stops)) {
    insertPoi.run({ ...poi, cell: getGridCell(poi, POI_GRID_LEVEL) });
  }
}
