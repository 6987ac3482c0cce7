import type { Page } from '@playwright/test';
import { faqItems } from '../../dev/fixtures/content';
import { expect, stubTest, test } from './support';

const NEWEST_TITLE = /^New document office/;

function buildArticleInput(title: string, bodyHtml: string) {
  return {
    category: 'news',
    status: 'published',
    title: { sr: title },
    body_html: { sr: bodyHtml },
  };
}

async function openNews(page: Page) {
  await page.getByRole('tab', { name: 'News' }).click();
  await expect(page.getByRole('radio', { name: 'News' })).toBeChecked();
}

/** The rows that the virtualized list has mounted, by their accessible names. */
function listMountedRows(page: Page) {
  return page
    .getByRole('button', { name: /, \d+ \w+ \d{4}$/ })
    .evaluateAll(rows => rows.map(row => row.getAttribute('aria-label') ?? ''));
}

test('pages without a repeat when an article is published in between', async ({
  app,
  page,
  staffApi,
  server,
}) => {
  const response = await page.request.get(`${server.url}/v1/articles?category=news&size=50`, {
    headers: { 'Accept-Language': 'en' },
  });
  const titles: string[] = (await response.json()).items.map(article => article.title);
  await app.open();
  await openNews(page);
  await page.getByRole('button', { name: NEWEST_TITLE }).hover();

  await (await staffApi('editor')).post('/articles', buildArticleInput('Breaking', '<p>Text</p>'));
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText(titles[titles.length - 1])).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  const boundaryTitles = titles.slice(19);
  const rows = await listMountedRows(page);
  const rowCounts = boundaryTitles.map(title => rows.filter(row => row.startsWith(title)).length);
  expect(rowCounts).toEqual(boundaryTitles.map(() => 1));
});

stubTest(
  'opens a cached article after a launch without the server',
  async ({ app, page, stub }) => {
    await app.open();
    await openNews(page);
    await expect
      .poll(() => page.evaluate(() => Object.values(localStorage).join()))
      .toContain('"category":"news"}]');
    stub.addFault({ path: '/v1', drop: 'before' });

    await app.open();
    await openNews(page);
    await page.getByRole('button', { name: NEWEST_TITLE }).click();

    await expect(
      page.frameLocator('iframe').getByRole('heading', { name: NEWEST_TITLE }),
    ).toBeVisible();
    await expect(
      page.getByText(/^Offline – last updated at/).filter({ visible: true }),
    ).toBeVisible();
  },
);

stubTest("enlarges an article's photo", async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: NEWEST_TITLE }).click();

  await page.frameLocator('iframe').getByRole('link', { name: 'Photo' }).first().click();

  await expect(page.getByRole('dialog', { name: 'Photo' })).toBeVisible();
});

stubTest("scrolls the chip of Home's tile into view", async ({ app, page }) => {
  await app.open();

  await page.getByRole('button', { name: 'Jobs and tenders', exact: true }).click();

  await expect(page.getByRole('radio', { name: 'Jobs and tenders' })).toBeInViewport({ ratio: 1 });
});

stubTest("scrolls to the answer that Home's search found", async ({ app, page }) => {
  const lastQuestion = faqItems[faqItems.length - 1].question.en ?? '';
  await app.open();
  await page.getByRole('searchbox').fill(lastQuestion);

  await page.getByRole('button', { name: lastQuestion }).click();

  await expect(page.getByRole('button', { name: lastQuestion, expanded: true })).toBeInViewport({
    ratio: 1,
  });
});

test('removes a notice that is resolved while it is open', async ({ app, page, staffApi }) => {
  const editor = await staffApi('editor');
  await app.open();
  await page.getByRole('button', { name: 'Wanted notices' }).click();
  await page.getByRole('button', { name: /^Petar Primjerić/ }).click();
  await expect(page.getByRole('button', { name: 'Call police' })).toBeVisible();
  await app.setOffline(true);

  const { data: notice } = await editor.get('/wanted-notices/petar-primjeric');
  await editor.put('/wanted-notices/petar-primjeric', { ...notice, status: 'resolved' });
  await app.setOffline(false);

  await expect(page.getByText('This notice is no longer active')).toBeVisible();
  await expect(page.getByText('Petar Primjerić')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .not.toContain('petar-primjeric');
});

test('delivers no script, event handler or javascript: link from staff HTML', async ({
  app,
  page,
  staffApi,
}) => {
  const bodyHtml =
    '<p onclick="alert(1)">Safe text</p><script>alert(2)</script><img src="x" onerror="alert(3)">' +
    '<a href="javascript:alert(4)">First</a><a href=" JaVa&#x53;cript:alert(5)">Second</a>' +
    '<svg onload="alert(6)"></svg><iframe srcdoc="<script>alert(7)</script>"></iframe>';
  await (await staffApi('editor')).post('/articles', buildArticleInput('Markup test', bodyHtml));
  await app.open();

  const articleResponse = page.waitForResponse(/\/v1\/articles\/.+/);
  await page.getByRole('button', { name: /^Markup test/ }).click();

  const unsafeMarkup = /alert|<script|javascript:|<iframe/i;
  await expect(page.frameLocator('iframe').getByText('Safe text')).toBeVisible();
  expect((await (await articleResponse).json()).body_html).not.toMatch(unsafeMarkup);
  expect(await page.locator('iframe').getAttribute('srcdoc')).not.toMatch(unsafeMarkup);
});
