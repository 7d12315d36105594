import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/api/documents/dependencies';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/models/documents/pdf/page';

const FONT_MODULES = { regular: Inter_400Regular, bold: Inter_600SemiBold };

export const pdfPrinter: PdfPrinter = {
  async loadFont(weight) {
    const { localUri } = await Asset.fromModule(FONT_MODULES[weight]).downloadAsync();
    if (localUri === null) throw new Error(`The font asset of weight "${weight}" has no localUri`);
    const file = new File(localUri);
    return { bytes: await file.bytes(), base64: await file.base64() };
  },
  async printHtml(html) {
    // Without textZoom, Android applies the system's font scale and the measured lines no longer fit.
    const { uri } = await printToFileAsync({ html, width: PAGE_WIDTH, height: PAGE_HEIGHT, textZoom: 100 });
    return uri;
  },
};
