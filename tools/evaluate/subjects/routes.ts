import { z } from 'zod';

import { createPackRouter } from '@/services/navigation/pack-router';

import { openPack } from '../../packs/open-pack';
import type { Evaluator, EvaluatorOptions } from '../subject';

const coordinatesSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

const caseSchema = z.object({
  from: coordinatesSchema,
  to: coordinatesSchema,
  referenceDistanceMeters: z.number().positive().nullish(),
});

export type RouteCase = z.infer<typeof caseSchema>;

interface RouteOutput {
  distanceMeters: number | null;
  durationSeconds: number | null;
}

const LENGTH_TOLERANCE = 0.2;

export function isNearReference(distanceMeters: number | null, referenceDistanceMeters: number): boolean {
  return distanceMeters !== null && Math.abs(distanceMeters / referenceDistanceMeters - 1) <= LENGTH_TOLERANCE;
}

export async function createEvaluator({ packPaths }: EvaluatorOptions): Promise<Evaluator<RouteCase, RouteOutput>> {
  if (packPaths.length === 0) throw new Error('The subject "routes" requires --pack FILE');
  const router = createPackRouter(await Promise.all(packPaths.map(openPack)));

  return {
    caseSchema,
    async runCase({ from, to }) {
      const route = await router.calculateRoute(from, to);
      return {
        distanceMeters: route && Math.round(route.distanceMeters),
        durationSeconds: route && Math.round(route.durationSeconds),
      };
    },
    describeScore(results) {
      const matches = results.flatMap(({ evaluationCase: { referenceDistanceMeters }, output }) =>
        referenceDistanceMeters ? isNearReference(output.distanceMeters, referenceDistanceMeters) : [],
      );
      if (matches.length === 0) return null;
      const routedCount = results.filter(({ output }) => output.distanceMeters !== null).length;
      const matchCount = matches.filter(Boolean).length;
      return `Routed ${routedCount} of ${results.length}; within 20% of the reference length: ${matchCount} of ${matches.length}`;
    },
  };
}
