import { z } from 'zod';

import { formatProvisions } from '@/models/offences/criminal-offence';
import { formatOffenceTitle } from '@/models/offences/offence';

import { startTestApp, stopTestApps } from '../../../dev/testing/test-app';
import type { Evaluator } from '../subject';

const RESULT_COUNT = 5;

const caseSchema = z.object({ query: z.string(), expectedCodes: z.array(z.coerce.string()).optional() });

type OffenceCase = z.infer<typeof caseSchema>;

interface OffenceOutput {
  query: string;
  results: {
    code: string;
    title: string;
    fineEur: number;
    points: number;
    drivingBanMonths: number;
    signIds: string[];
  }[];
  /** The notices that the screen shows above the results. */
  criminalOffences: { title: string; provisions: string; isCertain: boolean }[];
}

function describeScore(results: { evaluationCase: OffenceCase; output: OffenceOutput }[]): string | null {
  const ranks = results.flatMap(({ evaluationCase: { expectedCodes = [] }, output }) =>
    expectedCodes.length > 0 ? output.results.findIndex(({ code }) => expectedCodes.includes(code)) : [],
  );
  const describeHits = (maxRank: number) => {
    const hitCount = ranks.filter((rank) => rank >= 0 && rank < maxRank).length;
    return `${hitCount}/${ranks.length} (${((hitCount / ranks.length) * 100).toFixed(1)}%)`;
  };
  return ranks.length === 0 ? null : `first: ${describeHits(1)}, top three: ${describeHits(3)}`;
}

export async function createEvaluator(): Promise<Evaluator<OffenceCase, OffenceOutput>> {
  const { services } = await startTestApp();
  stopTestApps();
  services.offences.prepareSearch();

  async function runCase({ query }: OffenceCase): Promise<OffenceOutput> {
    const { offences, criminalOffences } = services.offences.searchOffences(query);
    return {
      query,
      results: offences.slice(0, RESULT_COUNT).map((offence) => ({
        code: offence.code,
        title: formatOffenceTitle(offence),
        fineEur: offence.fineCents / 100,
        points: offence.points,
        drivingBanMonths: offence.drivingBanMonths,
        signIds: offence.signIds,
      })),
      criminalOffences: criminalOffences.map(({ criminalOffence, isCertain }) => ({
        title: criminalOffence.title,
        provisions: formatProvisions(criminalOffence),
        isCertain,
      })),
    };
  }

  return { caseSchema, runCase, describeScore };
}
