import { View } from 'react-native';
import Svg from 'react-native-svg';

import { SIGN_DRAWINGS } from './sign-drawings';

interface TrafficSignProps {
  /** The number in the StVO, such as "283", "242.1" or "257-50". */
  signId: string;
  size: number;
}

/** Draws a sign within a square. It is hidden from screen readers, so the surrounding text must name it. */
export function TrafficSign({ signId, size }: TrafficSignProps) {
  const Drawing = SIGN_DRAWINGS[signId];
  if (!Drawing) {
    throw new Error(`signId "${signId}" has no entry in SIGN_DRAWINGS`);
  }
  return (
    <View aria-hidden testID={`traffic-sign-${signId}`}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Drawing />
      </Svg>
    </View>
  );
}
