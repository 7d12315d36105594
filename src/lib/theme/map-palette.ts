import { statusColors } from '@/lib/theme/colors';

const LIGHT_PALETTE = {
  land: '#F1F0EB',
  site: '#E9E7E4',
  grass: '#D6EBCF',
  forest: '#C4E1BC',
  water: '#B4D7F2',
  building: '#E1DFD8',
  buildingOutline: '#D2CFC6',
  street: '#FFFFFF',
  streetCasing: '#D3CFC4',
  secondary: '#FFFFFF',
  secondaryCasing: '#C9C5BA',
  primary: '#FFF3CF',
  primaryCasing: '#E2CC91',
  motorway: '#FBD9A0',
  motorwayCasing: '#DBA75B',
  path: '#B9B4A5',
  rail: '#B4B7BE',
  label: '#101828',
  streetLabel: '#3F4756',
  secondaryLabel: '#5B6474',
  parkLabel: '#35682F',
  waterLabel: '#25608F',
  precinct: '#4F46E5',
  halo: '#FFFFFF',
};

export type MapPalette = typeof LIGHT_PALETTE;

const DARK_PALETTE: MapPalette = {
  land: '#111A2B',
  site: '#162033',
  grass: '#142D29',
  forest: '#13332A',
  water: '#113355',
  building: '#1D283C',
  buildingOutline: '#28354C',
  street: '#334157',
  streetCasing: '#111A2B',
  secondary: '#42526C',
  secondaryCasing: '#111A2B',
  primary: '#566783',
  primaryCasing: '#111A2B',
  motorway: '#7C7058',
  motorwayCasing: '#111A2B',
  path: '#47566E',
  rail: '#47566E',
  label: '#FFFFFF',
  streetLabel: '#D5DBE5',
  secondaryLabel: '#A8B0BD',
  parkLabel: '#86C5A0',
  waterLabel: '#86B8E8',
  precinct: '#A5B4FC',
  halo: '#111A2B',
};

export const MAP_PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** The same in both themes. */
export const OVERLAY_COLORS = {
  route: statusColors.enRoute,
  routeCasing: '#1D4ED8',
  stalePosition: '#8A93A3',
  incident: statusColors.incident,
  cordon: statusColors.incident,
  cordonLine: statusColors.incident,
  searchArea: statusColors.searchArea,
  staging: statusColors.staging,
  marker: '#0D9488',
  pin: '#475569',
  radius: statusColors.searchArea,
  sectorOpen: statusColors.searchArea,
  sectorAssigned: statusColors.enRoute,
  sectorSearched: statusColors.onScene,
  outline: '#FFFFFF',
};

/** Alternates densities from 0 to 1 and their colours. */
export const HEATMAP_STOPS = [
  0,
  'rgba(250,204,21,0)',
  0.05,
  'rgba(250,204,21,0.5)',
  0.35,
  '#F59E0B',
  0.7,
  '#EF4444',
  1,
  '#B91C1C',
];
