import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import type { HeaderProblem } from '@/models/regions/pack-file';

export type PackProblem = HeaderProblem | 'storageFull' | 'downloadFailed' | 'outdatedIndex' | 'invalidIndex';

export class PackError extends UserError {
  readonly problem: PackProblem;

  constructor(problem: PackProblem, subject: string, options?: ErrorOptions) {
    super(`Pack problem "${problem}" with "${subject}"`, t(`regions.problems.${problem}`), options);
    this.problem = problem;
  }
}
