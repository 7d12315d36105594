import {
  type Offence,
  OFFENCE_TOPICS,
  type OffenceGroup,
  type OffenceGroupDefinition,
  type OffenceTopic,
} from './offence';
import { createVariantOption, type OffenceVariant, type VariantDimension, type VariantOption } from './variants';

export interface OffenceCatalogue {
  /** By topic, and within a topic the common groups first. */
  groups: OffenceGroup[];
  /** In the order of `groups`. */
  offences: Offence[];
  offencesByCode: Map<string, Offence>;
}

const FREQUENCY_ORDER = { common: 0, occasional: 1, rare: 2 };

/** Expands the data files. Equal options are one object, so they can be compared by identity. */
export function buildCatalogue(definitions: Record<OffenceTopic, OffenceGroupDefinition[]>): OffenceCatalogue {
  const optionsByKey = new Map<string, VariantOption>();

  function getOptions(variant: OffenceVariant): VariantOption[] {
    return (Object.entries(variant) as [VariantDimension, string][]).map(([dimension, optionId]) => {
      const key = `${dimension}:${optionId}`;
      const option = optionsByKey.get(key) ?? createVariantOption(dimension, optionId);
      optionsByKey.set(key, option);
      return option;
    });
  }

  function buildGroup(topic: OffenceTopic, { rows, ...description }: OffenceGroupDefinition): OffenceGroup {
    const group: OffenceGroup = { topic, ...description, offences: [] };
    group.offences = rows.map(
      ([code, variant, fineCents, points, drivingBanMonths, probationCategory, signIds, legalBasisParts]) => ({
        code,
        group,
        options: getOptions(variant),
        fineCents,
        points,
        drivingBanMonths,
        probationCategory,
        signIds,
        legalBasis: legalBasisParts.join('; '),
      }),
    );
    return group;
  }

  const groups = OFFENCE_TOPICS.flatMap((topic) =>
    definitions[topic]
      .map((definition) => buildGroup(topic, definition))
      .sort((first, second) => FREQUENCY_ORDER[first.frequency] - FREQUENCY_ORDER[second.frequency]),
  );
  const offences = groups.flatMap((group) => group.offences);
  return { groups, offences, offencesByCode: new Map(offences.map((offence) => [offence.code, offence])) };
}
