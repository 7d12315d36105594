import type { PdfField, TableBlock, TableColumn } from './blocks';
import {
  BODY_LEFT,
  BODY_WIDTH,
  createBox,
  createRule,
  createText,
  type LayoutRow,
  PRINT_COLORS,
  stackLines,
  TEXT_STYLES,
  type TextStyle,
} from './page';
import { type FontMetrics, wrapText } from './text-wrapping';

const CELL_PADDING_X = 5;
const CELL_PADDING_Y = 3.5;
const FIELD_LABEL_WIDTH = 140;
/** A table row with more lines than this may continue on the next page. */
const MAX_UNSPLIT_LINE_COUNT = 8;

interface Cell {
  lines: string[];
  style: TextStyle;
  x: number;
  anchor: 'start' | 'end';
}

function countLines(cells: Cell[]): number {
  return Math.max(1, ...cells.map((cell) => cell.lines.length));
}

/** Returns one layout row for each text line of a table row. */
function layOutCells(cells: Cell[], marginTop: number): LayoutRow[] {
  const lineCount = countLines(cells);
  return Array.from({ length: lineCount }, (_, index) => ({
    height: cells[0].style.lineHeight,
    marginTop: index === 0 ? marginTop : 0,
    keepWithNext: index < lineCount - 1 && (lineCount <= MAX_UNSPLIT_LINE_COUNT || index === 0),
    elements: cells
      .filter((cell) => cell.lines[index])
      .map((cell) => createText(cell.lines[index], cell.style, { x: cell.x, y: 0 }, cell.anchor)),
  }));
}

export function layOutFields(fields: PdfField[], metrics: FontMetrics): LayoutRow[] {
  const { label: labelStyle, body: valueStyle } = TEXT_STYLES;
  return fields
    .filter(({ value }) => value.trim() !== '')
    .flatMap(({ label, value }, index) => {
      const labelLines = wrapText(label, labelStyle, FIELD_LABEL_WIDTH - 10, metrics);
      const valueLines = wrapText(value, valueStyle, BODY_WIDTH - FIELD_LABEL_WIDTH, metrics);
      const cells: Cell[] = [
        { lines: labelLines, style: labelStyle, x: BODY_LEFT, anchor: 'start' },
        { lines: valueLines, style: valueStyle, x: BODY_LEFT + FIELD_LABEL_WIDTH, anchor: 'start' },
      ];
      return layOutCells(cells, index === 0 ? 7 : 2);
    });
}

function createCells(texts: string[], columns: TableColumn[], style: TextStyle, metrics: FontMetrics): Cell[] {
  if (texts.length !== columns.length) {
    throw new Error(`A table row must have ${columns.length} cells, received ${texts.length}`);
  }
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  let right = BODY_LEFT;
  return columns.map((column, index) => {
    const left = right;
    right += (BODY_WIDTH * column.weight) / totalWeight;
    const lines = wrapText(texts[index], style, right - left - 2 * CELL_PADDING_X, metrics);
    return column.align === 'right'
      ? { lines, style, x: right - CELL_PADDING_X, anchor: 'end' }
      : { lines, style, x: left + CELL_PADDING_X, anchor: 'start' };
  });
}

function layOutTableHeader(columns: TableColumn[], metrics: FontMetrics): LayoutRow {
  const cells = createCells(
    columns.map((column) => column.title),
    columns,
    TEXT_STYLES.cellBold,
    metrics,
  );
  const height = countLines(cells) * TEXT_STYLES.cellBold.lineHeight + 2 * CELL_PADDING_Y;
  const texts = cells.flatMap(({ lines, style, x, anchor }) =>
    stackLines(lines, style, { x, y: CELL_PADDING_Y }, anchor),
  );
  return { height, elements: [createBox(height, { fill: PRINT_COLORS.shading }), ...texts] };
}

function layOutTableRow(cells: Cell[], ruleColor: string): LayoutRow[] {
  const rows = layOutCells(cells, CELL_PADDING_Y);
  const lastRow = rows[rows.length - 1];
  lastRow.height += CELL_PADDING_Y;
  lastRow.elements.push(createRule(lastRow.height, ruleColor));
  return rows;
}

/** The header repeats on every page, and the totals never stand alone on one. */
export function layOutTable({ columns, rows, totals }: TableBlock, metrics: FontMetrics): LayoutRow[] {
  const header = layOutTableHeader(columns, metrics);
  const bodyRows = rows.flatMap((texts) =>
    layOutTableRow(createCells(texts, columns, TEXT_STYLES.cell, metrics), PRINT_COLORS.rule),
  );
  if (totals) {
    if (bodyRows.length > 0) bodyRows[bodyRows.length - 1].keepWithNext = true;
    bodyRows.push(...layOutTableRow(createCells(totals, columns, TEXT_STYLES.cellBold, metrics), PRINT_COLORS.text));
  }
  return [
    { ...header, marginTop: 8, keepWithNext: bodyRows.length > 0 },
    ...bodyRows.map((row) => ({ ...row, repeatedHeader: header })),
  ];
}
