import { Rect } from 'react-native-svg';

import { HOUSE, RUNNING_CHILD, WALKING_PERSON, WOMAN_WITH_CHILD } from '../pictograms/figures';
import type { Shape } from '../pictograms/shape';
import { LETTER_P } from '../pictograms/symbols';
import { BICYCLE, CAR_FRONT } from '../pictograms/vehicles';
import { SIGN_COLORS } from '../sign-colors';
import {
  Lettering,
  NoStoppingDisc,
  PanelFrame,
  Pictogram,
  RoundFrame,
  type SignDrawings,
  Stroke,
  ZoneFrame,
} from '../sign-parts';

const { white, black, red, blue, grey } = SIGN_COLORS;

interface ZoneProps {
  isEnd?: boolean;
}

function ReservedZone({ shape, caption, isEnd }: ZoneProps & { shape: Shape; caption?: string }) {
  const color = isEnd ? grey : blue;
  return (
    <ZoneFrame caption={caption} isEnd={isEnd}>
      <Rect x={1} y={1} width={98} height={98} rx={49} fill={color} />
      <Pictogram shape={shape} y={48} size={75} color={white} />
    </ZoneFrame>
  );
}

function LowEmissionZone({ isEnd }: ZoneProps) {
  return (
    <ZoneFrame isEnd={isEnd}>
      <RoundFrame ringColor={isEnd ? grey : red}>
        <Lettering text="Umwelt" baseline={58} fontSize={22} color={isEnd ? grey : black} />
      </RoundFrame>
    </ZoneFrame>
  );
}

function ParkingZone({ isEnd }: ZoneProps) {
  return (
    <ZoneFrame isEnd={isEnd}>
      <Rect x={5} y={5} width={90} height={90} rx={6} fill={isEnd ? grey : blue} />
      <Pictogram shape={LETTER_P} x={52} size={66} color={white} />
    </ZoneFrame>
  );
}

function TrafficCalmedArea({ isEnd }: ZoneProps) {
  return (
    <PanelFrame height={70}>
      <Pictogram shape={WALKING_PERSON} x={20} y={54} size={48} color={white} />
      <Pictogram shape={CAR_FRONT} x={47} y={33} size={22} color={white} />
      <Pictogram shape={HOUSE} x={81} y={35} size={26} color={white} />
      <Pictogram shape={RUNNING_CHILD} x={58} y={66} size={26} color={white} />
      <Rect x={38} y={73} width={6} height={6} rx={3} fill={white} />
      <Stroke path="M63 40Q63 50 72 56L92 70" width={2} />
      {isEnd ? <Stroke path="M5 80L95 20" width={8} color={red} /> : null}
    </PanelFrame>
  );
}

export const ZONE_SIGNS: SignDrawings = {
  '242.1': () => <ReservedZone shape={WOMAN_WITH_CHILD} />,
  '242.2': () => <ReservedZone shape={WOMAN_WITH_CHILD} isEnd />,
  '244.1': () => <ReservedZone shape={BICYCLE} caption="Fahrradstraße" />,
  '244.2': () => <ReservedZone shape={BICYCLE} caption="Fahrradstraße" isEnd />,
  '244.3': () => <ReservedZone shape={BICYCLE} />,
  '270.1': () => <LowEmissionZone />,
  '270.2': () => <LowEmissionZone isEnd />,
  '290.1': () => (
    <ZoneFrame>
      <NoStoppingDisc />
    </ZoneFrame>
  ),
  '290.2': () => (
    <ZoneFrame isEnd>
      <NoStoppingDisc ringColor={grey} fieldColor={white} />
    </ZoneFrame>
  ),
  '314.1': () => <ParkingZone />,
  '314.2': () => <ParkingZone isEnd />,
  '325.1': () => <TrafficCalmedArea />,
  '325.2': () => <TrafficCalmedArea isEnd />,
};
