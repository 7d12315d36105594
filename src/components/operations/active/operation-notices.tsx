import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useHasDeadlinePassed } from '@/hooks/operations/use-log-clock';
import { useTrackingStatus } from '@/hooks/operations/use-operation';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useLocationAccess } from '@/hooks/operations/use-position';
import { useDependencies, useServices } from '@/hooks/use-app';
import { getBerlinTime } from '@/lib/berlin-time';
import type { ArrivalMode, Operation } from '@/models/operations/operation';
import { MAX_FIX_INTERVAL_MS } from '@/models/operations/track';

import { DoubleTapBoundary } from '../double-tap-boundary';
import { useOperationView } from './view-state';

/** Afterwards, the undo stays in the menu. */
const ARRIVAL_NOTICE_DURATIONS_MS: Record<ArrivalMode, number> = { automatic: 60_000, manual: 15_000 };

const TONES = {
  warning: { root: 'bg-warning-soft', text: 'text-warning', color: 'warning' },
  error: { root: 'bg-error-soft', text: 'text-on-error-soft', color: 'onErrorSoft' },
  info: { root: 'bg-accent-soft', text: 'text-on-accent-soft', color: 'onAccentSoft' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  icon: IconComponent;
  message: string;
  action?: { label: string; onPress(): void };
}

/** A banner across the full width with its action beside the text, which takes the least height from the map. */
function Notice({ tone, icon, message, action }: NoticeProps) {
  const { left } = useSafeAreaInsets();
  const look = TONES[tone];
  return (
    <View
      role="alert"
      className={`min-h-10 flex-row items-center gap-3 ${look.root}`}
      style={{ paddingLeft: left + 16 }}
    >
      <Icon as={icon} color={look.color} />
      <Text variant="secondary" className={`flex-1 py-1.5 ${look.text}`}>
        {message}
      </Text>
      {action ? (
        <Pressable onPress={() => action.onPress()} className="min-h-12 min-w-16 items-end justify-center pr-4">
          <Text variant="label" className={`font-bold underline ${look.text}`}>
            {action.label}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}

interface OperationNoticesProps {
  operation: Operation;
}

function SignalNotice({ operation }: OperationNoticesProps) {
  const { t } = useTranslation();
  const lastFixMs = useTrackingStatus((status) => status.lastFixMs) ?? Date.parse(operation.startedAt);
  const isSignalLost = useHasDeadlinePassed(lastFixMs + MAX_FIX_INTERVAL_MS);
  return isSignalLost ? (
    <Notice
      tone="warning"
      icon={SatelliteDish}
      message={t('operations.tracking.noSignal', { time: getBerlinTime(lastFixMs) })}
    />
  ) : null;
}

function TrackingNotice({ operation }: OperationNoticesProps) {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { position, tracking, drafts } = useServices().operations;
  const access = useLocationAccess();
  const hasFixWriteFailed = useStore(tracking.store, (state) => state.hasWriteFailed);
  const hasDraftWriteFailed = useStore(drafts.store, (state) => state.hasWriteFailed);

  if (hasFixWriteFailed || hasDraftWriteFailed) {
    return <Notice tone="error" icon={CircleAlert} message={t('operations.tracking.writeFailed')} />;
  }
  if (access === null || access === 'granted') {
    return <SignalNotice operation={operation} />;
  }
  const isUndetermined = access === 'undetermined';
  return (
    <Notice
      tone="warning"
      icon={LocateOff}
      message={t(`operations.tracking.${isUndetermined ? 'denied' : access}`)}
      action={{
        label: t(access === 'servicesDisabled' ? 'operations.tracking.enable' : 'operations.tracking.allow'),
        onPress: isUndetermined ? position.requestAccess : links.openSystemSettings,
      }}
    />
  );
}

function ArrivalOffer({ operation }: OperationNoticesProps) {
  const { t } = useTranslation();
  const offeredAt = useTrackingStatus((status) => status.offeredArrivalAt);
  const recordArrival = useOperationCommand((operations, stoppedAt: string) =>
    operations.recordArrival(operation.id, stoppedAt),
  );
  return offeredAt === null ? null : (
    <Notice
      tone="info"
      icon={Flag}
      message={t('operations.lifecycle.offer', { time: getBerlinTime(offeredAt) })}
      action={{ label: t('operations.lifecycle.acceptOffer'), onPress: () => recordArrival.run(offeredAt) }}
    />
  );
}

function ArrivalNotice({ operation, mode }: OperationNoticesProps & { mode: ArrivalMode }) {
  const { t } = useTranslation();
  const undoArrival = useOperationCommand((operations) => operations.undoArrival(operation.id));
  const arrivedAtMs = Date.parse(operation.arrivedAt ?? operation.startedAt);
  const isExpired = useHasDeadlinePassed(arrivedAtMs + ARRIVAL_NOTICE_DURATIONS_MS[mode]);
  return isExpired ? null : (
    <DoubleTapBoundary>
      <Notice
        tone="info"
        icon={Flag}
        message={t(`operations.lifecycle.arrivals.${mode}`)}
        action={{ label: t('common.actions.undo'), onPress: undoArrival.run }}
      />
    </DoubleTapBoundary>
  );
}

/** A recording continues on the other tabs, where it must stay visible. */
function RecordingNotice() {
  const { t } = useTranslation();
  const { recorder } = useServices().operations;
  const { tab } = useOperationView();
  const isRecording = useStore(recorder.store, (state) => state.recording !== null);
  const hasUnsavedClip = useStore(recorder.store, (state) => state.hasUnsavedClip);
  const stopRecording = useOperationCommand(() => recorder.stopRecording());

  return tab !== 'description' && (isRecording || hasUnsavedClip) ? (
    <Notice
      tone="error"
      icon={Mic}
      message={t(isRecording ? 'operations.audio.recording' : 'operations.audio.unsaved')}
      action={{ label: t(isRecording ? 'operations.audio.stop' : 'common.actions.save'), onPress: stopRecording.run }}
    />
  ) : null;
}

function LostRecordingNotice() {
  const { t } = useTranslation();
  const { store } = useServices().operations.recorder;
  const hasLostClip = useStore(store, (state) => state.hasLostClip);
  return hasLostClip ? (
    <Notice
      tone="error"
      icon={MicOff}
      message={t('operations.audio.lost')}
      action={{ label: t('common.actions.close'), onPress: () => store.setState({ hasLostClip: false }) }}
    />
  ) : null;
}

export function OperationNotices({ operation }: OperationNoticesProps) {
  return (
    <>
      <TrackingNotice operation={operation} />
      {operation.status === 'enRoute' ? <ArrivalOffer operation={operation} /> : null}
      {operation.arrivalMode ? <ArrivalNotice operation={operation} mode={operation.arrivalMode} /> : null}
      <RecordingNotice />
      <LostRecordingNotice />
    </>
  );
}
