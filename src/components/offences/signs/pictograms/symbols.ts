import type { Shape } from './shape';

export const ARROW_UP: Shape = { fills: ['M50 0L78 30V48L57 26V100H43V26L22 48V30Z'] };

export const ARROW_TURN_RIGHT: Shape = {
  fills: ['M14 100V54Q14 22 46 22H62L42 2H60L88 29L60 56H42L62 36H46Q28 36 28 54V100Z'],
};

export const ARROW_STRAIGHT_OR_RIGHT: Shape = {
  fills: [
    'M28 0L48 22V36L34 21V100H22V21L8 36V22Z',
    'M22 92Q22 55 54 55H70L56 41H70L92 61L70 81H56L70 67H54Q34 67 34 92Z',
  ],
};

/** One of the three arrows of a roundabout, which rotate around the centre of the box. */
export const ROUNDABOUT_ARROW: Shape = {
  fills: ['M44 4A46 46 0 0 0 5 44L-6 33V46L9 63L25 46V33L15 44A36 36 0 0 1 44 14Z'],
};

export const ARROW_U_TURN: Shape = {
  fills: ['M90 100L80 90L70 100V42A20 20 0 0 0 30 42V88L20 100L10 88V42A40 40 0 0 1 90 42Z'],
};

export const LETTER_P: Shape = {
  fills: ['M18 0H54A31 31 0 0 1 54 62H35V100H18ZM35 16V46H53A15 15 0 0 0 53 16Z'],
};

export const LETTER_H: Shape = { fills: ['M14 0H31V42H69V0H86V100H69V58H31V100H14Z'] };

export const MOTORWAY: Shape = {
  fills: [
    'M39 0H47L46 33H29ZM53 0H61L71 33H54Z',
    'M0 37H100V43H88V50H80V43H20V50H12V43H0Z',
    'M25 48H45L43 100H8ZM55 48H75L92 100H57Z',
  ],
};
