import { createCirclePath, type Shape } from './shape';

export const WOMAN_WITH_CHILD: Shape = {
  fills: [
    createCirclePath(35, 8, 8),
    'M27 19H43L42 38L54 66H16L28 38Z',
    createCirclePath(70, 46, 7),
    'M63 56H77L78 78H62Z',
  ],
  strokes: [
    { width: 7, path: 'M30 66V96M40 66V96' },
    { width: 6, path: 'M66 78V97M74 78L76 97' },
    { width: 5, path: 'M27 22L19 46M43 22L54 50L64 59M77 59L84 72' },
  ],
};

export const WALKING_PERSON: Shape = {
  fills: [createCirclePath(48, 9, 9)],
  strokes: [
    { width: 17, path: 'M51 29V52' },
    { width: 10, path: 'M48 54L38 74L28 94M54 54L60 75L74 92' },
    { width: 7, path: 'M46 26L38 44L27 52M56 26L68 38L70 54' },
  ],
};

export const RUNNING_CHILD: Shape = {
  fills: [createCirclePath(46, 13, 13)],
  strokes: [
    { width: 20, path: 'M50 38L54 58' },
    { width: 11, path: 'M48 36L30 48L16 42M54 36L76 38L84 50M52 62L34 74L20 92M56 62L66 82L88 84' },
  ],
};

export const HORSE_WITH_RIDER: Shape = {
  fills: [
    createCirclePath(48, 8, 7),
    'M16 18L20 24Q32 26 39 43H70Q85 43 85 57Q85 66 78 68H34Q24 66 24 54L19 40L7 47L2 41L12 26Z',
  ],
  strokes: [
    { width: 11, path: 'M50 22L52 42' },
    { width: 5, path: 'M49 22L42 33L33 35M82 48Q95 42 94 58L97 68' },
    { width: 6, path: 'M30 62L16 72L20 85M36 66L36 82L33 96M70 66L68 80L58 94M79 62L87 79L88 96' },
  ],
};

export const HOUSE: Shape = {
  fills: ['M50 0L100 42H86V100H14V42H0ZM26 46H44V64H26ZM56 46H74V64H56ZM41 74H59V100H41Z'],
};
