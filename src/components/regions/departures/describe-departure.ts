import { getBerlinDate, MINUTE_MS } from '@/lib/berlin-time';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { EscapeRide } from '@/models/regions/departure';
import type { LiveDeparture } from '@/models/regions/realtime';

import type { DepartureDescription } from './departure-row';

function formatCountdown(departureMs: number, nowMs: number): string {
  const minuteCount = Math.floor(departureMs / MINUTE_MS) - Math.floor(nowMs / MINUTE_MS);
  if (minuteCount <= 0) {
    return t('regions.departures.now');
  }
  if (minuteCount < 60) {
    return t('regions.departures.inMinutes', { count: minuteCount });
  }
  return getBerlinDate(departureMs) === getBerlinDate(nowMs) ? '' : t('regions.departures.tomorrow');
}

export function describeLiveDeparture(departure: LiveDeparture, nowMs: number): DepartureDescription {
  const { delayMinutes, isCancelled } = departure;
  const countdown = formatCountdown(departure.expectedMs, nowMs);
  if (isCancelled) {
    return { status: t('regions.departures.cancelled'), tone: 'error', countdown: '', isCancelled };
  }
  if (delayMinutes === null) {
    return { status: t('regions.departures.byTimetable'), tone: 'neutral', countdown };
  }
  if (delayMinutes === 0) {
    return { status: t('regions.departures.onTime'), tone: 'success', countdown };
  }
  const status = t(`regions.departures.${delayMinutes > 0 ? 'delay' : 'early'}`, { count: Math.abs(delayMinutes) });
  return { status, tone: 'warning', countdown };
}

export function describeEscapeRide(
  { scheduledAt, currentStop, hasEnded }: EscapeRide,
  nowMs: number,
): DepartureDescription {
  const departureMs = Date.parse(scheduledAt);
  if (departureMs >= nowMs) {
    return {
      status: t('regions.departures.notDeparted'),
      tone: 'warning',
      countdown: formatCountdown(departureMs, nowMs),
    };
  }
  const key = hasEnded ? 'lastStop' : 'nextStop';
  const status = t(`regions.departures.${key}`, { name: currentStop.name, time: formatTime(currentStop.arrivalAt) });
  return { status, tone: 'neutral', countdown: '' };
}
