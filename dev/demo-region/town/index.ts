import { createOsmDraft, type OsmDraft, type Tags } from '../osm-draft';
import { createRandom, getCenter } from '../plane';
import { addBuildings } from './buildings';
import { addLandscape } from './landscape';
import { addMotorway } from './motorway';
import { DISTRICTS, getJunctionPoint, type Junction, projectPlanPoint } from './plan';
import { addStreets } from './streets';
import { addStops } from './transit';

/** Each POI lies just north-east of its junction. */
const POIS: [Junction, Tags][] = [
  [[1, 10], { amenity: 'fuel', name: 'Nordtank Hauptstraße' }],
  [[12, 10], { amenity: 'fuel', name: 'Freie Tankstelle Petersen' }],
  [[6, 4], { amenity: 'fuel', name: 'Autohof Steindamm' }],
  [[7, 12], { amenity: 'parking', parking: 'multi-storey', name: 'Parkhaus Osterstraße' }],
  [[14, 13], { amenity: 'parking', name: 'Besucherparkplatz Klinikum' }],
  [[9, 4], { amenity: 'parking', name: 'P+R Steindamm' }],
  [[2, 9], { amenity: 'parking' }],
  [[5, 10], { amenity: 'police', name: 'Polizeikommissariat 23' }],
  [[12, 16], { amenity: 'police', name: 'Polizeikommissariat 27' }],
  [[8, 5], { amenity: 'police', name: 'Polizeikommissariat 41' }],
  [[4, 9], { amenity: 'fire_station', name: 'Feuerwache Altendorf' }],
  [[9, 12], { shop: 'department_store', name: 'Kaufhaus Osterstraße' }],
  [[7, 10], { amenity: 'bank', name: 'Stadtbank Altendorf' }],
  [[8, 11], { amenity: 'pharmacy', name: 'Markt-Apotheke' }],
  [[7, 9], { amenity: 'place_of_worship', name: 'Johanniskirche' }],
  [[5, 13], { amenity: 'school', name: 'Gymnasium Altendorf' }],
  [[13, 5], { amenity: 'school', name: 'Grundschule Südermoor' }],
  [[10, 10], { shop: 'supermarket', name: 'Frischemarkt Jansen' }],
];

/** Generates the same invented town on every call. */
export function generateTown(): OsmDraft {
  const osm = createOsmDraft(projectPlanPoint);
  const random = createRandom(2027);
  const streets = addStreets(osm, random);
  addMotorway(osm);
  addLandscape(osm);
  addBuildings(osm, streets, random);
  addStops(osm);
  for (const [junction, tags] of POIS) {
    const [east, north] = getJunctionPoint(junction);
    osm.addNode([east + 45, north + 20], tags);
  }
  for (const { name, area } of DISTRICTS) {
    const [east, north] = getCenter(area);
    osm.addNode([east * 0.7, north * 0.8], { place: 'suburb', name });
  }
  osm.addNode([0, -60], { place: 'city', name: 'Hamburg' });
  return osm;
}
