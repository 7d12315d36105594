import { Path, Rect } from 'react-native-svg';

import { WALKING_PERSON } from '../pictograms/figures';
import { ARROW_UP, MOTORWAY } from '../pictograms/symbols';
import { CAR_FRONT } from '../pictograms/vehicles';
import { SIGN_COLORS } from '../sign-colors';
import { Lettering, PanelFrame, Pictogram, type SignDrawings, Stroke } from '../sign-parts';

const { white, black, blue, outline } = SIGN_COLORS;

const TUNNEL_STONES =
  'M21 73V57A29 29 0 0 1 79 57V73ZM21 64H27M73 64H79M21 54L27 55M79 54L73 55M27 40L32 44M73 40L68 44M41 29L43 35M59 29L57 35';

export const INFORMATION_SIGNS: SignDrawings = {
  '327': () => (
    <PanelFrame>
      <Rect x={16} y={16} width={68} height={68} fill={white} />
      <Stroke path={TUNNEL_STONES} width={1.5} color={black} />
      <Path d="M27 73V57A23 23 0 0 1 73 57V73Z" fill={black} />
    </PanelFrame>
  ),
  '328': () => (
    <PanelFrame>
      <Rect x={17} y={8} width={66} height={84} fill={white} />
      <Stroke path="M26 10V32M26 39V61M26 68V90M53 39V61" width={4} color={black} />
      <Stroke path="M53 10V32M53 68V90M53 23L74 35V65L53 77" width={5} color={black} />
    </PanelFrame>
  ),
  '330.1': () => (
    <PanelFrame>
      <Pictogram shape={MOTORWAY} size={78} color={white} />
    </PanelFrame>
  ),
  '331.1': () => (
    <PanelFrame>
      <Pictogram shape={CAR_FRONT} size={78} color={white} />
    </PanelFrame>
  ),
  '332': () => (
    <PanelFrame height={84}>
      <Lettering text="Mainz" x={31} baseline={30} fontSize={17} color={white} />
      <Lettering text="Wiesbaden" baseline={48} fontSize={17} color={white} />
      <Pictogram shape={ARROW_UP} y={69} size={34} rotation={45} color={white} />
    </PanelFrame>
  ),
  '333': () => (
    <>
      <Path d="M.5 32H99.5V68H.5Z" fill={white} stroke={outline} strokeWidth={0.8} />
      <Path d="M3 34.5H78L97 50L78 65.5H3Z" fill={blue} />
      <Lettering text="Ausfahrt" x={44} baseline={57} fontSize={20} color={white} />
    </>
  ),
  '350': () => (
    <PanelFrame>
      <Path d="M50 11L92 84H8Z" fill={white} />
      <Path
        d="M25 69H31L25 81H17ZM37 69H42L40 81H32ZM47 69H53L54 81H46ZM58 69H63L68 81H60ZM69 69H75L83 81H75Z"
        fill={black}
      />
      <Pictogram shape={WALKING_PERSON} y={52} size={44} />
    </PanelFrame>
  ),
};
