// Each token is also a class name in kebab case: `onPrimary` is `text-on-primary`.

export const lightColors = {
  screen: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  line: '#E5E7EB',
  lineStrong: '#C4CAD4',
  foreground: '#101828',
  muted: '#5B6474',
  primary: '#334155',
  onPrimary: '#FFFFFF',
  accent: '#155DFC',
  accentSoft: '#EFF6FF',
  onAccentSoft: '#1447E6',
  error: '#DC2626',
  errorSoft: '#FEE2E2',
  onErrorSoft: '#991B1B',
  warning: '#973C00',
  warningSoft: '#FFFBEB',
  warningLine: '#FEE685',
  success: '#166534',
  successSoft: '#DCFCE7',
  highlight: '#FEF3C6',
  /** The manoeuvre panel, dark slate in both themes. */
  panel: '#0F172B',
  panelInset: '#1E2939',
  onPanel: '#FFFFFF',
  onPanelMuted: '#A8B0BD',
  scrim: '#03071299',
  /** Signature pads and page previews, white in both themes. */
  paper: '#FFFFFF',
  ink: '#101828',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

export const darkColors: ThemeColors = {
  ...lightColors,
  screen: '#101828',
  card: '#1E2939',
  inset: '#364153',
  line: '#364153',
  lineStrong: '#5B6678',
  foreground: '#FFFFFF',
  muted: '#A8B0BD',
  primary: '#CBD5E1',
  onPrimary: '#0F172A',
  accent: '#51A2FF',
  accentSoft: '#1C3260',
  onAccentSoft: '#BEDBFF',
  error: '#F87171',
  errorSoft: '#4C1D24',
  onErrorSoft: '#FECACA',
  warning: '#FEE685',
  warningSoft: '#35261F',
  warningLine: '#7B3306',
  success: '#86EFAC',
  successSoft: '#123B2C',
  highlight: '#733E0A',
};

/** Stripes, dots and map features, the same in both themes. Too light for text. */
export const statusColors = {
  enRoute: '#3B82F6',
  onScene: '#22C55E',
  closed: '#64748B',
  incident: '#EF4444',
  searchArea: '#F59E0B',
  staging: '#8B5CF6',
};

export const FONT_FAMILY = 'Inter';
