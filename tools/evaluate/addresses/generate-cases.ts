import { groupBy } from '@/lib/group-by';
import { normalizeText } from '@/lib/text/normalize-text';
import { type Coordinates, offsetCoordinates } from '@/models/maps/coordinates';

import { createRandom, type Random } from '../../../dev/demo-region/plane';
import { readAddressTags } from '../../packs/addresses/read-addresses';
import { findTaggedPoints } from '../../packs/addresses/tagged-points';
import type { OsmData } from '../../packs/osm/osm-data';
import type { AddressCase, PostalAddress } from './address-case';

export type LocatedAddress = PostalAddress & Coordinates;

/** Returns null where the kind of query does not apply to the address. Its fields arrive in lower case. */
type QueryWriter = (address: PostalAddress, random: Random) => string | null;

const KEYBOARD_ROWS = ['qwertzuiopü', 'asdfghjklöä', 'yxcvbnm'];
const SOUND_ALIKES = [
  'ei ai',
  'ck k',
  'th t',
  'ie i',
  'v f',
  'ä e',
  'ph f',
  'dt t',
  'tz z',
  'y i',
  'eu oi',
  'll l',
  'nn n',
  'ah a',
  'c k',
];
const DETAILS = ['Hinterhaus', '3. OG links', 'bei Müller', ', EG rechts', 'Haus B, Whg. 12', '2. Stock'];
const STREET_TYPE = /(straße|weg|allee|platz|gasse|ring)$/;
const NEARBY_METERS = 500;

const pickItem = <Item>(items: readonly Item[], random: Random) => items[Math.floor(random() * items.length)];
const abbreviateStreet = (street: string) => street.replace(/straße$/, 'str');

function getNeighbourKey(letter: string, random: Random): string {
  const row = KEYBOARD_ROWS.find((keys) => keys.includes(letter)) ?? 'e';
  const index = row.indexOf(letter);
  return pickItem([row[index - 1], row[index + 1]].filter(Boolean), random);
}

/** Drops, doubles, replaces or swaps one letter before the street type. */
function addTypo(text: string, random: Random): string | null {
  const stem = text.replace(STREET_TYPE, '');
  const index = Math.floor(random() * (stem.length - 1));
  const [letter, next] = [text[index], text[index + 1]];
  if (stem.length < 5 || !/^\p{L}{2}$/u.test(letter + next)) {
    return null;
  }
  const replacement = pickItem(
    [next, letter + letter + next, getNeighbourKey(letter, random) + next, next + letter],
    random,
  );
  return text.slice(0, index) + replacement + text.slice(index + 2);
}

function replaceSound(text: string, random: Random): string | null {
  const pairs = SOUND_ALIKES.map((pair) => pair.split(' ')).filter(([from]) =>
    text.replace(/sch|ch/g, '').includes(from),
  );
  const [from, to] = pickItem(pairs, random) ?? [];
  return from === undefined ? null : text.replace(new RegExp(from === 'c' ? 'c(?![hk])' : from), to);
}

function changeStreet(change: (street: string, random: Random) => string | null): QueryWriter {
  return ({ street, houseNumber, city }, random) => {
    const changedStreet = change(street, random);
    return changedStreet === null || changedStreet === street ? null : `${changedStreet} ${houseNumber} ${city}`;
  };
}

const writePartialQuery = ({ street, houseNumber, city }: PostalAddress) =>
  `${street.split(/[ -]/)[0].replace(STREET_TYPE, '').slice(0, 6)} ${houseNumber} ${city.slice(0, 3)}`;

const BASIC_WRITERS: Record<string, QueryWriter> = {
  exact: ({ street, houseNumber, city }) => `${street} ${houseNumber}, ${city}`,
  postcode: ({ street, houseNumber, postcode }) => `${postcode} ${street} ${houseNumber}`,
  partial: (address) => (/^\p{L}{4}/u.test(writePartialQuery(address)) ? writePartialQuery(address) : null),
  houseNumberSuffix: ({ street, houseNumber, city }) =>
    /^\d+[a-z]$/.test(houseNumber) ? `${street} ${houseNumber.replace(/\D/, ' $&').toUpperCase()} ${city}` : null,
  abbreviation: changeStreet((street, random) =>
    street.endsWith('straße') ? abbreviateStreet(street) + pickItem(['', '.'], random) : null,
  ),
  transcription: changeStreet((street) =>
    street.replace(/ä/g, 'ae').replace(/ö/g, 'oe').replace(/ü/g, 'ue').replace(/ß/g, 'ss'),
  ),
  compound: changeStreet((street) =>
    /[ -]/.test(street) ? street.replace(/[ -]/g, '') : street.replace(STREET_TYPE, ' $1'),
  ),
  typo: changeStreet(addTypo),
  phonetic: changeStreet(replaceSound),
  typoAndAbbreviation: changeStreet((street, random) => {
    const misspelt = street.endsWith('straße') ? addTypo(street, random) : null;
    return misspelt && abbreviateStreet(misspelt);
  }),
};

/** These can be ambiguous: without its first name, a street may have a namesake. */
const HARD_WRITERS: Record<string, QueryWriter> = {
  typoAndPhonetic: changeStreet((street, random) => {
    const respelt = street.replace(STREET_TYPE, '').length >= 8 ? replaceSound(street, random) : null;
    return respelt && addTypo(respelt, random);
  }),
  omittedFirstName: changeStreet(
    (street) => /^[^-]+-([^-]{5,}-(?:straße|weg|allee|platz))$/.exec(street)?.[1].replace('-', '') ?? null,
  ),
  cityTypo: ({ street, houseNumber, city }, random) => {
    const misspelt = addTypo(city, random);
    return misspelt && `${street} ${houseNumber} ${misspelt}`;
  },
  wordOrder: ({ street, houseNumber, city }, random) =>
    pickItem(
      [`${city} ${street} ${houseNumber}`, `${houseNumber} ${street} ${city}`, `${street} ${city} ${houseNumber}`],
      random,
    ),
  details: ({ street, houseNumber, city }, random) => `${street} ${houseNumber} ${city} ${pickItem(DETAILS, random)}`,
  nearby: ({ street, houseNumber }) => `${abbreviateStreet(street)} ${houseNumber}`,
};

export const BASIC_KINDS = Object.keys(BASIC_WRITERS);
export const HARD_KINDS = Object.keys(HARD_WRITERS);

/** Returns the addresses whose own tags state all four fields, so that no expected value comes from the builder. */
export function readTaggedAddresses(osm: OsmData): LocatedAddress[] {
  return findTaggedPoints(osm, (tags) => tags['addr:housenumber'] !== undefined)
    .map(readAddressTags)
    .filter(({ street, postcode, city }) => street !== '' && postcode !== '' && city !== '');
}

/** Returns whether the three fragments of a partial query fit another street as well, which no search could resolve. */
function isAmbiguous(query: string, address: PostalAddress, sameNumberAddresses: PostalAddress[]): boolean {
  const words = normalizeText(query).split(' ');
  return sameNumberAddresses.some(
    ({ street, city }) =>
      (street !== address.street || city !== address.city) &&
      normalizeText(street).startsWith(words[0]) &&
      normalizeText(city).startsWith(words[words.length - 1]),
  );
}

/** Generates up to `countPerKind` queries of each of `kinds` for random `addresses`. Equal arguments give equal cases. */
export function generateAddressCases(
  addresses: LocatedAddress[],
  seed: number,
  countPerKind: number,
  kinds: string[],
): AddressCase[] {
  const random = createRandom(seed);
  const addressesByNumber = groupBy(addresses, ({ houseNumber }) => houseNumber.toLowerCase());
  return kinds.flatMap((kind) => {
    const writeQuery = BASIC_WRITERS[kind] ?? HARD_WRITERS[kind];
    const cases: AddressCase[] = [];
    for (let attempt = 0; cases.length < countPerKind && attempt < 200 * countPerKind; attempt += 1) {
      const address = pickItem(addresses, random);
      const { street, houseNumber, postcode, city } = address;
      const typed = {
        street: street.toLowerCase(),
        houseNumber: houseNumber.toLowerCase(),
        postcode,
        city: city.toLowerCase(),
      };
      const query = writeQuery(typed, random);
      if (
        query !== null &&
        !(kind === 'partial' && isAmbiguous(query, address, addressesByNumber.get(typed.houseNumber) ?? []))
      ) {
        const origin =
          kind === 'nearby'
            ? offsetCoordinates(address, (2 * random() - 1) * NEARBY_METERS, (2 * random() - 1) * NEARBY_METERS)
            : undefined;
        cases.push({ kind, query, origin, expected: { street, houseNumber, postcode, city } });
      }
    }
    return cases;
  });
}
