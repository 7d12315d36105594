import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useGuidance, useNavigationPreference } from '@/hooks/navigation/use-guidance';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/berlin-time';
import { formatDistance, formatDuration, formatTime, joinDetails } from '@/lib/format';
import {
  describeInstruction,
  describeManoeuvreDistance,
  describeRoad,
  describeShortAction,
} from '@/models/navigation/guidance/instructions';
import { MAX_FIX_AGE_MS } from '@/models/navigation/guidance/live-content';
import type { GuidanceStep } from '@/models/navigation/guidance/route-progress';

import type { GuidancePanelProps } from './guidance-panel';
import { ManoeuvreArrow } from './manoeuvre-arrow';
import { PanelLayout } from './panel-layout';

const CLOCK_INTERVAL_MS = 5000;

function MuteButton() {
  const { t } = useTranslation();
  const [isMuted, setIsMuted] = useNavigationPreference('isVoiceMuted');
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'navigation.guidance.unmute' : 'navigation.guidance.mute')}
      color={isMuted ? 'onPanelMuted' : 'onPanel'}
      className="bg-panel-inset"
      onPress={() => setIsMuted(!isMuted)}
    />
  );
}

function ArrivalEstimate({ step, nowMs }: { step: GuidanceStep; nowMs: number }) {
  const { t } = useTranslation();
  const time = formatTime(nowMs + step.remainingSeconds * 1000);
  const duration = formatDuration(Math.max(1, Math.round(step.remainingSeconds / 60)) * MINUTE_MS);
  const distance = formatDistance(step.remainingMeters);
  return (
    <View
      accessible
      role="group"
      aria-label={t('navigation.guidance.arrivalLabel', { time, duration, distance })}
      className="flex-row flex-wrap items-center gap-x-3"
    >
      <Text variant="strong" isTabular className="text-on-panel">
        {t('common.units.clockTime', { value: time })}
      </Text>
      <Text isTabular className="text-on-panel-muted">
        {joinDetails(duration, distance)}
      </Text>
    </View>
  );
}

export function ManoeuvreView(props: GuidancePanelProps) {
  const { t } = useTranslation();
  const guidance = useGuidance((state) => state.guidance);
  const isRerouting = useGuidance(({ status }) => status === 'rerouting');
  const nowMs = useNow(CLOCK_INTERVAL_MS).getTime();
  if (guidance === null) return null;

  const { step, fix } = guidance;
  const { manoeuvre, followingManoeuvre } = step;
  const hasSignal = nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
  const notice = isRerouting
    ? t('navigation.guidance.rerouting')
    : hasSignal
      ? null
      : t('navigation.guidance.noSignal');
  const distance = describeManoeuvreDistance(step.manoeuvreDistanceMeters);
  const road = describeRoad(manoeuvre);
  const needsAction = road === '' || manoeuvre.exitNumber !== null;
  const target = joinDetails(needsAction && describeShortAction(manoeuvre), road);
  const textColor = notice === null ? 'text-on-panel' : 'text-on-panel-muted';

  return (
    <PanelLayout
      {...props}
      renderSymbol={(size) =>
        hasSignal ? (
          <ManoeuvreArrow type={manoeuvre.type} size={size} />
        ) : (
          <Icon as={SatelliteDish} size={size} color="onPanelMuted" />
        )
      }
      summary={notice ?? joinDetails(distance, target)}
      action={<MuteButton />}
      footer={
        notice === null ? (
          <ArrivalEstimate step={step} nowMs={Math.max(nowMs, fix.timestampMs)} />
        ) : (
          <Text variant="strong" role="status" className="text-on-panel">
            {notice}
          </Text>
        )
      }
    >
      <View accessible role="group" aria-label={`${distance}: ${describeInstruction(manoeuvre)}`}>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text isTabular maxFontSizeMultiplier={1.3} className={`text-[34px]/[40px] font-bold ${textColor}`}>
            {distance}
          </Text>
          {followingManoeuvre !== null && notice === null ? (
            <View className="flex-row items-center gap-1 rounded-md bg-panel-inset px-2 py-1">
              <Text variant="caption" className="font-semibold text-on-panel-muted">
                {t('navigation.guidance.then')}
              </Text>
              <ManoeuvreArrow type={followingManoeuvre.type} size={18} />
            </View>
          ) : null}
        </View>
        <Text numberOfLines={2} maxFontSizeMultiplier={1.3} className={`text-xl font-semibold ${textColor}`}>
          {target}
        </Text>
      </View>
    </PanelLayout>
  );
}
