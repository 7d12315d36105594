import { join } from 'node:path';

import {
  mdiBus,
  mdiCar,
  mdiFlagVariant,
  mdiGasStation,
  mdiHospital,
  mdiParking,
  mdiShieldStar,
  mdiTrain,
} from '@mdi/js';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/map');
/** Must equal MAP_ICON_SCALE. */
const SCALE = 3;

function drawImage(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * SCALE}" height="${height * SCALE}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

function drawGlyph(path: string, size: number, offset: number): string {
  return `<path d="${path}" fill="#fff" transform="translate(${offset} ${offset}) scale(${size / 24})"/>`;
}

function drawPlate(width: number, height: number, radius: number, color: string): string {
  return `<rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" rx="${radius}" fill="${color}" stroke="#fff"/>`;
}

const drawPoi = (path: string, color: string) =>
  drawImage(20, 20, drawPlate(20, 20, 6, color) + drawGlyph(path, 13, 3.5));

const ICONS = {
  'poi-station': drawPoi(mdiTrain, '#2563EB'),
  'poi-stop': drawPoi(mdiBus, '#64748B'),
  'poi-hospital': drawPoi(mdiHospital, '#E11D48'),
  'poi-police': drawPoi(mdiShieldStar, '#1E3A8A'),
  'poi-fuel': drawPoi(mdiGasStation, '#B45309'),
  'poi-parking': drawPoi(mdiParking, '#6B8FC7'),
  'motorway-sign': drawImage(36, 18, drawPlate(36, 18, 9, '#1D4ED8')),
  'kilometre-sign': drawImage(56, 19, drawPlate(56, 19, 4, '#1E40AF')),
  'one-way': drawImage(
    14,
    8,
    '<path d="M1 4h11M9 1l3 3-3 3" fill="none" stroke="#98A2B3" stroke-width="1.4" stroke-linecap="round" stroke-linejoin="round"/>',
  ),
  heading: drawImage(
    44,
    44,
    '<path d="M22 2l6.5 9.5a13 13 0 0 0-13 0z" fill="#3B82F6" stroke="#fff" stroke-width="1.5" stroke-linejoin="round"/>',
  ),
  'shape-staging': drawImage(24, 24, drawGlyph(mdiCar, 16, 4)),
  'shape-marker': drawImage(24, 24, drawGlyph(mdiFlagVariant, 16, 4)),
};

for (const [name, svg] of Object.entries(ICONS)) {
  void sharp(Buffer.from(svg)).toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}
