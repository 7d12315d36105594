import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { FONT_FAMILY } from '@/lib/theme/colors';

import type { Shape } from './pictograms/shape';
import { SIGN_COLORS } from './sign-colors';

const { white, black, red, blue, grey, outline } = SIGN_COLORS;

/** Drawings in a 100 × 100 box, by sign number. */
export type SignDrawings = Record<string, () => ReactElement>;

interface FrameProps {
  children?: ReactNode;
}

interface PlacementProps {
  /** The centre. */
  x?: number;
  y?: number;
  size: number;
  rotation?: number;
}

/** Scales its children's 100 × 100 box to `size`. */
export function Placement({ x = 50, y = 50, size, rotation = 0, children }: PlacementProps & FrameProps) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${size / 100}) translate(-50 -50)`}>{children}</G>
  );
}

interface PictogramProps extends PlacementProps {
  shape: Shape;
  color?: string;
}

export function Pictogram({ shape, color = black, ...placement }: PictogramProps) {
  return (
    <Placement {...placement}>
      {shape.fills?.map((path) => (
        <Path key={path} d={path} fill={color} fillRule="evenodd" />
      ))}
      {shape.strokes?.map(({ path, width }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Placement>
  );
}

interface LetteringProps {
  /** Part of the prescribed artwork, so it is not translated. */
  text: string;
  x?: number;
  baseline: number;
  fontSize: number;
  /** Below 1 for the narrow typeface of German signs. */
  widthScale?: number;
  color?: string;
}

export function Lettering({ text, x = 50, baseline, fontSize, widthScale = 0.85, color = black }: LetteringProps) {
  return (
    <G transform={`translate(${x} ${baseline}) scale(${widthScale} 1)`}>
      <Text fill={color} fontFamily={FONT_FAMILY} fontSize={fontSize} fontWeight="700" textAnchor="middle">
        {text}
      </Text>
    </G>
  );
}

interface StrokeProps {
  path: string;
  width: number;
  color?: string;
}

export function Stroke({ path, width, color = white }: StrokeProps) {
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} />;
}

interface RoundFrameProps extends FrameProps {
  ringColor?: string;
  fieldColor?: string;
}

export function RoundFrame({ ringColor = red, fieldColor = white, children }: RoundFrameProps) {
  return (
    <>
      <Circle cx={50} cy={50} r={49.4} fill={white} stroke={outline} strokeWidth={0.8} />
      <Circle cx={50} cy={50} r={47.5} fill={ringColor} />
      <Circle cx={50} cy={50} r={36} fill={fieldColor} />
      {children}
    </>
  );
}

export function MandatoryFrame({ children }: FrameProps) {
  return (
    <RoundFrame ringColor={blue} fieldColor={blue}>
      {children}
    </RoundFrame>
  );
}

interface PanelFrameProps extends FrameProps {
  width?: number;
  height?: number;
  color?: string;
}

export function PanelFrame({ width = 99, height = 99, color = blue, children }: PanelFrameProps) {
  const x = (100 - width) / 2;
  const y = (100 - height) / 2;
  return (
    <>
      <Rect x={x} y={y} width={width} height={height} rx={7} fill={white} stroke={outline} strokeWidth={0.8} />
      <Rect x={x + 2.5} y={y + 2.5} width={width - 5} height={height - 5} rx={5} fill={color} />
      {children}
    </>
  );
}

const END_OF_ZONE_STRIPES = 'M4 87L87 4M4 93L93 4M7 96L96 7M13 96L96 13';

interface ZoneFrameProps extends FrameProps {
  caption?: string;
  isEnd?: boolean;
}

/** `children` is the sign shown above the caption, drawn at full size. */
export function ZoneFrame({ caption = 'ZONE', isEnd = false, children }: ZoneFrameProps) {
  return (
    <PanelFrame color={black}>
      <Rect x={5} y={5} width={90} height={90} rx={3} fill={white} />
      <Placement y={40} size={64}>
        {children}
      </Placement>
      <Lettering text={caption} baseline={89} fontSize={caption === 'ZONE' ? 20 : 14} color={isEnd ? grey : black} />
      {isEnd ? <Stroke path={END_OF_ZONE_STRIPES} width={2} color={black} /> : null}
    </PanelFrame>
  );
}

interface NoStoppingDiscProps {
  isAbsolute?: boolean;
  ringColor?: string;
  fieldColor?: string;
}

export function NoStoppingDisc({ isAbsolute = false, ringColor = red, fieldColor = blue }: NoStoppingDiscProps) {
  return (
    <RoundFrame ringColor={ringColor} fieldColor={fieldColor}>
      <Stroke path={isAbsolute ? 'M22 22L78 78M78 22L22 78' : 'M22 22L78 78'} width={10} color={ringColor} />
    </RoundFrame>
  );
}
