import { readdirSync, readFileSync } from 'node:fs';

it('has an error boundary on every route', () => {
  const routePaths = readdirSync('src/app', { recursive: true }).filter((path) => path.endsWith('.tsx'));

  const unguardedPaths = routePaths.filter(
    (path) => !readFileSync(`src/app/${path}`, 'utf8').includes('export { ErrorBoundary }'),
  );

  expect(unguardedPaths).toEqual([]);
});
