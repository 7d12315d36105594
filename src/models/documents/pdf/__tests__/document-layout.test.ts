import fc from 'fast-check';

import type { BaseFeature } from '@/models/maps/base-tile';
import { offsetCoordinates } from '@/models/maps/coordinates';

import { readFontMetrics } from '../../../../../dev/fakes/documents/node-fonts';
import type { FigureBlock, PdfBlock, PdfDocument } from '../blocks';
import { BODY_BOTTOM, layOutDocument } from '../document-layout';
import { renderHtml } from '../html-rendering';
import { BODY_LEFT, BODY_RIGHT, type Page, type Point } from '../page';
import { BADGE_RADIUS } from '../sketch-badges';
import { measureText } from '../text-wrapping';

const metrics = readFontMetrics();

function layOutBlocks(blocks: PdfBlock[], overrides: Partial<PdfDocument> = {}) {
  const document: PdfDocument = {
    title: 'Titel',
    subtitle: '',
    senderLines: ['PK 23'],
    references: [{ label: 'Az.', value: '023/1K' }],
    footerText: 'Fußzeile',
    formatPageNumber: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
    blocks,
    ...overrides,
  };
  return layOutDocument(document, metrics);
}

const getElements = (page: Page) => page.flatMap(({ row }) => row.elements);
const getTexts = (page: Page) => getElements(page).flatMap((element) => (element.kind === 'text' ? element.text : []));
const getImages = (page: Page) => getElements(page).filter((element) => element.kind === 'image');
/** Omits the header, the footer and the punch mark. */
const getBody = (page: Page) => page.slice(1, -2);
const buildLines = (count: number): PdfBlock => ({ kind: 'paragraph', text: 'Zeile\n'.repeat(count) });

function buildFigure(overrides: Partial<FigureBlock> = {}): FigureBlock {
  const image = { dataUri: 'data:,', widthPx: 1200, heightPx: 1600 };
  return { kind: 'figure', image, title: 'Lichtbild', note: '', caption: 'Tür', figuresPerPage: 2, ...overrides };
}

it('puts the header and the page number on every page', () => {
  const pages = layOutBlocks([buildLines(100)]);

  expect(pages.map(getTexts)).toEqual(
    [1, 2, 3].map((number) => expect.arrayContaining(['PK 23', 'Az. 023/1K', `Seite ${number} von 3`])),
  );
});

it('adds no page for trailing blank lines and page breaks', () => {
  const pages = layOutBlocks([
    { kind: 'paragraph', text: `Ende${'\n'.repeat(200)}` },
    { kind: 'pageBreak' },
    { kind: 'pageBreak' },
  ]);

  expect(pages).toHaveLength(1);
});

it('never ends a page with a heading', () => {
  const lastTexts = [38, 39, 40, 41, 42, 43].map((count) => {
    const [firstPage] = layOutBlocks([buildLines(count), { kind: 'heading', text: 'Überschrift' }, buildLines(5)]);
    return getTexts(getBody(firstPage)).at(-1);
  });

  expect(new Set(lastTexts)).toEqual(new Set(['Zeile']));
});

it('repeats a table header on the next page', () => {
  const rows = Array.from({ length: 50 }, () => ['01:00']);

  const [, secondPage] = layOutBlocks([{ kind: 'table', columns: [{ title: 'Zeit', weight: 1 }], rows }]);

  expect(getTexts(getBody(secondPage)).slice(0, 2)).toEqual(['Zeit', '01:00']);
});

it('rejects a table row with a missing cell', () => {
  expect(() => layOutBlocks([{ kind: 'table', columns: [{ title: 'Zeit', weight: 1 }], rows: [[]] }])).toThrow(
    '1 cells, received 0',
  );
});

it.each([
  [1, [0, 1, 1, 1]],
  [2, [0, 2, 1]],
] as const)('prints %i figures a page', (figuresPerPage, expected) => {
  const figure = buildFigure({ figuresPerPage, caption: 'Beschädigung '.repeat(30) });

  const pages = layOutBlocks([{ kind: 'pageBreak' }, figure, figure, figure]);

  expect(pages.map((page) => getImages(page).length)).toEqual(expected);
});

it('keeps the aspect ratio of a figure', () => {
  const [image] = layOutBlocks([buildFigure()]).flatMap(getImages);

  expect(image.width / image.height).toBeCloseTo(1200 / 1600);
});

it('draws a square of a sketch as a square', () => {
  const corners = [
    [0, 0],
    [200, 0],
    [200, 200],
    [0, 200],
  ];
  const points = corners.map(([east, north]) => offsetCoordinates({ lat: 53.5, lng: 10 }, east, north));

  const [page] = layOutBlocks([{ kind: 'sketch', features: [{ geometry: 'area', points, color: 'red' }] }]);

  const [southWest, , northEast] = getElements(page).flatMap((element) =>
    element.kind === 'path' && element.stroke === 'red' ? element.points : [],
  );
  expect(northEast.x - southWest.x).toBeCloseTo(southWest.y - northEast.y, 0);
});

it.each([
  ['east', 1, 'A 5 →'],
  ['west', -1, '← A 5'],
])('names a carriageway that runs %s through the scene of a sketch', (_direction, sign, expected) => {
  const coordinates = [-0.003, 0.003].map((offset) => [10 + sign * offset, 53.5]);
  const properties = { class: 'motorway' as const, name: 'A 5', isOneWay: true };
  const baseMap: BaseFeature[] = [{ type: 'Feature', properties, geometry: { type: 'LineString', coordinates } }];
  const scene = { geometry: 'point' as const, points: [{ lat: 53.5, lng: 10 }], color: 'red', label: 'Ort' };

  const pages = layOutBlocks([{ kind: 'sketch', features: [scene], baseMap }]);

  expect(renderHtml('', pages, { regular: '', bold: '' })).toContain(`>${expected}<`);
});

describe('a sketch of many points at one position', () => {
  const feature = { geometry: 'point' as const, points: [{ lat: 53.5, lng: 10 }], color: 'red', label: 'Ort' };

  it('covers no number with another', () => {
    const [page] = layOutBlocks([{ kind: 'sketch', features: Array(6).fill(feature) }]);

    const [, { row: sketch }] = getBody(page);
    const numbers = sketch.elements.filter(
      (element) => element.kind === 'text' && /^\d$/.test(element.text),
    ) as Point[];
    const distances = numbers.flatMap(({ x, y }, index) =>
      numbers.slice(index + 1).map((other) => Math.hypot(other.x - x, other.y - y)),
    );
    expect(numbers).toHaveLength(6);
    expect(Math.min(...distances)).toBeGreaterThan(2 * BADGE_RADIUS);
  });

  it('stays with its heading when the legend is longer than a page', () => {
    const sketch: PdfBlock = { kind: 'sketch', features: Array(60).fill(feature) };

    const [firstPage] = layOutBlocks([buildLines(30), { kind: 'heading', text: 'Lageskizze' }, sketch]);

    expect(getTexts(firstPage)).not.toContain('Lageskizze');
  });
});

it('escapes text in the HTML', () => {
  const html = renderHtml('</title>', layOutBlocks([{ kind: 'paragraph', text: '<b> & 5 < 7' }]), {
    regular: '',
    bold: '',
  });

  expect(html).toContain('>&lt;b&gt; &amp; 5 &lt; 7</text>');
  expect(html).toContain('<title>&lt;/title&gt;</title>');
});

describe('for any blocks', () => {
  const buildText = (maxLength: number) => fc.string({ unit: fc.constantFrom(...'aaW  \n'), maxLength, size: 'max' });
  const columns = [
    { title: 'A', weight: 1 },
    { title: 'B', weight: 3, align: 'right' as const },
  ];
  const anyBlock = fc.oneof(
    buildText(80).map((text): PdfBlock => ({ kind: 'heading', text: `H${text}` })),
    buildText(600).map((text): PdfBlock => ({ kind: 'paragraph', text, keepWithNext: true })),
    buildText(600).map((value): PdfBlock => ({ kind: 'fields', fields: [{ label: 'Feld', value }] })),
    fc
      .array(fc.tuple(buildText(20), buildText(600)), { maxLength: 3 })
      .map((rows): PdfBlock => ({ kind: 'table', columns, rows })),
    buildText(400).map((caption) => buildFigure({ caption })),
    fc.constant<PdfBlock>({ kind: 'signatures', signatures: [{ image: null, label: 'Zeugin' }] }),
    fc.constant<PdfBlock>({ kind: 'pageBreak' }),
  );

  function findCounterexample(isValidBody: (body: Page) => boolean) {
    const property = fc.property(fc.array(anyBlock), (blocks) => layOutBlocks(blocks).map(getBody).every(isValidBody));
    return fc.check(property, { seed: 1, numRuns: 60 }).counterexample;
  }

  it('leaves no page blank', () => {
    expect(findCounterexample((body) => getElements(body).length > 0)).toBeNull();
  });

  it('keeps every row above the footer', () => {
    expect(findCounterexample((body) => body.every(({ top, row }) => top + row.height <= BODY_BOTTOM))).toBeNull();
  });

  it('keeps every line between the margins', () => {
    const isInsideMargins = (body: Page) =>
      getElements(body).every((element) => {
        if (element.kind !== 'text') return true;
        const width = measureText(element.text, element.style, metrics);
        const left = element.anchor === 'end' ? element.x - width : element.x;
        return left >= BODY_LEFT && left + width <= BODY_RIGHT + 0.001;
      });

    expect(findCounterexample(isInsideMargins)).toBeNull();
  });
});
