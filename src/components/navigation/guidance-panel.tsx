import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGuidance } from '@/hooks/navigation/use-guidance';
import type { Operation } from '@/models/operations/operation';

import { ManoeuvreView } from './manoeuvre-view';
import { NoGuidanceView } from './no-guidance-view';
import { SceneView } from './scene-view';

export interface GuidancePanelProps {
  operation: Operation;
  /** A control at the left edge, such as the back button. */
  leading?: ReactNode;
  /** Shrinks the panel to one line, for when the keyboard is open. */
  isCompact?: boolean;
}

/** The top of Active Operation: the next manoeuvre while en route, and the scene after the arrival. */
export function GuidancePanel(props: GuidancePanelProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasGuidance = useGuidance(({ guidance }) => guidance !== null);
  const Content = props.operation.status !== 'enRoute' ? SceneView : hasGuidance ? ManoeuvreView : NoGuidanceView;

  return (
    <View
      testID="guidance-panel"
      className="bg-panel"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isFocused ? <StatusBar style="light" /> : null}
      <Content {...props} />
    </View>
  );
}
