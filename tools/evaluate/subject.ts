import type { ZodType } from 'zod';

export interface Evaluator<Case, Output extends object> {
  caseSchema: ZodType<Case>;
  runCase(evaluationCase: Case): Promise<Output>;
  /** Returns the score line, or null when the cases carry no expected values. */
  describeScore(results: { evaluationCase: Case; output: Output }[]): string | null;
}

export interface EvaluatorOptions {
  packPaths: string[];
}

/** A file in subjects/. */
export interface Subject {
  createEvaluator(options: EvaluatorOptions): Promise<Evaluator<unknown, object>>;
}
