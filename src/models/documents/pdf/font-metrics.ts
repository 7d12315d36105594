// Table layouts: https://learn.microsoft.com/typography/opentype/spec/

/** The advance width, in em, of each code point that a font covers. */
export type GlyphWidths = ReadonlyMap<number, number>;

function findTableOffset(font: DataView, tag: string): number {
  for (let index = 0; index < font.getUint16(4); index += 1) {
    const recordOffset = 12 + index * 16;
    if ([...tag].every((character, position) => font.getUint8(recordOffset + position) === character.charCodeAt(0))) {
      return font.getUint32(recordOffset + 8);
    }
  }
  throw new Error(`fontBytes has no "${tag}" table`);
}

/** Returns the offset of the format 12 subtable, which maps ranges of code points to glyphs. */
function findCharacterMapOffset(font: DataView): number {
  const tableOffset = findTableOffset(font, 'cmap');
  for (let index = 0; index < font.getUint16(tableOffset + 2); index += 1) {
    const subtableOffset = tableOffset + font.getUint32(tableOffset + 8 + index * 8);
    if (font.getUint16(subtableOffset) === 12) return subtableOffset;
  }
  throw new Error('fontBytes has no "cmap" subtable of format 12');
}

/** Reads the advance widths from a TrueType file. */
export function readGlyphWidths(fontBytes: Uint8Array): GlyphWidths {
  const font = new DataView(fontBytes.buffer, fontBytes.byteOffset, fontBytes.byteLength);
  const unitsPerEm = font.getUint16(findTableOffset(font, 'head') + 18);
  const metricCount = font.getUint16(findTableOffset(font, 'hhea') + 34);
  const metricsOffset = findTableOffset(font, 'hmtx');
  const mapOffset = findCharacterMapOffset(font);

  const widths = new Map<number, number>();
  for (let groupIndex = 0; groupIndex < font.getUint32(mapOffset + 12); groupIndex += 1) {
    const groupOffset = mapOffset + 16 + groupIndex * 12;
    const firstCodePoint = font.getUint32(groupOffset);
    const lastCodePoint = font.getUint32(groupOffset + 4);
    const firstGlyph = font.getUint32(groupOffset + 8);
    for (let codePoint = firstCodePoint; codePoint <= lastCodePoint; codePoint += 1) {
      // Glyphs beyond the last metric share its width.
      const metricIndex = Math.min(firstGlyph + codePoint - firstCodePoint, metricCount - 1);
      widths.set(codePoint, font.getUint16(metricsOffset + metricIndex * 4) / unitsPerEm);
    }
  }
  return widths;
}
