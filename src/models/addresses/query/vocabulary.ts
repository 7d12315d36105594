import { splitNormalizedWords } from '@/lib/text/normalize-text';
import type { FeatureCategory } from '@/models/addresses/search-feature';

const createWordSet = (text: string) => new Set(splitNormalizedWords(text));

export const STREET_TYPES = createWordSet(
  'straße str weg allee platz pl gasse ring damm chaussee ufer pfad stieg twiete brücke',
);

/** Words that people add or leave out without meaning another location. */
export const FILLER_WORDS = createWordSet(
  'am an auf bei beim das dem den der des die im in vom von zu zum zur nr nummer hausnr hausnummer plz deutschland',
);

/** Words between the two streets of an intersection. */
export const CONNECTOR_WORDS = createWordSet('ecke eck kreuzung einmündung und x');

/** Words that follow the number of a floor, as in "3. OG". */
export const FLOOR_WORDS = createWordSet('og ug etage stock stockwerk obergeschoss untergeschoss');

/** Words that begin the details after an address. */
export const DETAIL_WORDS = new Set([
  ...FLOOR_WORDS,
  ...createWordSet(
    `eg dg erdgeschoss dachgeschoss parterre hochparterre souterrain keller tiefgarage hinterhaus vorderhaus hinterhof
     innenhof seitenflügel rückgebäude nebengebäude gebäude haus aufgang eingang treppenhaus wohnung whg zimmer
     apartment links rechts li re bei klingel klingeln gegenüber ggü vor hinter neben`,
  ),
]);

/** Words that name the kind of a feature but are often not part of its name. */
export const CATEGORY_WORDS: Record<FeatureCategory, Set<string>> = {
  street: createWordSet('höhe'),
  stop: createWordSet('haltestelle hst bushaltestelle bus u s bahn ubahn sbahn bahnhof bhf station'),
  hospital: createWordSet('krankenhaus kh klinik klinikum'),
  school: createWordSet('schule kita kindergarten'),
  police: createWordSet('polizei wache'),
  fuel: createWordSet('tankstelle tanke'),
  parking: createWordSet('parkplatz parkhaus'),
  park: createWordSet('park grünanlage'),
  shop: createWordSet('supermarkt markt laden geschäft'),
  restaurant: createWordSet('restaurant gaststätte lokal kneipe bar café imbiss'),
  hotel: createWordSet('hotel'),
  junction: createWordSet('anschlussstelle as ausfahrt abfahrt'),
  other: new Set(),
};

/** Pairs of interchangeable spellings. Abbreviations that are prefixes need an entry only when names contain them. */
const SPELLING_PAIRS = [
  'bgm bürgermeister',
  'dr doktor',
  'st sankt',
  'prof professor',
  'hbf hauptbahnhof',
  'bhf bahnhof',
  'kh krankenhaus',
  'hh hamburg',
  'ffm frankfurt',
].map(splitNormalizedWords);

export const ALTERNATIVE_SPELLINGS = new Map(
  SPELLING_PAIRS.flatMap(([short, long]) => [[short, long] as const, [long, short] as const]),
);

/** Returns whether a normalised word is too common to identify a name. */
export function isGenericWord(word: string): boolean {
  return STREET_TYPES.has(word) || FILLER_WORDS.has(word);
}
