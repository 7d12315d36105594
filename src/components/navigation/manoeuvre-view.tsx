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
import { formatDistance, formatDuration, formatTime, joinDetails } from '@/lib/format';
import { roundGuidanceDistance } from '@/models/navigation/guidance/announcements';
import {
  describeInstruction,
  describeManoeuvreDistance,
  describeRoad,
  describeShortAction,
} from '@/models/navigation/guidance/instructions';
import { getRemainingDurationMs, type GuidanceStep } from '@/models/navigation/guidance/route-progress';
import type { Manoeuvre } from '@/models/navigation/routing/route';
import { isFixStale } from '@/models/operations/location-fix';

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
      className="absolute -top-0.5 right-0 bg-panel-inset"
      onPress={() => setIsMuted(!isMuted)}
    />
  );
}

function ArrivalEstimate({ step, nowMs }: { step: GuidanceStep; nowMs: number }) {
  const { t } = useTranslation();
  const durationMs = getRemainingDurationMs(step);
  const time = formatTime(nowMs + durationMs);
  const duration = formatDuration(durationMs);
  const distance = formatDistance(roundGuidanceDistance(step.remainingMeters));
  return (
    <View
      accessible
      role="group"
      aria-label={t('navigation.guidance.arrivalLabel', { time, duration, distance })}
      className="flex-row flex-wrap items-baseline gap-x-2"
    >
      <Text variant="strong" isTabular className="text-on-panel">
        {t('common.units.clockTime', { value: time })}
      </Text>
      <Text variant="secondary" isTabular className="text-on-panel-muted">
        {joinDetails(duration, distance)}
      </Text>
    </View>
  );
}

function ManoeuvreSymbol({ manoeuvre, size }: { manoeuvre: Manoeuvre; size: number }) {
  return (
    <View>
      <ManoeuvreArrow type={manoeuvre.type} size={size} />
      {manoeuvre.exitNumber === null ? null : (
        <View
          aria-hidden
          className="absolute -right-1 -bottom-1 h-5 w-5 items-center justify-center rounded-full bg-on-panel"
        >
          <Text variant="label" allowFontScaling={false} className="font-bold text-panel">
            {manoeuvre.exitNumber}
          </Text>
        </View>
      )}
    </View>
  );
}

function FollowingHint({ manoeuvre }: { manoeuvre: Manoeuvre }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 rounded-md bg-panel-inset px-2 py-1">
      <Text variant="caption" className="font-semibold text-on-panel-muted">
        {t('navigation.guidance.then')}
      </Text>
      <ManoeuvreArrow type={manoeuvre.type} size={18} />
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
  const hasSignal = !isFixStale(fix.timestampMs, nowMs);
  const isCurrent = hasSignal && !isRerouting;
  const notice = t(isRerouting ? 'navigation.guidance.rerouting' : 'navigation.guidance.paused');
  const distance = describeManoeuvreDistance(step.manoeuvreDistanceMeters);
  const target = describeRoad(manoeuvre) || describeShortAction(manoeuvre);
  const textColor = isCurrent ? 'text-on-panel' : 'text-on-panel-muted';

  return (
    <PanelLayout
      {...props}
      renderSymbol={(size) =>
        hasSignal ? (
          <ManoeuvreSymbol manoeuvre={manoeuvre} size={size} />
        ) : (
          <Icon as={SatelliteDish} size={size} color="onPanelMuted" />
        )
      }
      summary={isCurrent ? joinDetails(distance, target) : notice}
      footer={
        isCurrent ? (
          <ArrivalEstimate step={step} nowMs={Math.max(nowMs, fix.timestampMs)} />
        ) : (
          <Text variant="strong" role="status" className="text-on-panel">
            {notice}
          </Text>
        )
      }
    >
      <View accessible role="group" aria-label={`${distance}: ${describeInstruction(manoeuvre)}`}>
        <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 pr-12">
          <Text isTabular maxFontSizeMultiplier={1.3} className={`text-[34px]/[1.18] font-bold ${textColor}`}>
            {distance}
          </Text>
          {followingManoeuvre !== null && isCurrent ? <FollowingHint manoeuvre={followingManoeuvre} /> : null}
        </View>
        <Text numberOfLines={2} maxFontSizeMultiplier={1.3} className={`-mt-1 text-xl font-semibold ${textColor}`}>
          {target}
        </Text>
      </View>
      <MuteButton />
    </PanelLayout>
  );
}
