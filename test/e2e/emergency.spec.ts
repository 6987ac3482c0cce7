import { expect, stubTest } from './support';

stubTest(
  'acceptance check 10: Emergency lists its numbers and dials offline',
  async ({ app, page, stub }) => {
    stub.addFault({ path: '/v1', drop: 'before' });
    await app.open();
    await app.setOffline(true);

    await page.getByRole('tab', { name: 'Emergency' }).click();
    await page.getByRole('button', { name: 'Call Police' }).click();

    await expect(page.getByRole('button', { name: /^Call / })).toHaveCount(5);
    expect((await app.readPreviewLog()).openedUrls).toEqual(['tel:122']);
  },
);
