import { type FullConfig, request } from '@playwright/test';

/** Lets Metro build the preview before the first test, whose timeout a cold build could use up. */
export default async function buildBundle({ projects }: FullConfig) {
  const client = await request.newContext({
    baseURL: projects[0].use.baseURL,
    timeout: 900_000,
    failOnStatusCode: true,
  });
  const html = await (await client.get('/')).text();
  await client.get(/<script src="([^"]+)"/.exec(html)![1].replaceAll('&amp;', '&'));
  await client.dispose();
}
