import { Ellipse, Path, Rect } from 'react-native-svg';

import type { Shape } from '../pictograms/shape';
import { ARROW_U_TURN, ARROW_UP } from '../pictograms/symbols';
import {
  AXLE,
  BICYCLE,
  BICYCLE_REAR,
  BUS,
  CAR_FRONT,
  CAR_REAR,
  MOPED,
  MOTORCYCLE,
  MOTORCYCLE_REAR,
  TRUCK_CHASSIS,
  TRUCK_REAR,
  TRUCK_SIDE,
  TRUCK_WITH_TRAILER,
} from '../pictograms/vehicles';
import { SIGN_COLORS } from '../sign-colors';
import { Lettering, Pictogram, RoundFrame, type SignDrawings, Stroke } from '../sign-parts';

const { white, black, red, blue, orange } = SIGN_COLORS;

const WAVES = 'M31 70q5 -4 9.5 0t9.5 0t9.5 0t9.5 0M31 76q5 -4 9.5 0t9.5 0t9.5 0t9.5 0';

function VehicleBan({ shape, size }: { shape: Shape; size: number }) {
  return (
    <RoundFrame>
      <Pictogram shape={shape} y={49} size={size} />
    </RoundFrame>
  );
}

export const PROHIBITION_SIGNS: SignDrawings = {
  '250': () => <RoundFrame />,
  '251': () => <VehicleBan shape={CAR_FRONT} size={52} />,
  '253': () => <VehicleBan shape={TRUCK_SIDE} size={59} />,
  '254': () => <VehicleBan shape={BICYCLE} size={60} />,
  '255': () => <VehicleBan shape={MOTORCYCLE} size={56} />,
  '257-50': () => <VehicleBan shape={MOPED} size={60} />,
  '257-54': () => <VehicleBan shape={BUS} size={65} />,
  '257-57': () => <VehicleBan shape={TRUCK_WITH_TRAILER} size={66} />,
  '260': () => (
    <RoundFrame>
      <Pictogram shape={MOTORCYCLE} y={32} size={36} />
      <Stroke path="M17 50H83" width={2} color={black} />
      <Pictogram shape={CAR_FRONT} y={67} size={34} />
    </RoundFrame>
  ),
  '261': () => (
    <RoundFrame>
      <Rect x={34} y={27} width={32} height={29} fill={orange} stroke={black} strokeWidth={4} />
      <Pictogram shape={TRUCK_CHASSIS} size={50} />
    </RoundFrame>
  ),
  '262': () => (
    <RoundFrame>
      <Lettering text="5,5t" baseline={64} fontSize={40} widthScale={0.75} />
    </RoundFrame>
  ),
  '263': () => (
    <RoundFrame>
      <Lettering text="8t" baseline={41} fontSize={27} />
      <Pictogram shape={ARROW_UP} y={50} size={14} rotation={180} />
      <Pictogram shape={AXLE} y={64} size={50} />
    </RoundFrame>
  ),
  '264': () => (
    <RoundFrame>
      <Path d="M16 38L26 50L16 62ZM84 38L74 50L84 62Z" fill={black} />
      <Lettering text="2m" baseline={64} fontSize={40} widthScale={0.72} />
    </RoundFrame>
  ),
  '265': () => (
    <RoundFrame>
      <Path d="M38 16L50 28L62 16ZM38 84L50 72L62 84Z" fill={black} />
      <Lettering text="3,8m" baseline={62} fontSize={34} widthScale={0.72} />
    </RoundFrame>
  ),
  '266': () => (
    <RoundFrame>
      <Pictogram shape={TRUCK_SIDE} y={42} size={52} />
      <Lettering text="10m" baseline={73} fontSize={15} />
      <Path d="M23 67L31 62V66H36V69H31V72ZM77 67L69 62V66H64V69H69V72Z" fill={black} />
    </RoundFrame>
  ),
  '267': () => (
    <RoundFrame fieldColor={red}>
      <Rect x={8} y={42} width={84} height={16} fill={white} />
    </RoundFrame>
  ),
  '269': () => (
    <RoundFrame>
      <Ellipse cx={50} cy={35} rx={18} ry={12} fill={orange} stroke={black} strokeWidth={3} />
      <Pictogram shape={TRUCK_CHASSIS} y={40} size={48} />
      <Stroke path={WAVES} width={2.5} color={blue} />
    </RoundFrame>
  ),
  '272': () => (
    <RoundFrame>
      <Pictogram shape={ARROW_U_TURN} size={50} />
      <Stroke path="M16 30L84 70" width={8} color={red} />
    </RoundFrame>
  ),
  '273': () => (
    <RoundFrame>
      <Lettering text="70m" baseline={40} fontSize={20} />
      <Path d="M18 46H43V64H18ZM68 46H82V64H68ZM58 50H66V64H54V57Z" fill={black} />
      <Ellipse cx={33} cy={67} rx={5} ry={5} fill={black} />
      <Ellipse cx={64} cy={67} rx={5} ry={5} fill={black} />
      <Path d="M59 52H64V57H56Z" fill={white} />
    </RoundFrame>
  ),
  '274': () => (
    <RoundFrame>
      <Lettering text="50" baseline={68} fontSize={50} />
    </RoundFrame>
  ),
  '276': () => (
    <RoundFrame>
      <Pictogram shape={CAR_REAR} x={33} size={30} color={red} />
      <Pictogram shape={CAR_REAR} x={67} size={30} />
    </RoundFrame>
  ),
  '277': () => (
    <RoundFrame>
      <Pictogram shape={TRUCK_REAR} x={35} size={35} color={red} />
      <Pictogram shape={CAR_REAR} x={66} y={57} size={28} />
    </RoundFrame>
  ),
  '277.1': () => (
    <RoundFrame>
      <Pictogram shape={CAR_REAR} x={34} size={31} color={red} />
      <Pictogram shape={BICYCLE_REAR} x={65} y={35} size={24} />
      <Stroke path="M53 50H80" width={2} color={black} />
      <Pictogram shape={MOTORCYCLE_REAR} x={65} y={65} size={24} />
    </RoundFrame>
  ),
};
