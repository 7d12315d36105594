import { Ellipse, Path } from 'react-native-svg';

import { HORSE_WITH_RIDER, WOMAN_WITH_CHILD } from '../pictograms/figures';
import { ARROW_STRAIGHT_OR_RIGHT, ARROW_TURN_RIGHT, ARROW_UP, ROUNDABOUT_ARROW } from '../pictograms/symbols';
import { BICYCLE, BUS } from '../pictograms/vehicles';
import { SIGN_COLORS } from '../sign-colors';
import { Lettering, MandatoryFrame, PanelFrame, Pictogram, type SignDrawings, Stroke } from '../sign-parts';

const { white, black } = SIGN_COLORS;

const SNOW_CHAIN =
  'M44 14L36 24L42 36L32 50L42 64L36 76L44 86M30 24H36M22 38L30 36H42M20 50H32M22 62L30 64H42M30 76H36M30 24V36L24 50L30 64V76';

export const MANDATORY_SIGNS: SignDrawings = {
  '209': () => (
    <MandatoryFrame>
      <Pictogram shape={ARROW_TURN_RIGHT} x={54} size={66} color={white} />
    </MandatoryFrame>
  ),
  '211': () => (
    <MandatoryFrame>
      <Pictogram shape={ARROW_UP} size={74} rotation={90} color={white} />
    </MandatoryFrame>
  ),
  '214': () => (
    <MandatoryFrame>
      <Pictogram shape={ARROW_STRAIGHT_OR_RIGHT} x={57} size={74} color={white} />
    </MandatoryFrame>
  ),
  '215': () => (
    <MandatoryFrame>
      {[0, 120, 240].map((rotation) => (
        <Pictogram key={rotation} shape={ROUNDABOUT_ARROW} size={74} rotation={rotation} color={white} />
      ))}
    </MandatoryFrame>
  ),
  '220': () => (
    <PanelFrame height={42}>
      <Path d="M7 42H72L69 34L95 50L69 66L72 58H7Z" fill={white} />
      <Lettering text="Einbahnstraße" x={43} baseline={54} fontSize={11} />
    </PanelFrame>
  ),
  '222': () => (
    <MandatoryFrame>
      <Pictogram shape={ARROW_UP} size={74} rotation={135} color={white} />
    </MandatoryFrame>
  ),
  '237': () => (
    <MandatoryFrame>
      <Pictogram shape={BICYCLE} y={48} size={74} color={white} />
    </MandatoryFrame>
  ),
  '238': () => (
    <MandatoryFrame>
      <Pictogram shape={HORSE_WITH_RIDER} y={47} size={68} color={white} />
    </MandatoryFrame>
  ),
  '239': () => (
    <MandatoryFrame>
      <Pictogram shape={WOMAN_WITH_CHILD} y={49} size={72} color={white} />
    </MandatoryFrame>
  ),
  '240': () => (
    <MandatoryFrame>
      <Pictogram shape={WOMAN_WITH_CHILD} y={27} size={40} color={white} />
      <Stroke path="M8 51H92" width={2.5} />
      <Pictogram shape={BICYCLE} y={71} size={50} color={white} />
    </MandatoryFrame>
  ),
  '241': () => (
    <MandatoryFrame>
      <Pictogram shape={BICYCLE} x={28} size={42} color={white} />
      <Stroke path="M53 8V92" width={2.5} />
      <Pictogram shape={WOMAN_WITH_CHILD} x={74} size={45} color={white} />
    </MandatoryFrame>
  ),
  '245': () => (
    <MandatoryFrame>
      <Pictogram shape={BUS} size={78} color={white} />
    </MandatoryFrame>
  ),
  '268': () => (
    <MandatoryFrame>
      <Path d="M44 12H60V88H44A24 38 0 0 1 44 12Z" fill={white} stroke={black} strokeWidth={2.5} />
      <Ellipse cx={60} cy={50} rx={19} ry={38} fill={white} stroke={black} strokeWidth={2.5} />
      <Ellipse cx={61} cy={50} rx={11} ry={24} fill={black} />
      <Ellipse cx={65} cy={50} rx={6} ry={17} fill={white} />
      <Stroke path={SNOW_CHAIN} width={3} color={black} />
    </MandatoryFrame>
  ),
};
