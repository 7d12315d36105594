import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline, for the production environment. */
export function runExpo(parameters: string[]): void {
  execFileSync(process.execPath, ['--env-file=.env.expo', 'node_modules/expo/bin/cli', ...parameters], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, APP_ENV: 'production' },
  });
}
