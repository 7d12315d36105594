/** Colours that users give to shift types and markers. */
export const BASIC_COLORS = {
  amber: '#F59E0B',
  green: '#22C55E',
  indigo: '#6366F1',
  sky: '#0EA5E9',
  red: '#EF4444',
  slate: '#64748B',
};

export const SUPPORTER_COLORS = {
  orange: '#F97316',
  lime: '#84CC16',
  teal: '#14B8A6',
  purple: '#A855F7',
  pink: '#EC4899',
  brown: '#A16207',
};

export type UserColorName = keyof typeof BASIC_COLORS | keyof typeof SUPPORTER_COLORS;
