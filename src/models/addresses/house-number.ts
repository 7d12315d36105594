export interface HouseNumber {
  number: number;
  /** Lower-case letters, a sub-number such as "/1", or empty. */
  suffix: string;
}

/** Wider ranges in the source data are mistakes or whole streets; only their ends are indexed. */
const MAX_RANGE_WIDTH = 60;
const MAX_USUAL_SUB_NUMBER = 4;
const PART_PATTERN = /^\D*(\d+)([a-z]*)(?:-(\d*)([a-z]?)|\/(\d+))?/;
/** A slash separates two numbers only next to a letter, as in "69a/69b". */
const LIST_SEPARATOR = /[,;+&]|(?<=[a-z])\/|\/(?=\d+[a-z])/;

function expandNumberRange(first: HouseNumber, last: HouseNumber): HouseNumber[] {
  const width = last.number - first.number;
  const step = width % 2 === 0 ? 2 : 1;
  const covered = [first];
  for (let offset = step; offset < width && width <= MAX_RANGE_WIDTH; offset += step) {
    covered.push({ number: first.number + offset, suffix: '' });
  }
  return width > 0 ? [...covered, last] : covered;
}

function expandLetterRange(first: HouseNumber, lastSuffix: string): HouseNumber[] {
  const letters = [...'abcdefghijklmnopqrstuvwxyz'].filter((letter) => letter > first.suffix && letter <= lastSuffix);
  return [first, ...letters.map((suffix) => ({ number: first.number, suffix }))];
}

function expandPart(part: string): HouseNumber[] {
  const match = PART_PATTERN.exec(part);
  if (match === null) {
    return [];
  }
  const [, digits, suffix, lastDigits, lastSuffix, subNumber] = match;
  const first = { number: Number(digits), suffix };
  if (subNumber !== undefined) {
    // "12/1" is a sub-number in the south-west; "12/14" is also written for two buildings.
    const listed =
      Number(subNumber) === first.number + 2 && first.number > MAX_USUAL_SUB_NUMBER
        ? [first, { number: Number(subNumber), suffix: '' }]
        : [];
    return [{ number: first.number, suffix: `/${subNumber}` }, ...listed];
  }
  if (lastDigits && Number(lastDigits) !== first.number) {
    return expandNumberRange(first, { number: Number(lastDigits), suffix: lastSuffix });
  }
  return lastSuffix ? expandLetterRange(first, lastSuffix) : [first];
}

/** Returns the form in which two spellings of one house number are equal. */
export function normalizeHouseNumber(label: string): string {
  return label.toLowerCase().replace(/[–—]/g, '-').replace(/\s+/g, '');
}

/** Lists the numbers that a label covers: "20-24" gives 20, 22 and 24; "7a-c" gives 7a, 7b and 7c. */
export function expandHouseNumber(label: string): HouseNumber[] {
  return normalizeHouseNumber(label).split(LIST_SEPARATOR).flatMap(expandPart);
}
