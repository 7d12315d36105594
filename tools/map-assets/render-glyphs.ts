// Renders the glyphs of the offline map from Inter. fontnik is a native module without a Windows build, so npx
// fetches it on demand instead of every `npm ci`.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BUNDLED_FONTS } from '@/lib/map-style/fonts';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/map-glyphs');

const FONT_FILES = {
  [BUNDLED_FONTS.medium[0]]: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  [BUNDLED_FONTS.bold[0]]: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

/** Latin with its extensions, and punctuation such as dashes, quotation marks and the euro sign. */
const CODE_POINT_RANGES = ['0-255', '256-511', '512-767', '8192-8447'];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fontName, fontFile] of Object.entries(FONT_FILES)) {
  const directory = mkdtempSync(join(tmpdir(), 'glyphs-'));
  execFileSync('npx', ['--yes', '--package=fontnik@0.7.7', 'build-glyphs', require.resolve(fontFile), directory], {
    stdio: 'inherit',
  });
  for (const range of CODE_POINT_RANGES) {
    copyFileSync(join(directory, `${range}.pbf`), join(OUTPUT_DIRECTORY, `${fontName}-${range}.pbf`));
  }
  rmSync(directory, { recursive: true });
}
