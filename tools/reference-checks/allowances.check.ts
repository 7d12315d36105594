import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { getReferencePath } from '../lib/reference-data';

// UTC+14 is the zone in which a local date differs most from the date in Berlin.
it.each(['Europe/Berlin', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
  'matches every amount in the time zone %s',
  (timeZone) => {
    const input = readFileSync(getReferencePath('evaluation/allowances.jsonl'), 'utf8');
    const caseCount = input.trim().split('\n').length;

    const { stderr } = spawnSync('npm', ['run', '--silent', 'evaluate', '--', 'allowances'], {
      input,
      encoding: 'utf8',
      env: { ...process.env, TZ: timeZone },
    });

    expect(stderr).toContain(`${caseCount} of ${caseCount} amounts match`);
  },
);
