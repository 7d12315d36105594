import type { GlyphWidths } from './font-metrics';
import type { FontWeight, TextStyle } from './page';

export type FontMetrics = Record<FontWeight, GlyphWidths>;

/** Characters that the font lacks print in a system font. This width, in em, covers emoji and CJK. */
const FALLBACK_GLYPH_WIDTH = 1.3;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const BREAKING_SPACE = /[^\S\u00a0\u202f]+/g;
const CONTROL_OR_SOFT_HYPHEN = /[\p{Cc}\u00ad]/gu;
/** Matches up to the next break opportunity: after a space, or after a hyphen between letters. */
const SEGMENT = /.+?(?: |\p{L}-(?=\p{L})|$)/gu;

export function measureText(text: string, style: TextStyle, metrics: FontMetrics): number {
  const widths = metrics[style.weight];
  let widthEm = 0;
  for (const character of text) {
    widthEm += widths.get(character.codePointAt(0) ?? 0) ?? FALLBACK_GLYPH_WIDTH;
  }
  return widthEm * style.size;
}

function wrapLine(text: string, style: TextStyle, maxWidth: number, metrics: FontMetrics): string[] {
  const spaceWidth = measureText(' ', style, metrics);
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function appendSegment(segment: string): void {
    const width = measureText(segment, style, metrics);
    const visibleWidth = segment.endsWith(' ') ? width - spaceWidth : width;
    if (visibleWidth > maxWidth && [...segment].length > 1) {
      [...segment].forEach(appendSegment);
      return;
    }
    if (line !== '' && segment !== ' ' && lineWidth + visibleWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += width;
  }

  text.match(SEGMENT)?.forEach(appendSegment);
  return [...lines, line];
}

/**
 * Splits `text` into lines no wider than `maxWidth`. Line breaks are kept, so a blank line becomes an empty string;
 * runs of spaces collapse, and a word that is wider than a line is split.
 */
export function wrapText(text: string, style: TextStyle, maxWidth: number, metrics: FontMetrics): string[] {
  const trimmedText = text.normalize('NFC').trim();
  if (trimmedText === '') return [];
  return trimmedText
    .split(LINE_BREAK)
    .map((line) => line.replaceAll('\t', ' ').replace(CONTROL_OR_SOFT_HYPHEN, '').replace(BREAKING_SPACE, ' ').trim())
    .flatMap((line) => wrapLine(line, style, maxWidth, metrics));
}

/** Returns the first line of `text`, with an ellipsis if more follows. */
export function truncateText(text: string, style: TextStyle, maxWidth: number, metrics: FontMetrics): string {
  const [firstLine = '', ...otherLines] = wrapText(text, style, maxWidth - measureText(' …', style, metrics), metrics);
  return otherLines.length > 0 ? `${firstLine} …` : firstLine;
}
