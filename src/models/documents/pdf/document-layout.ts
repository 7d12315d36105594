import type { PdfBlock, PdfDocument } from './blocks';
import { layOutFigure, layOutSignatures } from './image-layout';
import { type LayoutRow, type Page, TEXT_STYLES } from './page';
import { layOutFooter, layOutHeader, PUNCH_MARK } from './page-frame';
import { paginateRows } from './pagination';
import { layOutSketch } from './sketch-layout';
import { layOutFields, layOutTable } from './table-layout';
import { layOutHeading, layOutText, layOutTitle } from './text-layout';
import type { FontMetrics } from './text-wrapping';

const HEADER_TOP = 38;
const HEADER_MARGIN = 18;
export const BODY_BOTTOM = 780;
const FOOTER_TOP = 792;

function layOutBlock(block: PdfBlock, bodyHeight: number, metrics: FontMetrics): LayoutRow[] {
  switch (block.kind) {
    case 'heading':
      return [layOutHeading(block.text, metrics)];
    case 'paragraph':
    case 'note': {
      const rows = layOutText(block.text, block.kind === 'note' ? TEXT_STYLES.small : TEXT_STYLES.body, metrics);
      return rows.map((row, index) =>
        block.keepWithNext && index === rows.length - 1 ? { ...row, keepWithNext: true } : row,
      );
    }
    case 'fields':
      return layOutFields(block.fields, metrics);
    case 'table':
      return layOutTable(block, metrics);
    case 'figure':
      return [layOutFigure(block, bodyHeight, metrics)];
    case 'signatures':
      return [layOutSignatures(block.signatures, metrics)];
    case 'sketch':
      return layOutSketch(block, metrics);
    case 'pageBreak':
      return [];
  }
}

/** Positions every element of `document` on A4 pages, each with its header and footer. */
export function layOutDocument(document: PdfDocument, metrics: FontMetrics): Page[] {
  const header = layOutHeader(document, metrics);
  const bodyTop = HEADER_TOP + header.height + HEADER_MARGIN;
  const blockRows = document.blocks.flatMap((block, blockIndex) => {
    const rows = layOutBlock(block, BODY_BOTTOM - bodyTop, metrics);
    const followsPageBreak = document.blocks[blockIndex - 1]?.kind === 'pageBreak';
    return rows.map((row, index) => (followsPageBreak && index === 0 ? { ...row, startsPage: true } : row));
  });
  const bodies = paginateRows(
    [layOutTitle(document.title, document.subtitle, metrics), ...blockRows],
    bodyTop,
    BODY_BOTTOM,
  );

  return bodies.map((body, index) => {
    const footer = layOutFooter(document.footerText, document.formatPageNumber(index + 1, bodies.length), metrics);
    return [{ top: HEADER_TOP, row: header }, ...body, { top: FOOTER_TOP, row: footer }, PUNCH_MARK];
  });
}
