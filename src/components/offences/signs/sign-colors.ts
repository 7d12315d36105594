/** Signs keep their colours in both themes. */
export const SIGN_COLORS = {
  white: '#FFFFFF',
  black: '#111111',
  red: '#DA1F26',
  blue: '#0B5CC4',
  yellow: '#FFD500',
  green: '#0A9447',
  orange: '#F58220',
  grey: '#737373',
  asphalt: '#666D78',
  pavement: '#C9CDD4',
  outline: '#9AA0AA',
};
