import type { MapLayer } from '@/lib/map-style/layer';

/** The font stacks of Mapbox's own styles, whose glyphs are therefore in its cache. */
export const MEDIUM_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];
export const BOLD_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

interface FontStacks {
  medium: string[];
  bold: string[];
}

/** The fonts in assets/map-glyphs, which plugins/with-map-glyphs.js adds to the native apps. */
export const BUNDLED_FONTS: FontStacks = { medium: ['Inter-Medium'], bold: ['Inter-Bold'] };
export const BUNDLED_GLYPH_URL = 'asset://{fontstack}-{range}.pbf';

export function replaceFonts(layers: readonly MapLayer[], { medium, bold }: FontStacks): MapLayer[] {
  return layers.map((layer) => {
    const font = layer.layout?.['text-font'];
    return font ? { ...layer, layout: { ...layer.layout, 'text-font': font === BOLD_FONT ? bold : medium } } : layer;
  });
}
