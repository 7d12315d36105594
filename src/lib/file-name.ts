const MAX_STEM_LENGTH = 100;

/** Builds a file name from text that users typed: "Az. 023/1K" with "pdf" gives "Az-023-1K.pdf". */
export function buildFileName(text: string, extension: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? ['Streifenbuch'];
  return `${[...words.join('-')].slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
}
