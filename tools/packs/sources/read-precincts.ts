import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Coordinates } from '@/models/maps/coordinates';
import { parsePrecinctId, type PrecinctArea } from '@/models/regions/precinct';

import type { DatedRecords } from './point-features';
import { assertInGermany, fromUtm } from './projection';

/** The service has published the number under each of these names. */
const ID_ELEMENTS = ['pk', 'polizeirev', 'polizeirevier'];

/** Returns the values of all descendants called `name`; an attribute is called "@_name". */
function findDescendants(node: unknown, name: string): unknown[] {
  if (typeof node !== 'object' || node === null) {
    return [];
  }
  return Object.entries(node).flatMap(([key, value]) => (key === name ? value : findDescendants(value, name)));
}

function findTexts(node: unknown, name: string): string[] {
  return findDescendants(node, name).map((value) => String(findDescendants(value, '#text')[0] ?? value));
}

function parseRing(positionList: string, dimension: number): Coordinates[] {
  const values = positionList.trim().split(/\s+/).map(Number);
  if (values.length % dimension !== 0 || values.length < 4 * dimension || values.some(Number.isNaN)) {
    throw new Error(`posList "${positionList.slice(0, 40)}" is not a ring of ${dimension}D positions`);
  }
  return Array.from({ length: values.length / dimension }, (_, index) =>
    assertInGermany(fromUtm(values[index * dimension], values[index * dimension + 1])),
  );
}

function parseRings(feature: unknown): Coordinates[][] {
  const otherSystem = findTexts(feature, '@_srsName').find((name) => !name.endsWith('25832'));
  if (otherSystem !== undefined) {
    throw new Error(`srsName must be EPSG:25832, received "${otherSystem}"`);
  }
  const dimension = Number(findTexts(feature, '@_srsDimension')[0] ?? 2);
  return findTexts(feature, 'posList').map((positionList) => parseRing(positionList, dimension));
}

/** Reads a WFS response (GML 3) with features of the type "pk_grenzen". Features of one precinct are merged. */
export function parsePrecinctGml(text: string): DatedRecords<PrecinctArea> {
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new Error(`not well-formed XML in line ${validation.err.line}: ${validation.err.msg}`);
  }
  const parser = new XMLParser({ removeNSPrefix: true, ignoreAttributes: false, parseTagValue: false });
  const document: unknown = parser.parse(text);
  const [serviceError] = findTexts(document, 'ExceptionText');
  if (serviceError !== undefined) {
    throw new Error(`the service reported: ${serviceError}`);
  }

  const ringsById = new Map<string, Coordinates[][]>();
  for (const feature of findDescendants(document, 'pk_grenzen')) {
    const id = ID_ELEMENTS.flatMap((name) => findTexts(feature, name).map(parsePrecinctId)).find(Boolean);
    const rings = parseRings(feature);
    if (id && rings.length > 0) {
      ringsById.set(id, [...(ringsById.get(id) ?? []), ...rings]);
    }
  }
  if (ringsById.size === 0) {
    throw new Error('no pk_grenzen feature has a precinct number and a posList');
  }
  return {
    records: [...ringsById].map(([id, rings]) => ({ id, rings })),
    dataDate: findTexts(document, '@_timeStamp')[0]?.slice(0, 10) ?? null,
  };
}
