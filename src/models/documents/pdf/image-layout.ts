import type { FigureBlock, PdfImage, PdfSignature } from './blocks';
import {
  BODY_LEFT,
  BODY_RIGHT,
  BODY_WIDTH,
  createBox,
  createRule,
  createText,
  type LayoutRow,
  type PageElement,
  PRINT_COLORS,
  stackLines,
  TEXT_STYLES,
} from './page';
import { type FontMetrics, wrapText } from './text-wrapping';

const FIGURE_MARGIN = 16;
const CAPTION_MARGIN = 6;
/** A long caption shrinks its image, but not below this height. */
const MIN_FIGURE_IMAGE_HEIGHT = 200;

const SIGNATURE_HEIGHT = 58;
const SIGNATURE_WIDTH = 220;

function fitImage(image: PdfImage, maxWidth: number, maxHeight: number): { width: number; height: number } {
  const scale = Math.min(maxWidth / image.widthPx, maxHeight / image.heightPx);
  return { width: image.widthPx * scale, height: image.heightPx * scale };
}

/** The image and its caption form one row, which fills a whole or half `bodyHeight`. */
export function layOutFigure(figure: FigureBlock, bodyHeight: number, metrics: FontMetrics): LayoutRow {
  const { body, bodyBold, label } = TEXT_STYLES;
  const slotHeight = Math.floor((bodyHeight - (figure.figuresPerPage - 1) * FIGURE_MARGIN) / figure.figuresPerPage);
  const captionLines = wrapText(figure.caption.replace(/\s+/g, ' '), body, BODY_WIDTH, metrics);
  const textHeight = CAPTION_MARGIN + (1 + captionLines.length) * body.lineHeight;
  const size = fitImage(figure.image, BODY_WIDTH, Math.max(MIN_FIGURE_IMAGE_HEIGHT, slotHeight - textHeight));
  const titleTop = size.height + CAPTION_MARGIN;
  return {
    height: Math.max(slotHeight, size.height + textHeight),
    marginTop: FIGURE_MARGIN,
    elements: [
      { kind: 'image', dataUri: figure.image.dataUri, x: BODY_LEFT + (BODY_WIDTH - size.width) / 2, y: 0, ...size },
      createBox(size.height, { stroke: PRINT_COLORS.rule, strokeWidth: 0.6 }),
      createText(figure.title, bodyBold, { x: BODY_LEFT, y: titleTop }),
      createText(figure.note, label, { x: BODY_RIGHT, y: titleTop }, 'end'),
      ...stackLines(captionLines, body, { x: BODY_LEFT, y: titleTop + body.lineHeight }),
    ],
  };
}

function createSignatureMark({ image, remark = '' }: PdfSignature, left: number): PageElement {
  if (!image) return createText(remark, TEXT_STYLES.bodyBold, { x: left, y: SIGNATURE_HEIGHT - 20 });
  const size = fitImage(image, SIGNATURE_WIDTH, SIGNATURE_HEIGHT - 2);
  return { kind: 'image', dataUri: image.dataUri, x: left, y: SIGNATURE_HEIGHT - 2 - size.height, ...size };
}

/** Lays out one or two signatures side by side. */
export function layOutSignatures(signatures: PdfSignature[], metrics: FontMetrics): LayoutRow {
  const { small } = TEXT_STYLES;
  const labelTop = SIGNATURE_HEIGHT + 3;
  const labels = signatures.map(({ label }) => wrapText(label, small, SIGNATURE_WIDTH, metrics));
  return {
    height: labelTop + Math.max(...labels.map((lines) => lines.length)) * small.lineHeight,
    marginTop: 12,
    elements: signatures.flatMap((signature, index) => {
      const left = index === 0 ? BODY_LEFT : BODY_RIGHT - SIGNATURE_WIDTH;
      return [
        createSignatureMark(signature, left),
        createRule(SIGNATURE_HEIGHT, PRINT_COLORS.text, left, left + SIGNATURE_WIDTH),
        ...stackLines(labels[index], small, { x: left, y: labelTop }),
      ];
    }),
  };
}
