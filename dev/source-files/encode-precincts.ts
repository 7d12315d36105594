import type { Coordinates } from '@/models/maps/coordinates';
import type { PrecinctArea } from '@/models/regions/precinct';

import { toUtm } from '../../tools/packs/sources/projection';

function encodeRing(ring: Coordinates[], index: number): string {
  const role = index === 0 ? 'exterior' : 'interior';
  const positions = [...ring, ring[0]].flatMap(toUtm).map((meters) => meters.toFixed(3));
  return `<gml:${role}><gml:LinearRing><gml:posList>${positions.join(' ')}</gml:posList></gml:LinearRing></gml:${role}>`;
}

/** Returns a response of Hamburg's precinct service. The first ring of an area is its outline, the others are holes. */
export function encodePrecinctGml(areas: PrecinctArea[]): string {
  const members = areas.map(
    ({ id, rings }) => `
  <gml:featureMember>
    <de.hh.up:pk_grenzen xmlns:de.hh.up="https://registry.gdi-de.org/id/de.hh.up">
      <de.hh.up:polizeirev>${id}</de.hh.up:polizeirev>
      <de.hh.up:pk>PK ${id}</de.hh.up:pk>
      <de.hh.up:geom>
        <gml:MultiPolygon srsName="EPSG:25832">
          <gml:polygonMember><gml:Polygon>${rings.map(encodeRing).join('')}</gml:Polygon></gml:polygonMember>
        </gml:MultiPolygon>
      </de.hh.up:geom>
    </de.hh.up:pk_grenzen>
  </gml:featureMember>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<wfs:FeatureCollection xmlns:wfs="http://www.opengis.net/wfs" xmlns:gml="http://www.opengis.net/gml">${members.join('')}
</wfs:FeatureCollection>`;
}
