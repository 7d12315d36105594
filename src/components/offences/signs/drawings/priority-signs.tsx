import { Path, Rect } from 'react-native-svg';

import { ARROW_UP } from '../pictograms/symbols';
import { SIGN_COLORS } from '../sign-colors';
import { Lettering, PanelFrame, Pictogram, Placement, RoundFrame, type SignDrawings } from '../sign-parts';

const { white, black, red, yellow, green, outline } = SIGN_COLORS;

const OCTAGON = 'M29.5 .5H70.5L99.5 29.5V70.5L70.5 99.5H29.5L.5 70.5V29.5Z';
const DIAMOND = 'M50 .5L99.5 50L50 99.5L.5 50Z';

export const PRIORITY_SIGNS: SignDrawings = {
  '201': () => (
    <>
      {[-30, 30].map((rotation) => (
        <Placement key={rotation} size={100} rotation={rotation}>
          <Rect x={42} y={-1} width={16} height={102} fill={white} stroke={outline} strokeWidth={3} />
        </Placement>
      ))}
      {[-30, 30].map((rotation) => (
        <Placement key={rotation} size={100} rotation={rotation}>
          <Rect x={42} y={-1} width={16} height={102} fill={white} />
          <Path d="M42 -1H58V22H42ZM42 78H58V101H42Z" fill={red} />
        </Placement>
      ))}
    </>
  ),
  '205': () => (
    <>
      <Path d="M5 7H95Q101 7 98 13L54 91Q50 97 46 91L2 13Q-1 7 5 7Z" fill={white} stroke={outline} strokeWidth={0.8} />
      <Path
        d="M6 9H94Q98 9 96 13L52.5 89Q50 93 47.5 89L4 13Q2 9 6 9ZM20 19L50 72L80 19Z"
        fill={red}
        fillRule="evenodd"
      />
    </>
  ),
  '206': () => (
    <>
      <Path d={OCTAGON} fill={white} stroke={outline} strokeWidth={0.8} />
      <Placement size={92}>
        <Path d={OCTAGON} fill={red} />
      </Placement>
      <Lettering text="STOP" baseline={65} fontSize={42} widthScale={0.7} color={white} />
    </>
  ),
  '208': () => (
    <RoundFrame>
      <Pictogram shape={ARROW_UP} x={35} size={48} rotation={180} />
      <Pictogram shape={ARROW_UP} x={65} size={48} color={red} />
    </RoundFrame>
  ),
  '306': () => (
    <>
      <Path d={DIAMOND} fill={white} stroke={outline} strokeWidth={0.8} />
      <Placement size={93}>
        <Path d={DIAMOND} fill="none" stroke={black} strokeWidth={2} />
      </Placement>
      <Placement size={58}>
        <Path d={DIAMOND} fill={yellow} stroke={black} strokeWidth={1.5} />
      </Placement>
    </>
  ),
  '720': () => (
    <PanelFrame color={black}>
      <Path d="M10 41H58L41 24L52 13L90 50L52 87L41 76L58 59H10Z" fill={green} stroke={white} strokeWidth={3} />
    </PanelFrame>
  ),
};
