import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '@/lib/theme/colors';

const FONTS_BY_WEIGHT = { 400: Inter_400Regular, 500: Inter_500Medium, 600: Inter_600SemiBold, 700: Inter_700Bold };

/** On a phone, the expo-font plugin builds these files into the app. */
export async function loadFonts(): Promise<void> {
  const faces = Object.entries(FONTS_BY_WEIGHT).map(
    ([weight, font]) => new FontFace(FONT_FAMILY, `url("${Asset.fromModule(font).uri}")`, { weight }),
  );
  await Promise.all(faces.map(async (face) => document.fonts.add(await face.load())));
}
