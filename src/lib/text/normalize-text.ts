/** Combining marks, the soft hyphen and zero-width characters. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff]/g;
const UMLAUT_TRANSCRIPTIONS = /([aou])e+/g;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', æ: 'a', œ: 'o', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const REPLACED_LETTERS = /[ßæœøłđı]/g;

/** Returns `text` in lower case, without diacritics and invisible characters. */
export function removeDiacritics(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]);
}

/**
 * Returns the form in which searches compare text: lower case, without diacritics, with single spaces.
 * "Süderstraße", "Suederstrasse" and "SUDERSTRASSE" all give "suderstrasse". Punctuation is kept.
 * Every "ae", "oe" and "ue" loses its "e" ("Feuer" gives "feur"), so normalise both sides and never display the result.
 */
export function normalizeText(text: string): string {
  return removeDiacritics(text).replace(UMLAUT_TRANSCRIPTIONS, '$1').replace(/\s+/g, ' ').trim();
}

/** Returns the normalised runs of letters and digits in `text`. */
export function splitNormalizedWords(text: string): string[] {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}
