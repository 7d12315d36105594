import { Path, Rect } from 'react-native-svg';

import { LETTER_H, LETTER_P } from '../pictograms/symbols';
import { CAR_FRONT } from '../pictograms/vehicles';
import { SIGN_COLORS } from '../sign-colors';
import {
  Lettering,
  NoStoppingDisc,
  PanelFrame,
  Pictogram,
  Placement,
  RoundFrame,
  type SignDrawings,
} from '../sign-parts';

const { white, yellow, green } = SIGN_COLORS;

export const PARKING_SIGNS: SignDrawings = {
  '224': () => (
    <RoundFrame ringColor={green} fieldColor={yellow}>
      <Pictogram shape={LETTER_H} size={50} color={green} />
    </RoundFrame>
  ),
  '229': () => (
    <PanelFrame width={68}>
      <Placement y={35} size={54}>
        <NoStoppingDisc isAbsolute />
      </Placement>
      <Lettering text="TAXI" baseline={89} fontSize={26} color={white} />
    </PanelFrame>
  ),
  '283': () => <NoStoppingDisc isAbsolute />,
  '286': () => <NoStoppingDisc />,
  '314': () => (
    <PanelFrame>
      <Pictogram shape={LETTER_P} x={52} size={70} color={white} />
    </PanelFrame>
  ),
  '315': () => (
    <PanelFrame width={68}>
      <Pictogram shape={LETTER_P} x={41} y={27} size={37} color={white} />
      <Pictogram shape={CAR_FRONT} y={69} size={39} rotation={-8} color={white} />
      <Path d="M24 87H52V82H77V91H24Z" fill={white} />
    </PanelFrame>
  ),
  '318': () => (
    <PanelFrame width={74}>
      <Lettering text="ANKUNFTSZEIT" baseline={15} fontSize={8} color={white} />
      <Path d="M44 20H56L50 41Z" fill={white} />
      <Path d="M35 38Q50 50 65 38L77 50Q50 76 23 50Z" fill={white} />
      <Lettering text="5  6  7" baseline={56} fontSize={12} />
      <Rect x={37} y={67} width={26} height={26} rx={3} fill="none" stroke={white} strokeWidth={1.5} />
      <Pictogram shape={LETTER_P} x={51} y={80} size={18} color={white} />
    </PanelFrame>
  ),
};
