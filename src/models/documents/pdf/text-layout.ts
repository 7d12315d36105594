import {
  BODY_LEFT,
  BODY_WIDTH,
  createRule,
  createText,
  type LayoutRow,
  stackLines,
  TEXT_STYLES,
  type TextStyle,
} from './page';
import { type FontMetrics, wrapText } from './text-wrapping';

const BLOCK_MARGIN = 7;
const BLANK_LINE_MARGIN = 9;
const HEADING_MARGIN = 20;

function splitAtBlankLines(lines: string[]): string[][] {
  const paragraphs: string[][] = [[]];
  for (const line of lines) {
    if (line === '') paragraphs.push([]);
    else paragraphs[paragraphs.length - 1].push(line);
  }
  return paragraphs.filter((paragraph) => paragraph.length > 0);
}

/** Returns one row a line. The first two and the last two lines of each paragraph stay together. */
export function layOutText(text: string, style: TextStyle, metrics: FontMetrics): LayoutRow[] {
  return splitAtBlankLines(wrapText(text, style, BODY_WIDTH, metrics)).flatMap((lines, paragraphIndex) =>
    lines.map((line, index) => ({
      height: style.lineHeight,
      marginTop: index > 0 ? 0 : paragraphIndex > 0 ? BLANK_LINE_MARGIN : BLOCK_MARGIN,
      keepWithNext: lines.length > 1 && (index === 0 || index === lines.length - 2),
      elements: [createText(line, style, { x: BODY_LEFT, y: 0 })],
    })),
  );
}

export function layOutHeading(text: string, metrics: FontMetrics): LayoutRow {
  const lines = wrapText(text, TEXT_STYLES.heading, BODY_WIDTH, metrics);
  const height = lines.length * TEXT_STYLES.heading.lineHeight + 3;
  const elements = [...stackLines(lines, TEXT_STYLES.heading, { x: BODY_LEFT, y: 0 }), createRule(height)];
  return { height, elements, marginTop: HEADING_MARGIN, keepWithNext: true };
}

export function layOutTitle(title: string, subtitle: string, metrics: FontMetrics): LayoutRow {
  const titleLines = wrapText(title, TEXT_STYLES.title, BODY_WIDTH, metrics);
  const subtitleLines = wrapText(subtitle, TEXT_STYLES.subtitle, BODY_WIDTH, metrics);
  const titleHeight = titleLines.length * TEXT_STYLES.title.lineHeight;
  return {
    height: titleHeight + subtitleLines.length * TEXT_STYLES.subtitle.lineHeight + 4,
    elements: [
      ...stackLines(titleLines, TEXT_STYLES.title, { x: BODY_LEFT, y: 0 }),
      ...stackLines(subtitleLines, TEXT_STYLES.subtitle, { x: BODY_LEFT, y: titleHeight }),
    ],
  };
}
