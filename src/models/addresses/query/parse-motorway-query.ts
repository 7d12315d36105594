import type { MotorwayQuery } from '@/models/regions/motorway-position';

export interface ParsedMotorwayQuery extends MotorwayQuery {
  /** The words beside the direction, such as "linker Fahrstreifen". */
  detail: string;
  /** False when the text can also be a block address of Mannheim, such as "A1 2". */
  isUnambiguous: boolean;
}

const ROAD = /(?:^|[\s,;])(?:bab|autobahn|a)[\s-]*(?:a\s*)?(\d{1,3})(?!\d)/i;

/** "570,5", also with a space after the comma, or with its metres: "570+500", "570 500". */
const VALUE = String.raw`(?<!\d)(\d{1,3})(?:(?:[.,]|,\s(?=\d{1,3}(?![\d.]))|\s?[+\s]\s?(?=\d{3}))(\d{1,3}))?(?!\d)`;
const UNIT = String.raw`(?:b?km|(?:betriebs)?kilometer)`;
const KILOMETRES_WITH_UNIT = [
  new RegExp(String.raw`\b${UNIT}[\s.:]*${VALUE}`, 'i'),
  new RegExp(String.raw`${VALUE}\s*${UNIT}\b`, 'i'),
];
const BARE_KILOMETRE = new RegExp(VALUE);

const DIRECTION_WORD = String.raw`\b(?:in\s+)?(?:richtungsfahrbahn|(?:fahrt)?richtung|fahrtr|rifa|rfb|rtg|ri|fr|nach)\b\.?|->|[>→]`;
const DIRECTION = new RegExp(String.raw`(?:${DIRECTION_WORD})[\s:]*((?:bad\s+)?[^\s,;]*)`, 'i');
const COMPASS_ADJECTIVE = /(?:\bin\s+)?(nörd|süd|öst|west)l(?:icher?|\.)?\s+(?:fahrt)?richtung/i;
const FILLER = /\b(?:in|bei|höhe|auf|der)\b/gi;

const tidyText = (text: string) => text.replace(/[\s,;:]+/g, ' ').replace(/^[\s.-]+|[\s.-]+$/g, '');

function splitDirection(text: string): Pick<ParsedMotorwayQuery, 'direction' | 'detail'> {
  const match = DIRECTION.exec(text);
  if (match !== null) {
    const detail = text.replace(DIRECTION, ' ');
    const hasContent = tidyText(detail.replace(FILLER, ' ')) !== '';
    return { direction: tidyText(match[1]), detail: hasContent ? tidyText(detail) : '' };
  }
  // "Frankfurt-Karlsruhe" names the origin first.
  const names = tidyText(text.replace(FILLER, ' ')).split(/\s?[-–]\s?/);
  return { direction: names[names.length - 1], detail: '' };
}

/** Reads "A5 km 570,5 Ri Karlsruhe" with its parts in any order. Returns null without a road and a kilometre. */
export function parseMotorwayQuery(text: string): ParsedMotorwayQuery | null {
  const road = ROAD.exec(text);
  const rest = text.replace(ROAD, ' ').replace(COMPASS_ADJECTIVE, ' Richtung $1');
  const pattern = KILOMETRES_WITH_UNIT.find((candidate) => candidate.test(rest)) ?? BARE_KILOMETRE;
  const kilometre = pattern.exec(rest);
  if (road === null || kilometre === null) {
    return null;
  }
  const isUnambiguous = kilometre[2] !== undefined || pattern !== BARE_KILOMETRE || DIRECTION.test(rest);
  // In "Hauptstr 12 a 3", the letter belongs to the house number.
  if (!isUnambiguous && /\d/.test(text.slice(0, road.index))) {
    return null;
  }
  return {
    road: `A${Number(road[1])}`,
    kilometre: Number(`${kilometre[1]}.${kilometre[2] ?? 0}`),
    ...splitDirection(rest.replace(pattern, ' ')),
    isUnambiguous,
  };
}
