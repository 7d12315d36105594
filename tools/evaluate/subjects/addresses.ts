import { groupBy } from '@/lib/group-by';

import { type AddressCase, addressCaseSchema, isExpectedAddress, type PostalAddress } from '../addresses/address-case';
import { openGeocoder } from '../addresses/open-geocoder';
import type { Evaluator, EvaluatorOptions } from '../subject';

const RESULT_COUNT = 5;

interface Output {
  results: PostalAddress[];
}

function describeHits(results: { evaluationCase: AddressCase; output: Output }[]): string {
  const hitCount = results.filter(({ evaluationCase, output }) =>
    isExpectedAddress(output.results[0], evaluationCase.expected),
  ).length;
  return `${hitCount} of ${results.length} (${((100 * hitCount) / results.length).toFixed(1)}%)`;
}

export async function createEvaluator({ packPaths }: EvaluatorOptions): Promise<Evaluator<AddressCase, Output>> {
  if (packPaths.length === 0) {
    throw new Error('The subject "addresses" needs at least one --pack FILE');
  }
  const { geocoder } = await openGeocoder(packPaths);
  return {
    caseSchema: addressCaseSchema,

    async runCase({ query, origin }) {
      const results = (await geocoder.searchOffline(query, origin ?? null)).slice(0, RESULT_COUNT);
      return {
        results: results.map(({ address: { street, houseNumber, postcode, city } }) => ({
          street,
          houseNumber,
          postcode,
          city,
        })),
      };
    },

    describeScore(results) {
      const labelled = results.filter(({ evaluationCase }) => evaluationCase.expected !== undefined);
      const kinds = [...groupBy(labelled, ({ evaluationCase }) => evaluationCase.kind)].filter(
        ([kind]) => kind !== undefined,
      );
      const lines = [
        `Right address first: ${describeHits(labelled)}`,
        ...kinds.map(([kind, group]) => `  ${kind}: ${describeHits(group)}`),
      ];
      return labelled.length > 0 ? lines.join('\n') : null;
    },
  };
}
