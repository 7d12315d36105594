import { getBerlinDate, getBerlinOffsetMs, getBerlinTime, HOUR_MS, type IsoDate } from '@/lib/berlin-time';
import { formatDuration, formatTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { AudioClip, DescriptionSubject } from '@/models/operations/description';
import type { Operation } from '@/models/operations/operation';
import type { OperationRecord } from '@/models/operations/operation-record';
import { buildRadioMessage, getSubjectTitle } from '@/models/operations/radio-message';
import type { TrackGap } from '@/models/operations/track';
import type { VehicleDeployment } from '@/models/operations/vehicle';

import { formatFullAddress } from './address-text';

export type TimelineKind =
  | 'offence'
  | 'start'
  | 'arrival'
  | 'end'
  | 'vehicle'
  | 'description'
  | 'map'
  | 'search'
  | 'event'
  | 'system'
  | 'addendum';

export interface TimelineEvent {
  at: string;
  kind: TimelineKind;
  title: string;
  text: string;
  /** The previous version of a description, for highlighting the changes. */
  previousText?: string;
  audio?: AudioClip | null;
  /** True when `at` was reported to the officer instead of read from the clock. */
  isReported?: boolean;
}

export interface TimelineEntry extends TimelineEvent {
  /** "01:12:07" in Berlin time. A reported time has no seconds. */
  time: string;
  /** "MEZ" or "MESZ" on a day when the timeline has both; otherwise empty. */
  timeZone: string;
  /** Set on the first entry of each day, if the timeline spans several. */
  newDate: IsoDate | null;
}

function listStatusEvents({ offenceAt, reason, arrivedAt, arrivalMode, endedAt }: Operation): TimelineEvent[] {
  const events: TimelineEvent[] = [];
  if (offenceAt) {
    events.push({
      at: offenceAt,
      isReported: true,
      kind: 'offence',
      title: t('archive.timeline.offence'),
      text: reason,
    });
  }
  if (arrivedAt) {
    const text = arrivalMode === 'automatic' ? t('archive.timeline.automaticArrival') : '';
    events.push({ at: arrivedAt, kind: 'arrival', title: t('archive.timeline.arrival'), text });
  }
  if (endedAt) events.push({ at: endedAt, kind: 'end', title: t('archive.timeline.end'), text: '' });
  return events;
}

function listVehicleEvents({ callSign, addedAt, releasedAt, tasks }: VehicleDeployment): TimelineEvent[] {
  const createEvent = (at: string, text: string): TimelineEvent => ({ at, kind: 'vehicle', title: callSign, text });
  return [
    createEvent(addedAt, t('archive.timeline.vehicleAdded')),
    ...tasks.map(({ assignedAt, text }) => createEvent(assignedAt, t('archive.timeline.task', { text }))),
    ...(releasedAt ? [createEvent(releasedAt, t('archive.timeline.vehicleReleased'))] : []),
  ];
}

function listDescriptionEvents(subject: DescriptionSubject): TimelineEvent[] {
  const texts = subject.versions.map((version) => buildRadioMessage(subject.kind, version));
  return subject.versions.map(({ savedAt, number, audio }, index) => ({
    at: savedAt,
    kind: 'description',
    title: joinDetails(getSubjectTitle(subject), t('archive.timeline.version', { number })),
    text: texts[index],
    previousText: texts[index - 1],
    audio,
  }));
}

function createGapEvent({ startedAt, endedAt }: TrackGap): TimelineEvent {
  const duration = formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
  return {
    at: startedAt,
    kind: 'system',
    title: t('archive.timeline.gap'),
    text: t('archive.timeline.gapEnd', { time: getBerlinTime(endedAt), duration }),
  };
}

/** Events with equal times keep this order. */
function listEvents(record: OperationRecord, searchEvents: TimelineEvent[]): TimelineEvent[] {
  const { operation } = record;
  return [
    { at: operation.startedAt, kind: 'start', title: t('archive.timeline.start'), text: '' },
    ...searchEvents,
    ...record.vehicles.flatMap(listVehicleEvents),
    ...record.subjects.flatMap(listDescriptionEvents),
    ...record.shapes.map(({ createdAt, kind, label }): TimelineEvent => ({
      at: createdAt,
      kind: 'map',
      title: t(`operations.drawing.tools.${kind}`),
      text: label,
    })),
    ...record.secondaryLocations.map(({ addedAt, address }): TimelineEvent => ({
      at: addedAt,
      kind: 'map',
      title: t('archive.timeline.location'),
      text: formatFullAddress(address),
    })),
    ...record.events.map(({ occurredAt, kind }): TimelineEvent => ({
      at: occurredAt,
      kind: kind === 'arrivalUndone' || kind === 'clockSetBack' ? 'system' : 'event',
      title: t(`operations.events.kinds.${kind}`),
      text: '',
    })),
    ...record.gaps.map(createGapEvent),
    ...listStatusEvents(operation),
    ...record.addenda.map(({ addedAt, text }): TimelineEvent => ({
      at: addedAt,
      kind: 'addendum',
      title: t('archive.timeline.addendum'),
      text,
    })),
  ];
}

/** Returns everything logged for an operation, oldest first. */
export function buildTimeline(record: OperationRecord, searchEvents: TimelineEvent[]): TimelineEntry[] {
  const events = listEvents(record, searchEvents).sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const dates = events.map(({ at }) => getBerlinDate(at));
  const offsets = events.map(({ at }) => getBerlinOffsetMs(at));
  const spansSeveralDays = dates[0] !== dates.at(-1);
  const clockChangeDates = dates.filter(
    (date, index) => date === dates[index - 1] && offsets[index] !== offsets[index - 1],
  );

  return events.map((event, index) => ({
    ...event,
    time: event.isReported ? formatTime(event.at) : getBerlinTime(event.at),
    timeZone: clockChangeDates.includes(dates[index])
      ? t(offsets[index] === HOUR_MS ? 'archive.timeline.standardTime' : 'archive.timeline.summerTime')
      : '',
    newDate: spansSeveralDays && dates[index] !== dates[index - 1] ? dates[index] : null,
  }));
}
