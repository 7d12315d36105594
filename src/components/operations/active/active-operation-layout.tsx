import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/components/common/navigate-back';
import { GuidancePanel } from '@/components/navigation/guidance-panel';
import { IconButton } from '@/components/ui/icon-button';
import { useStopRecordingOnLeave } from '@/hooks/operations/use-stop-recording-on-leave';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import type { OperationRecord } from '@/models/operations/operation-record';

import { LifecycleButtons } from './lifecycle-buttons';
import { OperationMap } from './operation-map';
import { OperationNotices } from './operation-notices';
import { OperationPanel } from './operation-panel';
import { OperationViewContext, useOperationViewState } from './view-state';

const PANEL_HEIGHT_FRACTION = 0.52;
const MAX_PANEL_HEIGHT = 460;
const PANEL_WIDTH_FRACTION = 0.5;
const MAX_PANEL_WIDTH = 460;
/** On a shorter screen, guidance shrinks to one line on the drawing tab. */
const MIN_TALL_SCREEN_HEIGHT = 720;
/** The map continues under the panel's rounded corners. */
const PANEL_OVERLAP = 24;

const styles = StyleSheet.create({ fill: { flex: 1 } });

interface ActiveOperationLayoutProps {
  record: OperationRecord;
}

/** Guidance, map and panel: stacked, or side by side when wide. The tree is the same, so that rotation keeps all state. */
export function ActiveOperationLayout({ record }: ActiveOperationLayoutProps) {
  const { t } = useTranslation();
  const { operation } = record;
  const view = useOperationViewState();
  const isWide = useIsWideLayout();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isTyping = useKeyboardState((state) => state.isVisible) && view.isExpanded;
  const [headerHeight, setHeaderHeight] = useState(0);
  useStopRecordingOnLeave();

  const panelHeight = Math.min(frame.height * PANEL_HEIGHT_FRACTION, MAX_PANEL_HEIGHT);
  const panelWidth = Math.min(frame.width * PANEL_WIDTH_FRACTION, MAX_PANEL_WIDTH);
  const isMapCovered = view.isExpanded && !isWide;
  const needsMapHeight = view.tab === 'drawing' && frame.height < MIN_TALL_SCREEN_HEIGHT;
  const panelFrame = isWide
    ? { top: insets.top, width: panelWidth, paddingRight: insets.right }
    : { top: isMapCovered ? headerHeight : frame.height - panelHeight, left: 0 };
  const lifecycleButtons = isTyping ? null : <LifecycleButtons operation={operation} />;

  return (
    <OperationViewContext value={view}>
      <View className="flex-1 bg-panel">
        <View
          className="flex-1"
          style={isWide ? { marginRight: panelWidth } : { marginBottom: panelHeight - PANEL_OVERLAP }}
        >
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            <GuidancePanel
              operation={operation}
              isCompact={isMapCovered || needsMapHeight}
              leading={
                <IconButton
                  icon={ChevronLeft}
                  color="onPanel"
                  label={t('common.actions.back')}
                  onPress={navigateBack}
                />
              }
            />
            {isTyping ? null : <OperationNotices operation={operation} />}
          </View>
          <View
            testID="operation-map"
            className={isMapCovered ? 'flex-1 opacity-0' : 'flex-1'}
            aria-hidden={isMapCovered}
          >
            <OperationMap record={record} bottomInset={isWide ? 0 : PANEL_OVERLAP} />
          </View>
          {isWide ? (
            <View className="bg-card" style={{ paddingLeft: insets.left }}>
              {lifecycleButtons}
            </View>
          ) : null}
        </View>
        <View
          className={`absolute right-0 bottom-0 overflow-hidden bg-card ${isWide ? 'border-l border-line' : 'rounded-t-3xl'}`}
          style={panelFrame}
        >
          <KeyboardAvoidingView
            behavior="padding"
            // `enabled={false}` would keep the last padding, so a collapsed panel moves the threshold off the screen.
            keyboardVerticalOffset={view.isExpanded ? panelFrame.top : -frame.height}
            style={styles.fill}
          >
            <OperationPanel record={record} isTyping={isTyping} isWide={isWide} />
            {isWide ? <View style={{ height: isTyping ? 0 : insets.bottom }} /> : lifecycleButtons}
          </KeyboardAvoidingView>
        </View>
      </View>
    </OperationViewContext>
  );
}
