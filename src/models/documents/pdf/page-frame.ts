import type { PdfDocument } from './blocks';
import {
  BODY_LEFT,
  BODY_RIGHT,
  BODY_WIDTH,
  createRule,
  createText,
  type LayoutRow,
  PAGE_HEIGHT,
  type PageElement,
  PRINT_COLORS,
  stackLines,
  TEXT_STYLES,
  type TextStyle,
} from './page';
import { type FontMetrics, truncateText, wrapText } from './text-wrapping';

const SENDER_WIDTH = 290;
const REFERENCES_WIDTH = BODY_WIDTH - SENDER_WIDTH - 14;
const PAGE_NUMBER_WIDTH = 90;

interface HeaderColumn {
  height: number;
  elements: PageElement[];
}

function layOutColumn(
  texts: { text: string; style: TextStyle }[],
  side: 'left' | 'right',
  metrics: FontMetrics,
): HeaderColumn {
  const column: HeaderColumn = { height: 0, elements: [] };
  for (const { text, style } of texts) {
    const lines = wrapText(text, style, side === 'left' ? SENDER_WIDTH : REFERENCES_WIDTH, metrics);
    const origin = { x: side === 'left' ? BODY_LEFT : BODY_RIGHT, y: column.height };
    column.elements.push(...stackLines(lines, style, origin, side === 'left' ? 'start' : 'end'));
    column.height += lines.length * style.lineHeight;
  }
  return column;
}

export function layOutHeader({ senderLines, references }: PdfDocument, metrics: FontMetrics): LayoutRow {
  const getStyle = (index: number) => (index === 0 ? TEXT_STYLES.bodyBold : TEXT_STYLES.small);
  const senderTexts = senderLines.map((text, index) => ({ text, style: getStyle(index) }));
  const referenceTexts = references.map(({ label, value }, index) => ({
    text: `${label} ${value}`,
    style: getStyle(index),
  }));
  const sender = layOutColumn(senderTexts, 'left', metrics);
  const reference = layOutColumn(referenceTexts, 'right', metrics);
  const height = Math.max(sender.height, reference.height) + 7;
  return { height, elements: [...sender.elements, ...reference.elements, createRule(height, PRINT_COLORS.text)] };
}

export function layOutFooter(footerText: string, pageNumberText: string, metrics: FontMetrics): LayoutRow {
  const { small } = TEXT_STYLES;
  return {
    height: 5 + small.lineHeight,
    elements: [
      createRule(0),
      createText(truncateText(footerText, small, BODY_WIDTH - PAGE_NUMBER_WIDTH, metrics), small, {
        x: BODY_LEFT,
        y: 5,
      }),
      createText(pageNumberText, small, { x: BODY_RIGHT, y: 5 }, 'end'),
    ],
  };
}

/** The mark for aligning a hole punch, halfway down the binding margin. */
export const PUNCH_MARK = {
  top: PAGE_HEIGHT / 2,
  row: { height: 0, elements: [createRule(0, PRINT_COLORS.secondaryText, 16, 28)] },
};
