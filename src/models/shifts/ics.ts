import type { Shift } from './shift';

/** RFC 5545, section 3.1. */
const MAX_LINE_BYTES = 75;

function formatIcsTimestamp(isoTimestamp: string): string {
  return isoTimestamp.replace(/[-:]|\.\d+/g, '');
}

function escapeIcsText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\p{Cc}+/gu, ' ');
}

/** Breaks `line` between characters, so that no UTF-8 sequence is split. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  if (encoder.encode(line).length <= MAX_LINE_BYTES) {
    return line;
  }
  let folded = '';
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      folded += '\r\n ';
      byteCount = 1;
    }
    folded += character;
    byteCount += characterBytes;
  }
  return folded;
}

function listEventLines({ id, type, plan, absence }: Shift, exportedAt: string): string[] {
  if (!type || !plan || absence) {
    return [];
  }
  return [
    'BEGIN:VEVENT',
    `UID:streifenbuch-${id}`,
    `DTSTAMP:${formatIcsTimestamp(exportedAt)}`,
    `DTSTART:${formatIcsTimestamp(plan.start)}`,
    `DTEND:${formatIcsTimestamp(plan.end)}`,
    foldLine(`SUMMARY:${escapeIcsText(type.name)}`),
    'END:VEVENT',
  ];
}

/** Writes one event per shift with its name and planned times. Days off, absences and all entries stay private. */
export function formatIcs(shifts: readonly Shift[], exportedAt: string): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Streifenbuch//Dienstplan//DE',
    ...shifts.flatMap((shift) => listEventLines(shift, exportedAt)),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
