import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support';

const ROUTES_BY_AREA = {
  lists: ['/reports', '/articles', '/services', '/datasets', '/accounts', '/audit-events'],
  'content editors': [
    '/articles/new-document-office',
    '/wanted-notices/mira-probic',
    '/units/create',
    '/emergency-numbers/police',
    '/accounts/create',
  ],
  'service editors': ['/services/create', '/services/lost-document', '/services/document-ready'],
};

async function listSeriousViolations(page: Page): Promise<string[]> {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar').or(page.locator('.MuiSkeleton-root'))).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

test('axe finds nothing serious on the sign-in page', async ({ backOffice }) => {
  await backOffice.open();

  expect(await listSeriousViolations(backOffice.page)).toEqual([]);
});

test('axe finds nothing serious on a report page', async ({ backOffice }) => {
  await backOffice.signIn('all');
  await backOffice.page
    .getByRole('row', { name: /Awaiting reply/ })
    .getByRole('link')
    .first()
    .click();
  await expect(backOffice.page.getByRole('region', { name: 'Internal notes' })).toBeVisible();

  expect(await listSeriousViolations(backOffice.page)).toEqual([]);
});

for (const [area, routes] of Object.entries(ROUTES_BY_AREA)) {
  test(`axe finds nothing serious in the ${area}`, async ({ backOffice }) => {
    test.slow();
    await backOffice.signIn('all');
    for (const route of routes) {
      await backOffice.open(route);
      expect.soft(await listSeriousViolations(backOffice.page), route).toEqual([]);
    }
  });
}
