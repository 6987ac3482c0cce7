import { expect, test } from './support';

test('acceptance check 9: Send opens the SMS composer with the short number and body', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('searchbox').fill('penalty');
  await page.getByRole('button', { name: 'Penalty points', exact: true }).click();
  const card = page.getByRole('group', { name: 'Penalty points' });

  await card.getByRole('textbox', { name: 'Driving licence number' }).fill('7T2K04418');
  await card.getByRole('button', { name: 'Send' }).click();

  await expect
    .poll(async () => (await app.readPreviewLog()).openedUrls)
    .toEqual(['sms:091000100?body=BODOVI%207T2K04418']);
});
