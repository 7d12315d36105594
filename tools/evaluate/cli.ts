import { readdirSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import { z, type ZodType } from 'zod';

import type { Subject } from './subject';

const SUBJECT_DIRECTORY = path.join(__dirname, 'subjects');

function parseCase(line: string, lineNumber: number, schema: ZodType): unknown {
  try {
    return schema.parse(JSON.parse(line));
  } catch (error) {
    throw new Error(`Line ${lineNumber}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
  }
}

async function evaluateCases(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { pack: { type: 'string', multiple: true } },
  });
  const names = readdirSync(SUBJECT_DIRECTORY).map((fileName) => path.parse(fileName).name);
  if (!names.includes(positionals[0])) {
    throw new Error(`Usage: npm run evaluate -- ${names.join('|')} [--pack FILE] < cases.jsonl`);
  }
  const subject: Subject = await import(path.join(SUBJECT_DIRECTORY, `${positionals[0]}.ts`));
  const evaluator = await subject.createEvaluator({ packPaths: values.pack ?? [] });
  const cases = (await text(process.stdin))
    .split('\n')
    .flatMap((line, index) => (line.trim() ? [parseCase(line, index + 1, evaluator.caseSchema)] : []));

  const results = [];
  for (const evaluationCase of cases) {
    const startMs = performance.now();
    const output = await evaluator.runCase(evaluationCase);
    console.log(JSON.stringify({ ...output, elapsedMs: Number((performance.now() - startMs).toFixed(2)) }));
    results.push({ evaluationCase, output });
  }
  const score = evaluator.describeScore(results);
  if (score !== null) {
    console.error(score);
  }
}

evaluateCases().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
