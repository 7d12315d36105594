export interface MotorwayQuery {
  /** Such as "A7". */
  road: string;
  kilometre: number;
  /** The destination as typed, or empty. */
  direction: string;
  /** False when the text can also be a block address of Mannheim, such as "A1 2". */
  isUnambiguous: boolean;
}

const ROAD = /(?:^|[\s,;])(?:bab|autobahn|a)[\s-]*(?:a\s*)?(\d{1,3})(?!\d)/i;
const KILOMETRE = /(?<!\d)(\d{1,3})(?:[.,](\d{1,3}))?(?!\d)/;
const KILOMETRE_WORD = /\b(?:km|kilometer)\b\.?|\bkm(?=\d)|(?<=\d)km\b/i;
const DIRECTION_WORD = /\b(?:fahrtrichtung|richtung|rtg|ri|fr|nach)\b\.?/i;
const FILLER = /\b(?:in|bei|höhe|auf|der)\b|[,;:>→]/gi;

/** Reads "A5 km 570,5 Ri Karlsruhe" with its parts in any order. Returns null without a road and a kilometre. */
export function parseMotorwayQuery(text: string): MotorwayQuery | null {
  const road = ROAD.exec(text);
  const rest = text.replace(ROAD, ' ');
  const kilometre = KILOMETRE.exec(rest);
  if (road === null || kilometre === null) {
    return null;
  }
  const isUnambiguous = kilometre[2] !== undefined || KILOMETRE_WORD.test(rest) || DIRECTION_WORD.test(rest);
  if (!isUnambiguous && road.index > 0) {
    return null;
  }
  const words = rest.replace(KILOMETRE_WORD, ' ').replace(KILOMETRE, ' ').replace(FILLER, ' ');
  const direction = words.split(DIRECTION_WORD).at(-1) ?? '';
  return {
    road: `A${Number(road[1])}`,
    kilometre: Number(`${kilometre[1]}.${kilometre[2] ?? 0}`),
    direction: direction.replace(/\s+/g, ' ').replace(/^[\s.-]+|[\s.-]+$/g, ''),
    isUnambiguous,
  };
}
