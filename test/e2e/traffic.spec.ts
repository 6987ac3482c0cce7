import { expect, stubTest, test } from './support';

const MAX_FIRST_LAUNCH_BYTES = 100_000;
const isApiRead = url => url.includes('/v1/') && !url.includes('/v1/files/');

/** Launches the app and returns its API responses, images aside, once the cache is stored. */
async function recordLaunch({ app, page }) {
  const responses = [];
  page.on('response', response => isApiRead(response.url()) && responses.push(response));
  await app.open({ language: 'cyrillic' });
  await page.waitForLoadState('networkidle');
  await page.waitForFunction(() =>
    ['/services', '/articles', '/units', '/faq', '/wanted-notices', '/emergency-numbers'].every(
      path => localStorage.getItem('content-cache')?.includes(`"${path}"`),
    ),
  );
  return [...responses];
}

stubTest('Home renders while no request has been answered', async ({ app, page, stub }) => {
  stub.addFault({ path: '/v1', delay_ms: 60_000 });

  await app.open();

  await expect(page.getByRole('button', { name: 'Radar violation' })).toBeVisible();
});

test('a first launch downloads under 100 KB besides images', async ({ app, page }) => {
  const responses = await recordLaunch({ app, page });

  const sizes = await Promise.all(responses.map(response => response.request().sizes()));
  const byteCount = sizes.reduce(
    (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
    0,
  );
  console.log(`First launch: ${byteCount} bytes in ${responses.length} responses`);
  expect(byteCount).toBeLessThan(MAX_FIRST_LAUNCH_BYTES);
});

test('an unchanged relaunch gets only 304s', async ({ app, page }) => {
  await recordLaunch({ app, page });

  const responses = await recordLaunch({ app, page });

  expect(new Set(responses.map(response => response.status()))).toEqual(new Set([304]));
});
