import proj4 from 'proj4';

import type { Point } from '../osm-draft';
import { subdividePath } from '../plane';
import { PRECINCT_OUTLINES, projectPlanPoint } from './plan';

const UTM_32N = '+proj=utm +zone=32 +ellps=GRS80 +units=m';

function formatPosition(point: Point): string {
  const { lat, lng } = projectPlanPoint(point);
  return proj4(UTM_32N, [lng, lat])
    .map((meters) => meters.toFixed(3))
    .join(' ');
}

/** Returns the invented precincts in the format of Hamburg's WFS: GML 3.1 in EPSG:25832. */
export function buildPrecinctGml(): string {
  const members = Object.entries(PRECINCT_OUTLINES).map(
    ([id, outline]) => `
  <gml:featureMember>
    <de.hh.up:pk_grenzen gml:id="PK_${id}">
      <de.hh.up:polizeirev>${id}</de.hh.up:polizeirev>
      <de.hh.up:pk>PK ${id}</de.hh.up:pk>
      <de.hh.up:geom>
        <gml:MultiPolygon srsName="EPSG:25832"><gml:polygonMember><gml:Polygon><gml:exterior><gml:LinearRing>
          <gml:posList>${subdividePath([...outline, outline[0]], 25)
            .map(formatPosition)
            .join(' ')}</gml:posList>
        </gml:LinearRing></gml:exterior></gml:Polygon></gml:polygonMember></gml:MultiPolygon>
      </de.hh.up:geom>
    </de.hh.up:pk_grenzen>
  </gml:featureMember>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<wfs:FeatureCollection xmlns:wfs="http://www.opengis.net/wfs" xmlns:gml="http://www.opengis.net/gml" xmlns:de.hh.up="https://registry.gdi-de.org/id/de.hh.up">${members.join('')}
</wfs:FeatureCollection>
`;
}
