import { escapeHtml } from '@/lib/escape-html';

import {
  BODY_LEFT,
  BODY_WIDTH,
  type FontWeight,
  type Page,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type PageElement,
  type Paint,
  type TextElement,
} from './page';

/** A page that is exactly as tall as the sheet can overflow by rounding and add a blank page. */
const DRAWN_PAGE_HEIGHT = PAGE_HEIGHT - 6;
/** Half of Inter's cap height, in em: the distance from the middle of a line to its baseline. */
const BASELINE_OFFSET = 0.364;
const CSS_FONT_WEIGHTS: Record<FontWeight, number> = { regular: 400, bold: 600 };

function renderAttributes(attributes: Record<string, string | number | undefined>): string {
  return Object.entries(attributes)
    .flatMap(([name, value]) => {
      if (value === undefined) return [];
      return `${name}="${typeof value === 'number' ? Math.round(value * 100) / 100 : escapeHtml(value)}"`;
    })
    .join(' ');
}

function renderPaint({ fill = 'none', fillOpacity, stroke, strokeWidth, isDashed }: Paint): string {
  return renderAttributes({
    fill,
    'fill-opacity': fillOpacity,
    stroke,
    'stroke-width': strokeWidth,
    'stroke-dasharray': isDashed ? '5 3' : undefined,
  });
}

function renderText({ text, style, x, y, anchor, rotationDegrees }: TextElement, top: number): string {
  const middle = top + y + style.lineHeight / 2;
  const attributes = renderAttributes({
    x,
    y: middle + style.size * BASELINE_OFFSET,
    'font-size': style.size,
    'font-weight': CSS_FONT_WEIGHTS[style.weight],
    fill: style.color,
    'text-anchor': anchor,
    transform: rotationDegrees ? `rotate(${rotationDegrees} ${x} ${middle})` : undefined,
  });
  return `<text ${attributes}>${escapeHtml(text)}</text>`;
}

function renderElement(element: PageElement, top: number): string {
  switch (element.kind) {
    case 'text':
      return renderText(element, top);
    case 'clippedGroup': {
      const { height, elements } = element;
      const viewBox = `${BODY_LEFT} 0 ${BODY_WIDTH} ${height}`;
      const attributes = renderAttributes({ x: BODY_LEFT, y: top, width: BODY_WIDTH, height, viewBox });
      return `<svg ${attributes}>${elements.map((child) => renderElement(child, 0)).join('')}</svg>`;
    }
    case 'path': {
      const points = element.points.map(({ x, y }) => `${x.toFixed(2)},${(top + y).toFixed(2)}`).join(' ');
      return `<${element.isClosed ? 'polygon' : 'polyline'} points="${points}" ${renderPaint(element)}/>`;
    }
    case 'circle':
      return `<circle ${renderAttributes({ cx: element.x, cy: top + element.y, r: element.radius })} ${renderPaint(element)}/>`;
    case 'image': {
      const { x, y, width, height, dataUri } = element;
      return `<image ${renderAttributes({ x, y: top + y, width, height })} href="${dataUri}"/>`;
    }
  }
}

function renderPage(page: Page): string {
  const elements = page.flatMap(({ top, row }) => row.elements.map((element) => renderElement(element, top)));
  return `<div class="page"><svg viewBox="0 0 ${PAGE_WIDTH} ${DRAWN_PAGE_HEIGHT}">${elements.join('\n')}</svg></div>`;
}

function renderFontFace(weight: FontWeight, fontBase64: string): string {
  return `@font-face { font-family: DocumentFont; font-weight: ${CSS_FONT_WEIGHTS[weight]}; font-display: swap; src: url(data:font/ttf;base64,${fontBase64}); }`;
}

/**
 * Returns self-contained HTML with one SVG a page. An SVG scales with the sheet's width, so the result does not depend
 * on how a web view converts CSS units. Kerning and ligatures are off because `measureText` adds plain glyph widths.
 */
export function renderHtml(title: string, pages: Page[], fontsBase64: Record<FontWeight, string>): string {
  return `<!DOCTYPE html>
<html lang="de">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
${renderFontFace('regular', fontsBase64.regular)}
${renderFontFace('bold', fontsBase64.bold)}
@page { margin: 0; }
body { margin: 0; }
.page { page-break-inside: avoid; }
.page + .page { page-break-before: always; }
.page > svg { display: block; width: 100%; stroke-linejoin: round; }
text { font-family: DocumentFont, sans-serif; font-feature-settings: "kern" 0, "liga" 0, "calt" 0; text-rendering: geometricPrecision; }
</style>
</head>
<body>
${pages.map(renderPage).join('\n')}
</body>
</html>`;
}
