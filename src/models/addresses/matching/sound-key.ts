const SOUND_REPLACEMENTS: Record<string, string> = {
  sch: 'S',
  chs: 'ks',
  chr: 'kr',
  ch: 'X',
  ph: 'f',
  dt: 't',
  tz: 's',
  ts: 's',
  qu: 'kf',
  ie: 'i',
  ye: 'i',
  oi: 'au',
  oy: 'au',
  c: 'k',
  // Normalisation turns "ä" into "a", so "e" has to join it. This also equates "ei" with "ai" and "eu" with "äu".
  e: 'a',
  h: '',
  j: 'i',
  v: 'f',
  w: 'f',
  x: 'ks',
  y: 'i',
  z: 's',
};

const SOUND_PATTERN = new RegExp(Object.keys(SOUND_REPLACEMENTS).join('|'), 'g');
const REPEATED_LETTERS = /(.)\1+/g;

/**
 * Returns a key that German spellings of one sound share: "meyer", "maier" and "mayr" give "mair".
 * No rule depends on the end of a word, so the key of a stem begins the key of its compounds.
 * `text` must be normalised.
 */
export function getSoundKey(text: string): string {
  return text.replace(SOUND_PATTERN, (letters) => SOUND_REPLACEMENTS[letters]).replace(REPEATED_LETTERS, '$1');
}
