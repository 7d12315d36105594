import { type FullConfig, request } from '@playwright/test';

/** Lets Metro build the preview before the first test, whose timeout a cold build could use up. */
export default async function buildBundle({ projects }: FullConfig) {
  const client = await request.newContext({
    baseURL: projects[0].use.baseURL,
    timeout: 900_000,
    failOnStatusCode: true,
  });
  const html = await (await client.get('/')).text();
  // The dev server may have closed the keep-alive socket meanwhile.
  await client.get(/<script src="([^"]+)"/.exec(html)![1].replaceAll('&amp;', '&'), { maxRetries: 2 });
  await client.dispose();
}
