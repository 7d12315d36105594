import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';

export type BackupProblem = 'notABackup' | 'newerVersion' | 'wrongPassword' | 'truncated' | 'altered';

export class BackupError extends UserError {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, message: string) {
    super(message, t(`settings.backup.problems.${problem}`));
    this.problem = problem;
  }
}
