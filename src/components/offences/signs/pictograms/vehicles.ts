import { createCirclePath, type Shape } from './shape';

function createWheelPath(x: number, y: number, radius: number): string {
  return createCirclePath(x, y, radius) + createCirclePath(x, y, radius * 0.4);
}

const CAR_BODY = 'M24 12H76Q81 12 83 17L92 40Q100 44 100 52V68H0V52Q0 44 8 40L17 17Q19 12 24 12ZM24 19L16 39H84L76 19Z';
const CAR_WHEELS = 'M5 70H20V84Q20 88 16 88H9Q5 88 5 84ZM80 70H95V84Q95 88 91 88H84Q80 88 80 84Z';

export const CAR_REAR: Shape = { fills: [CAR_BODY, CAR_WHEELS] };

export const CAR_FRONT: Shape = {
  fills: [CAR_BODY + createCirclePath(14, 54, 7) + createCirclePath(86, 54, 7), CAR_WHEELS],
};

export const TRUCK_SIDE: Shape = {
  fills: [
    'M33 22H100V59H33Z',
    'M9 32H30V62H98V67H0V48ZM12 37L7 48H24V37Z',
    createWheelPath(18, 71, 9),
    createWheelPath(78, 71, 9),
  ],
};

export const TRUCK_WITH_TRAILER: Shape = {
  fills: [
    'M17 32H56V55H17ZM62 32H100V55H62Z',
    'M4 38H15V57H100V60H0V47ZM6 41L4 47H12V41Z',
    ...[9, 45, 69, 92].map((x) => createWheelPath(x, 63, 5.5)),
  ],
};

/** The chassis from behind; the sign adds the load. */
export const TRUCK_CHASSIS: Shape = {
  fills: [
    'M8 70H92V76H8Z',
    'M10 79H19V100H10ZM21 79H30V100H21ZM70 79H79V100H70ZM81 79H90V100H81Z',
    'M30 86H70V92H30Z',
    'M35 76H40V86H35ZM60 76H65V86H60Z',
    createCirclePath(50, 89, 7),
  ],
};

export const TRUCK_REAR: Shape = { fills: ['M10 0H90V67H10Z', ...(TRUCK_CHASSIS.fills ?? [])] };

export const AXLE: Shape = {
  fills: [
    'M0 34H11V66H0ZM14 34H25V66H14ZM75 34H86V66H75ZM89 34H100V66H89Z',
    'M10 46H90V54H10Z',
    createCirclePath(50, 50, 10),
  ],
};

export const BUS: Shape = {
  fills: [
    'M5 32H95Q100 32 100 38V62H0V46Z' +
      'M8 36L5 48H17V36ZM21 36H33V47H21ZM37 36H49V47H37ZM53 36H65V47H53ZM69 36H81V47H69ZM85 36H96V47H85Z',
    createCirclePath(22, 63, 7.5),
    createCirclePath(75, 63, 7.5),
  ],
};

export const BICYCLE: Shape = {
  strokes: [
    { width: 4.5, path: createCirclePath(20, 62, 18) + createCirclePath(80, 62, 18) },
    { width: 4.5, path: 'M20 62L33 26Q34 21 29 21H22M30 35H65L55 63ZM55 63H80L65 35L68 27M61 26H76' },
  ],
};

export const MOPED: Shape = {
  fills: ['M52 34H72L70 41H54Z', 'M40 58H64V70H44Z'],
  strokes: [
    { width: 5, path: createCirclePath(18, 63, 15) + createCirclePath(82, 63, 15) },
    { width: 5, path: 'M18 63L32 24L42 21M24 32H29M62 40L56 62H82M66 43H96' },
    { width: 9, path: 'M31 38L46 62' },
  ],
};

export const MOTORCYCLE: Shape = {
  fills: [
    createCirclePath(46, 17, 9),
    'M50 26Q62 24 68 38L74 50H94L90 58H72L62 76H40L32 58L18 54L22 42L32 40L42 50H54L50 40Z',
  ],
  strokes: [
    { width: 7, path: createCirclePath(18, 72, 14) + createCirclePath(82, 72, 14) },
    { width: 6, path: 'M18 72L30 42L44 39L54 31M60 72H82' },
  ],
};

export const BICYCLE_REAR: Shape = {
  strokes: [
    { width: 7, path: 'M24 14L36 6H64L76 14M50 6V96M32 74H50M50 62H68' },
    { width: 14, path: 'M44 34H56M50 58V90' },
  ],
};

export const MOTORCYCLE_REAR: Shape = {
  fills: ['M34 26H66L74 48L66 76H34L26 48Z', createCirclePath(50, 14, 11)],
  strokes: [
    { width: 7, path: 'M18 18L34 24H66L82 18' },
    { width: 16, path: 'M50 70V92' },
  ],
};
