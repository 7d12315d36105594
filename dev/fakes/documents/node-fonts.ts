import { readFileSync } from 'node:fs';

import type { FontFile } from '@/api/documents/dependencies';
import { readGlyphWidths } from '@/models/documents/pdf/font-metrics';
import type { FontWeight } from '@/models/documents/pdf/page';
import type { FontMetrics } from '@/models/documents/pdf/text-wrapping';

const FONT_STYLES: Record<FontWeight, string> = { regular: '400Regular', bold: '600SemiBold' };

export function readFontFile(weight: FontWeight): FontFile {
  const bytes = readFileSync(
    `node_modules/@expo-google-fonts/inter/${FONT_STYLES[weight]}/Inter_${FONT_STYLES[weight]}.ttf`,
  );
  return { bytes, base64: bytes.toString('base64') };
}

export function readFontMetrics(): FontMetrics {
  return { regular: readGlyphWidths(readFontFile('regular').bytes), bold: readGlyphWidths(readFontFile('bold').bytes) };
}
