/** The source of a pattern for "12" and "0,5". */
export const NUMBER = String.raw`\d+(?:,\d+)?`;

const ONES = ['null', 'ein', 'zwei', 'drei', 'vier', 'funf', 'sechs', 'sieben', 'acht', 'neun'];
const TEENS = [
  'zehn',
  'elf',
  'zwolf',
  'dreizehn',
  'vierzehn',
  'funfzehn',
  'sechzehn',
  'siebzehn',
  'achtzehn',
  'neunzehn',
];
const TENS = ['zwanzig', 'dreissig', 'vierzig', 'funfzig', 'sechzig', 'siebzig', 'achtzig', 'neunzig'];

/** "ein" is usually an article, so number words count only before a unit. */
const BEFORE_UNIT = String.raw`(?= (?:sek|min|stunde|woche|monat|jahr|prozent|promille|km|zu schnell|druber|zehntel))`;
const HALF = new RegExp(String.raw`\b(?:ein\w* )?halb\w*${BEFORE_UNIT}`, 'g');
const ONE_AND_A_HALF = new RegExp(String.raw`\b(?:anderthalb|eineinhalb)${BEFORE_UNIT}`, 'g');
const BELOW_TWENTY = new RegExp(String.raw`\b(${[...ONES, ...TEENS].join('|')})(?:e[mnr]?)?${BEFORE_UNIT}`, 'g');
const FROM_TWENTY = new RegExp(String.raw`\b(?:(${ONES.join('|')})und)?(${TENS.join('|')})\b`, 'g');

/** Writes the numbers below 100 in a normalised query as digits, as dictation often spells them out. */
export function replaceNumberWords(text: string): string {
  return text
    .replace(HALF, '0,5')
    .replace(ONE_AND_A_HALF, '1,5')
    .replace(BELOW_TWENTY, (_match, word: string) => String([...ONES, ...TEENS].indexOf(word)))
    .replace(FROM_TWENTY, (_match, ones: string = 'null', tens: string) =>
      String(20 + TENS.indexOf(tens) * 10 + ONES.indexOf(ones)),
    );
}

export function parseNumber(text: string): number {
  return Number(text.replace(',', '.'));
}
