import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the pause in a double tap, and shorter than the time needed to find a button that has just appeared. */
export const TOUCH_DELAY_MS = 350;

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });

interface DoubleTapBoundaryProps {
  children: ReactNode;
  className?: string;
}

/** Ignores touches just after mounting, so that the second half of a double tap cannot hit what the first one revealed. */
export function DoubleTapBoundary({ children, className }: DoubleTapBoundaryProps) {
  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), TOUCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // Without `collapsable`, the phone would remove this view from the hierarchy later, and a field would lose its focus.
  return (
    <View collapsable={false} className={className} style={acceptsTouches ? undefined : styles.inert}>
      {children}
    </View>
  );
}
