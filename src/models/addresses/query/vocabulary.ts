import { splitNormalizedWords } from '@/lib/text/normalize-text';
import type { FeatureCategory } from '@/models/addresses/search-feature';

const createWordSet = (text: string) => new Set(splitNormalizedWords(text));

export const STREET_TYPES = createWordSet(
  'straße str weg allee platz pl gasse ring damm chaussee ufer pfad stieg twiete brücke',
);

/** Words that people add or leave out without meaning another location. */
export const FILLER_WORDS = createWordSet(
  'am an auf bei beim das dem den der des die im in vom von zu zum zur nr nummer hnr hausnr hausnummer plz deutschland',
);

/** Words between the two streets of an intersection. */
export const CONNECTOR_WORDS = createWordSet('ecke eck kreuzung krz einmündung einm und x');

/** Words that follow the number of a floor, as in "3. OG". */
export const FLOOR_WORDS = createWordSet('og ug etage stock stockwerk obergeschoss untergeschoss');

/** Words that are a detail wherever they stand, as in "vor Osterstraße 12". */
export const POSITION_WORDS = createWordSet('vor hinter neben gegenüber ggü nähe');

/** Words that begin the details after a name, with or without a house number. */
export const DIRECTION_WORDS = createWordSet('richtung fahrtrichtung ri stadtauswärts stadteinwärts gleis bahnsteig');

/** Words that begin the details after a house number. */
export const DETAIL_WORDS = new Set([
  ...FLOOR_WORDS,
  ...POSITION_WORDS,
  ...createWordSet(
    `eg dg erdgeschoss dachgeschoss parterre hochparterre souterrain keller tiefgarage hinterhaus vorderhaus hinterhof
     innenhof seitenflügel rückgebäude nebengebäude gebäude haus aufgang eingang treppenhaus wohnung whg zimmer
     apartment hh vh sf rgb we links rechts li re bei klingel klingeln ecke`,
  ),
]);

/** Words that name the kind of a feature but are often not part of its name. */
export const CATEGORY_WORDS: Record<FeatureCategory, Set<string>> = {
  street: createWordSet('höhe'),
  stop: createWordSet(
    `haltestelle hst bushaltestelle straßenbahnhaltestelle bus tram strab straßenbahn linie u s bahn ubahn sbahn
     bahnhof bhf bf station`,
  ),
  hospital: createWordSet('krankenhaus kh klinik klinikum'),
  school: createWordSet('schule kita kindergarten'),
  police: createWordSet('polizei wache'),
  fuel: createWordSet('tankstelle tanke'),
  parking: createWordSet('parkplatz parkhaus'),
  park: createWordSet('park grünanlage'),
  shop: createWordSet('supermarkt markt laden geschäft'),
  restaurant: createWordSet('restaurant gaststätte lokal kneipe bar café imbiss'),
  hotel: createWordSet('hotel'),
  junction: createWordSet(
    `a bab autobahn anschlussstelle as ausfahrt abfahrt auffahrt autobahnkreuz ak autobahndreieck ad raststätte
     rastanlage parkplatz`,
  ),
  place: createWordSet('stadtteil ortsteil ot'),
  other: new Set(),
};

/** Pairs of interchangeable spellings. Abbreviations that are prefixes need an entry only when names contain them. */
const SPELLING_PAIRS = [
  'bgm bürgermeister',
  'dr doktor',
  'st sankt',
  'prof professor',
  'ldstr landstraße',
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
