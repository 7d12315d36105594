import { getBerlinDate, getBerlinTime } from '@/lib/berlin-time';
import { formatDate, formatDateTime, formatDateWithWeekday, formatDistance, formatDuration } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatPrecinct } from '@/models/addresses/format-address';
import type { PdfField } from '@/models/documents/pdf/blocks';
import { getOperationDurationMs, getTravelDurationMs } from '@/models/operations/lifecycle';
import type { TrackPoint } from '@/models/operations/track';

import { formatFullAddress } from './address-text';
import type { OperationLog } from './operation-log';
import type { TimelineEntry } from './timeline';

export interface ReportRow {
  /** "So., 10.01.2027" on the first row of each day, if the report spans several; otherwise empty. */
  date: string;
  time: string;
  title: string;
  text: string;
}

/** States only what was logged: a value that is unknown has no field. */
export interface Report {
  fields: PdfField[];
  rows: ReportRow[];
  notes: string;
}

function formatExactTime(timestamp: string | null): string | null {
  return (
    timestamp &&
    `${formatDate(getBerlinDate(timestamp))}, ${t('common.units.clockTime', { value: getBerlinTime(timestamp) })}`
  );
}

function formatMaxSpeed({ speedKmh, timestampMs }: TrackPoint): string {
  return t('archive.report.maxSpeed', { value: Math.round(speedKmh ?? 0), time: getBerlinTime(timestampMs) });
}

function buildFields({ operation, vehicles }: OperationLog, fastestPoint: TrackPoint | null): PdfField[] {
  const { address, offenceAt, distanceMeters } = operation;
  const travelMs = getTravelDurationMs(operation);
  const operationMs = getOperationDurationMs(operation);
  const values = [
    ['fileRef', operation.fileRef],
    ['caseNumber', operation.caseNumber],
    ['reason', operation.reason],
    ['offenceAt', offenceAt && formatDateTime(offenceAt)],
    ['location', formatFullAddress(address)],
    ['precinct', address.precinctId && formatPrecinct(address.precinctId)],
    ['startedAt', formatExactTime(operation.startedAt)],
    ['arrivedAt', formatExactTime(operation.arrivedAt)],
    ['endedAt', formatExactTime(operation.endedAt)],
    ['travelDuration', travelMs !== null && formatDuration(travelMs)],
    ['operationDuration', operationMs !== null && formatDuration(operationMs)],
    ['distance', distanceMeters > 0 && formatDistance(distanceMeters)],
    ['maxSpeed', fastestPoint && formatMaxSpeed(fastestPoint)],
    ['vehicles', [...new Set(vehicles.map(({ callSign }) => callSign))].join(', ')],
  ] as const;
  return values.flatMap(([name, value]) => (value ? { label: t(`archive.fields.${name}`), value } : []));
}

function buildRow({ newDate, time, timeZone, title, text, audio }: TimelineEntry): ReportRow {
  const audioText = audio ? t('archive.report.audio', { duration: formatDuration(audio.durationMs) }) : '';
  return {
    date: newDate ? formatDateWithWeekday(newDate) : '',
    time: `${time} ${timeZone}`.trim(),
    title,
    text: `${text} ${audioText}`.trim(),
  };
}

/** Speed appears only if `fastestPoint` is given. */
export function buildReport(log: OperationLog, fastestPoint: TrackPoint | null): Report {
  return {
    fields: buildFields(log, fastestPoint),
    rows: log.timeline.map(buildRow),
    notes: log.operation.notes.trim(),
  };
}

export function formatReportText({ fields, rows, notes }: Report): string {
  const timelineLines = rows
    .flatMap(({ date, time, title, text }) => [date, `${time} ${text ? `${title} – ${text}` : title}`])
    .filter(Boolean);
  const sections = [
    [t('archive.report.title'), ...fields.map(({ label, value }) => `${label}: ${value}`)],
    [t('archive.log.timeline'), ...timelineLines],
    ...(notes ? [[t('archive.fields.notes'), notes]] : []),
  ];
  return sections.map((lines) => lines.join('\n')).join('\n\n');
}
