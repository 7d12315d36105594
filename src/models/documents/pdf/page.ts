// All lengths are PostScript points, measured from the top left corner.

export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;

/** The left margin of 25 mm leaves room for binding. */
export const BODY_LEFT = 71;
export const BODY_RIGHT = 548;
export const BODY_WIDTH = BODY_RIGHT - BODY_LEFT;

export const PRINT_COLORS = {
  text: '#101828',
  secondaryText: '#4A5565',
  rule: '#C4C9D2',
  shading: '#F0F2F5',
  paper: '#FFFFFF',
};

export type FontWeight = 'regular' | 'bold';

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  color: string;
}

export const TEXT_STYLES = {
  title: { size: 19, lineHeight: 25, weight: 'bold', color: PRINT_COLORS.text },
  subtitle: { size: 10.5, lineHeight: 16, weight: 'regular', color: PRINT_COLORS.secondaryText },
  heading: { size: 11.5, lineHeight: 16, weight: 'bold', color: PRINT_COLORS.text },
  body: { size: 10.5, lineHeight: 15.5, weight: 'regular', color: PRINT_COLORS.text },
  bodyBold: { size: 10.5, lineHeight: 15.5, weight: 'bold', color: PRINT_COLORS.text },
  label: { size: 9.5, lineHeight: 15.5, weight: 'regular', color: PRINT_COLORS.secondaryText },
  cell: { size: 9, lineHeight: 13, weight: 'regular', color: PRINT_COLORS.text },
  cellBold: { size: 9, lineHeight: 13, weight: 'bold', color: PRINT_COLORS.text },
  small: { size: 8.5, lineHeight: 12, weight: 'regular', color: PRINT_COLORS.secondaryText },
} satisfies Record<string, TextStyle>;

export interface Point {
  x: number;
  y: number;
}

export interface TextElement extends Point {
  kind: 'text';
  text: string;
  style: TextStyle;
  /** The part of the text that lies at `x`. `y` is the top of the line. */
  anchor: 'start' | 'middle' | 'end';
  /** Clockwise, around `x` and the middle of the line. */
  rotationDegrees?: number;
}

export interface Paint {
  stroke?: string;
  strokeWidth?: number;
  isDashed?: boolean;
  fill?: string;
  fillOpacity?: number;
}

export type PageElement =
  | TextElement
  /** Clipped to the body's width and to `height` from the top of the row. */
  | { kind: 'clippedGroup'; height: number; elements: PageElement[] }
  | ({ kind: 'path'; points: Point[]; isClosed?: boolean } & Paint)
  | ({ kind: 'circle'; radius: number } & Point & Paint)
  | ({ kind: 'image'; dataUri: string; width: number; height: number } & Point);

/** A full-width strip that is never split across pages. The `y` of its elements is relative to its top. */
export interface LayoutRow {
  height: number;
  elements: PageElement[];
  /** Space above the row, dropped at the top of a page. */
  marginTop?: number;
  keepWithNext?: boolean;
  startsPage?: boolean;
  /** Printed first when the row opens a page. */
  repeatedHeader?: LayoutRow;
}

interface PositionedRow {
  top: number;
  row: LayoutRow;
}

export type Page = PositionedRow[];

export function createText(
  text: string,
  style: TextStyle,
  { x, y }: Point,
  anchor: TextElement['anchor'] = 'start',
): TextElement {
  return { kind: 'text', text, style, x, y, anchor };
}

/** Returns one text element for each of `lines`, from `origin` downwards. */
export function stackLines(
  lines: string[],
  style: TextStyle,
  origin: Point,
  anchor?: TextElement['anchor'],
): TextElement[] {
  return lines.map((line, index) =>
    createText(line, style, { x: origin.x, y: origin.y + index * style.lineHeight }, anchor),
  );
}

export function createRule(y: number, stroke = PRINT_COLORS.rule, left = BODY_LEFT, right = BODY_RIGHT): PageElement {
  return {
    kind: 'path',
    points: [
      { x: left, y },
      { x: right, y },
    ],
    stroke,
    strokeWidth: 0.6,
  };
}

/** Returns a rectangle that spans the body's width. */
export function createBox(height: number, paint: Paint): PageElement {
  const points = [
    { x: BODY_LEFT, y: 0 },
    { x: BODY_RIGHT, y: 0 },
    { x: BODY_RIGHT, y: height },
    { x: BODY_LEFT, y: height },
  ];
  return { kind: 'path', points, isClosed: true, ...paint };
}
