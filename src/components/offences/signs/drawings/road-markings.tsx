import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { ARROW_TURN_RIGHT, ARROW_UP } from '../pictograms/symbols';
import { SIGN_COLORS } from '../sign-colors';
import { Pictogram, type SignDrawings, Stroke } from '../sign-parts';

const { white, asphalt, pavement } = SIGN_COLORS;

/** A road from above. The regulation's perspective sketches are illegible at list size. */
function RoadFrame({ children }: { children: ReactNode }) {
  return (
    <>
      <Rect width={100} height={100} rx={7} fill={pavement} />
      <Rect x={9} width={82} height={100} fill={asphalt} />
      {children}
    </>
  );
}

function createDashedLinePath(x: number): string {
  return `M${x} 5V25M${x} 40V60M${x} 75V95`;
}

export const ROAD_MARKINGS: SignDrawings = {
  '293': () => (
    <RoadFrame>
      <Stroke path="M18 28V72M34 28V72M50 28V72M66 28V72M82 28V72" width={9} />
    </RoadFrame>
  ),
  '294': () => (
    <RoadFrame>
      <Rect width={100} height={26} y={10} fill={asphalt} />
      <Stroke path="M48 44V100" width={4} />
      <Stroke path="M48 50H89" width={12} />
    </RoadFrame>
  ),
  '295': () => (
    <RoadFrame>
      <Stroke path="M50 0V100" width={6} />
      <Stroke path="M15 0V100M85 0V100" width={3} />
    </RoadFrame>
  ),
  '296': () => (
    <RoadFrame>
      <Stroke path={`${createDashedLinePath(44)}M56 0V100`} width={6} />
    </RoadFrame>
  ),
  '297': () => (
    <RoadFrame>
      <Pictogram shape={ARROW_UP} x={29} size={54} color={white} />
      <Stroke path={createDashedLinePath(50)} width={3} />
      <Pictogram shape={ARROW_TURN_RIGHT} x={73} y={55} size={43} color={white} />
    </RoadFrame>
  ),
  '298': () => (
    <RoadFrame>
      <Stroke path="M30 0V58L50 96L70 58V0" width={4} />
      <Stroke path="M30 20L58 1M30 38L70 11M30 56L70 29M37 70L70 47M44 83L63 70" width={6} />
    </RoadFrame>
  ),
  '299': () => (
    <RoadFrame>
      <Stroke path="M90 8H56L86 22L56 36L86 50L56 64L86 78L56 92H90" width={4} />
    </RoadFrame>
  ),
  '340': () => (
    <RoadFrame>
      <Stroke path={createDashedLinePath(50)} width={6} />
    </RoadFrame>
  ),
};
