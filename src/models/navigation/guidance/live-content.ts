import { HOUR_MS } from '@/lib/berlin-time';
import { formatDistance, formatTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { isFixStale } from '@/models/operations/location-fix';
import type { Operation } from '@/models/operations/operation';

import type { ManoeuvreType } from '../routing/route';
import { describeManoeuvreDistance, describeRoad, describeShortAction } from './instructions';
import { getRemainingDurationMs, type GuidanceStep } from './route-progress';

export type LiveSymbol = ManoeuvreType | 'enRoute' | 'onScene' | 'shift';

/** What the lock screen and the watch show. All text is translated; a line may be empty. */
export interface LiveContent {
  symbol: LiveSymbol;
  title: string;
  subtitle: string;
  footer: string;
  /** A few characters for the Dynamic Island. */
  compactText: string;
  /** Replaces the footer once the content is stale. */
  staleText: string;
  /** The content is stale this long after it was sent. */
  validityMs: number;
}

export interface ShiftDisplay {
  /** Such as "Nachtdienst · bis 06:00". */
  title: string;
}

/** It has no field for a name, a reason or a description, so none can reach a locked screen. */
export interface LiveInput {
  nowMs: number;
  operation: (Pick<Operation, 'startedAt' | 'arrivedAt'> & { addressLabel: string }) | null;
  step: GuidanceStep | null;
  shift: ShiftDisplay | null;
  currentAddressLabel: string | null;
  lastFixMs: number | null;
  isAddressHidden: boolean;
  /** True when the system is about to end the display. */
  isExpiring: boolean;
}

const POSITION_VALIDITY_MS = 90_000;
const STATUS_VALIDITY_MS = HOUR_MS;

type LiveLines = Omit<LiveContent, 'staleText'>;

function buildOperationLines(operation: NonNullable<LiveInput['operation']>, input: LiveInput): LiveLines {
  const { step, isAddressHidden, lastFixMs, nowMs } = input;
  const hasSignal = lastFixMs !== null && !isFixStale(lastFixMs, nowMs);
  const address = isAddressHidden ? '' : operation.addressLabel;
  if (operation.arrivedAt === null && step !== null && hasSignal) {
    const distance = describeManoeuvreDistance(step.manoeuvreDistanceMeters);
    const time = formatTime(nowMs + getRemainingDurationMs(step));
    return {
      symbol: step.manoeuvre.type,
      title: joinDetails(distance, describeShortAction(step.manoeuvre)),
      subtitle: isAddressHidden ? '' : describeRoad(step.manoeuvre),
      footer: joinDetails(t('navigation.live.arrival', { time }), address || formatDistance(step.remainingMeters)),
      compactText: distance,
      validityMs: POSITION_VALIDITY_MS,
    };
  }

  const status = operation.arrivedAt === null ? 'enRoute' : 'onScene';
  const time = formatTime(operation.arrivedAt ?? operation.startedAt);
  const hasLostSignal = status === 'enRoute' && step !== null;
  return {
    symbol: status,
    title: t(`navigation.guidance.${status}`),
    subtitle: address,
    footer: hasLostSignal ? t('navigation.guidance.noSignal') : t('navigation.live.since', { time }),
    compactText: time,
    validityMs: STATUS_VALIDITY_MS,
  };
}

function buildShiftLines(shift: ShiftDisplay, input: LiveInput): LiveLines {
  const { currentAddressLabel, lastFixMs } = input;
  const lines = { symbol: 'shift', footer: shift.title, compactText: '' } as const;
  if (input.isAddressHidden || currentAddressLabel === null || lastFixMs === null) {
    const subtitle = input.isAddressHidden ? '' : t('navigation.live.addressUnknown');
    return { ...lines, title: t('navigation.live.onDuty'), subtitle, validityMs: STATUS_VALIDITY_MS };
  }
  const subtitle = isFixStale(lastFixMs, input.nowMs)
    ? t('navigation.live.lastFix', { time: formatTime(lastFixMs) })
    : t('navigation.live.currentAddress');
  return { ...lines, title: currentAddressLabel, subtitle, validityMs: POSITION_VALIDITY_MS };
}

/** Returns the content for both platforms, or null if nothing is to be shown. An operation comes before a shift. */
export function buildLiveContent(input: LiveInput): LiveContent | null {
  const { operation, shift } = input;
  const lines = operation ? buildOperationLines(operation, input) : shift ? buildShiftLines(shift, input) : null;
  if (lines === null) return null;
  const footer = input.isExpiring ? t('navigation.live.expiring') : lines.footer;
  return { ...lines, footer, staleText: t('navigation.live.stale') };
}

export interface SentContent {
  content: LiveContent;
  sentAtMs: number;
}

export const LIVE_UPDATE_INTERVAL_MS = 10_000;

/** A new turn or status goes out at once, other changes every 10 s, and unchanged content before it turns stale. */
export function isLiveUpdateDue(sent: SentContent | null, content: LiveContent, nowMs: number): boolean {
  if (sent === null || sent.content.symbol !== content.symbol) return true;
  const isChanged = JSON.stringify(sent.content) !== JSON.stringify(content);
  // The absolute value covers a clock that was set back.
  return Math.abs(nowMs - sent.sentAtMs) >= (isChanged ? LIVE_UPDATE_INTERVAL_MS : content.validityMs / 2);
}
