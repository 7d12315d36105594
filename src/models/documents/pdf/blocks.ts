import type { BaseFeature } from '@/models/maps/base-tile';
import type { Coordinates } from '@/models/maps/coordinates';

export interface PdfField {
  label: string;
  value: string;
}

export interface PdfImage {
  dataUri: string;
  widthPx: number;
  heightPx: number;
}

export interface TableColumn {
  title: string;
  /** The column's share of the table width, relative to the other columns. */
  weight: number;
  align?: 'left' | 'right';
}

export interface TableBlock {
  kind: 'table';
  columns: TableColumn[];
  rows: string[][];
  /** A bold last row. */
  totals?: string[];
}

export interface FigureBlock {
  kind: 'figure';
  image: PdfImage;
  title: string;
  /** Printed to the right of `title`. */
  note: string;
  caption: string;
  figuresPerPage: 1 | 2;
}

export interface PdfSignature {
  /** Null leaves the line free for a pen. */
  image: PdfImage | null;
  /** Printed above the line when there is no image. */
  remark?: string;
  label: string;
}

export interface SketchFeature {
  geometry: 'area' | 'line' | 'point';
  points: Coordinates[];
  color: string;
  isDashed?: boolean;
  /** A feature with a label gets a number in the sketch and a line in its legend. */
  label?: string;
}

export interface SketchBlock {
  kind: 'sketch';
  features: SketchFeature[];
  /** Streets and buildings from a region pack, drawn behind `features`. */
  baseMap?: BaseFeature[];
}

/** All text is plain text: it is wrapped and escaped, never interpreted. */
export type PdfBlock =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph' | 'note'; text: string; keepWithNext?: boolean }
  /** Fields with an empty value are omitted. */
  | { kind: 'fields'; fields: PdfField[] }
  | TableBlock
  | FigureBlock
  | { kind: 'signatures'; signatures: PdfSignature[] }
  | SketchBlock
  | { kind: 'pageBreak' };

/** The kinds of block that the screen can show as well as the PDF. */
export type TextBlock = Extract<PdfBlock, { kind: 'heading' | 'paragraph' | 'note' | 'fields' }>;

export interface PdfDocument {
  title: string;
  subtitle: string;
  /** The left part of every page header. The first line is bold. */
  senderLines: string[];
  /** The right part of every page header. */
  references: PdfField[];
  /** The left part of every page footer. */
  footerText: string;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
  blocks: PdfBlock[];
}
