import { expect, stubTest, test } from './support';

test('shows a seeded service on Home', async ({ app, page }) => {
  await app.open();

  await expect(page.getByText('Is my document ready?')).toBeVisible();
});

stubTest('follows the device language at first launch', async ({ app, page }) => {
  await app.open({ language: 'latin' });

  await expect(page.getByText('Da li je dokument gotov?')).toBeVisible();
});

stubTest('keeps Emergency reachable while the server fails', async ({ app, page, stub }) => {
  stub.addFault({ path: '/v1', status: 500 });

  await app.open();

  await expect(page.getByRole('button', { name: 'Emergency' }).first()).toBeVisible();
});
