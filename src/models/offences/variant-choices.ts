import type { Offence } from './offence';
import { VARIANT_DIMENSIONS, type VariantDimension, type VariantOption } from './variants';

interface VariantChoice {
  /** Null for the offences that have no option in the dimension. */
  option: VariantOption | null;
  /** The offence with this option that is most like the current one. */
  offence: Offence;
}

export interface VariantChoices {
  switches: { dimension: VariantDimension; choices: VariantChoice[] }[];
  /** The dimension in which `tableOffences` differ; null when they are the whole group. */
  tableDimension: VariantDimension | null;
  /** Includes the current offence. */
  tableOffences: Offence[];
}

const MAX_FULL_TABLE_SIZE = 8;
/** The dimensions along which fines rise. The first one that a group has is shown as a table. */
const TABLE_DIMENSIONS: VariantDimension[] = ['excess', 'gap', 'overload', 'duration', 'consequence'];

export function findOption(offence: Offence, dimension: VariantDimension): VariantOption | null {
  return offence.options.find((option) => option.dimension === dimension) ?? null;
}

function countDifferences(first: Offence, second: Offence, dimensions: VariantDimension[]): number {
  return dimensions.filter((dimension) => findOption(first, dimension) !== findOption(second, dimension)).length;
}

function findClosestOffence(
  current: Offence,
  candidates: Offence[],
  switchDimensions: VariantDimension[],
  tableDimension: VariantDimension,
): Offence {
  const getTableIndex = (offence: Offence) => findOption(offence, tableDimension)?.index ?? -1;
  return [...candidates].sort(
    (first, second) =>
      countDifferences(current, first, switchDimensions) - countDifferences(current, second, switchDimensions) ||
      Math.abs(getTableIndex(first) - getTableIndex(current)) -
        Math.abs(getTableIndex(second) - getTableIndex(current)),
  )[0];
}

/** Arranges the group of `current` for the detail screen: a small group as one table, a large one behind switches. */
export function getVariantChoices(current: Offence): VariantChoices {
  const { offences } = current.group;
  const getOptions = (dimension: VariantDimension) => [
    ...new Set(offences.map((offence) => findOption(offence, dimension))),
  ];
  const dimensions = VARIANT_DIMENSIONS.filter((dimension) => getOptions(dimension).length > 1);
  const tableDimension = TABLE_DIMENSIONS.find((dimension) => dimensions.includes(dimension));
  if (offences.length <= MAX_FULL_TABLE_SIZE || tableDimension === undefined) {
    return { switches: [], tableDimension: null, tableOffences: offences };
  }

  const switchDimensions = dimensions.filter((dimension) => dimension !== tableDimension);
  return {
    switches: switchDimensions.map((dimension) => ({
      dimension,
      choices: getOptions(dimension).map((option) => {
        const candidates = offences.filter((offence) => findOption(offence, dimension) === option);
        return { option, offence: findClosestOffence(current, candidates, switchDimensions, tableDimension) };
      }),
    })),
    tableDimension,
    tableOffences: offences.filter((offence) => countDifferences(current, offence, switchDimensions) === 0),
  };
}
