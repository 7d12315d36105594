import Svg, { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ManoeuvreType } from '@/models/navigation/routing/route';

/** Paths in a 24 x 24 box, drawn for the right-hand side. `otherRoad` is the branch not to take. */
interface ArrowShape {
  route: string;
  otherRoad?: string;
  hasRing?: boolean;
}

const SLIGHT_TURN = { route: 'M8 21v-7.3a4 4 0 0 1 1.2-2.9L17 3M10.5 3H17v6.5' };
const TURN = { route: 'M5 21v-8a4 4 0 0 1 4-4h11M15 4l5 5-5 5' };
const SHARP_TURN = { route: 'M6 21V6.5a2 2 0 0 1 3.4-1.4L20 15.7M20 9.2v6.5h-6.5' };
const FORK = {
  route: 'M12 21v-7a4 4 0 0 1 1.2-2.8L20 4.4M14.5 4H20.4v5.9',
  otherRoad: 'M12 14a4 4 0 0 0-1.2-2.8L4 4.4',
};
const EXIT = { route: 'M6 21v-1.5a5 5 0 0 1 1.5-3.5L19 4.5M13 4.5h6v6', otherRoad: 'M6 21V3' };
const DESTINATION_PIN = 'M17 14s-4.5-4-4.5-7.2a4.5 4.5 0 0 1 9 0C21.5 10 17 14 17 14zM17 6.8v.01';
const ARRIVAL_BESIDE = { route: `M5.5 21V10M2 13.5 5.5 10 9 13.5${DESTINATION_PIN}` };

const SHAPES: Record<ManoeuvreType, ArrowShape> = {
  slightLeft: SLIGHT_TURN,
  slightRight: SLIGHT_TURN,
  left: TURN,
  right: TURN,
  sharpLeft: SHARP_TURN,
  sharpRight: SHARP_TURN,
  keepLeft: FORK,
  keepRight: FORK,
  rampLeft: EXIT,
  rampRight: EXIT,
  exitLeft: EXIT,
  exitRight: EXIT,
  rampStraight: { route: 'M12 21V3M6.5 8.5 12 3l5.5 5.5' },
  uTurn: { route: 'M19 21V9a5.5 5.5 0 0 0-11 0v9M3.5 13.5 8 18l4.5-4.5' },
  merge: { route: 'M19 21l-6.5-5.5A4 4 0 0 1 11 12.4V3M6 8l5-5 5 5', otherRoad: 'M11 12v9' },
  roundabout: { route: 'M10 22v-4.5a5 5 0 0 0 3.5-8.5L20 2.5M15 2.5h5v5', hasRing: true },
  leaveRoundabout: { route: 'M15 12.5A5 5 0 0 0 13.5 9L20 2.5M15 2.5h5v5', hasRing: true },
  arrive: { route: 'M12 15s-5-4.4-5-8a5 5 0 0 1 10 0c0 3.6-5 8-5 8zM12 7v.01M12 19v3' },
  arriveLeft: ARRIVAL_BESIDE,
  arriveRight: ARRIVAL_BESIDE,
};

const MIRROR_TRANSFORM = 'translate(24 0) scale(-1 1)';

interface ManoeuvreArrowProps {
  type: ManoeuvreType;
  size: number;
}

export function ManoeuvreArrow({ type, size }: ManoeuvreArrowProps) {
  const colors = useThemeColors();
  const { route, otherRoad, hasRing } = SHAPES[type];
  const isMirrored = type === 'left' || type.endsWith('Left');
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <G
        fill="none"
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={isMirrored ? MIRROR_TRANSFORM : undefined}
      >
        <G stroke={colors.onPanelMuted} opacity={0.45}>
          {otherRoad ? <Path d={otherRoad} /> : null}
          {hasRing ? <Circle cx={10} cy={12.5} r={5} /> : null}
        </G>
        <Path d={route} stroke={colors.onPanel} />
      </G>
    </Svg>
  );
}
