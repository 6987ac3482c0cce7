import { expect, sampleInputs, stubTest, test } from './support';

async function checkViolation(page) {
  await page.getByRole('button', { name: 'Radar violation' }).click();
  await page.getByRole('textbox', { name: 'Violation number' }).fill(sampleInputs.violation.ref);
  await page.getByRole('textbox', { name: 'Licence plate' }).fill(sampleInputs.violation.plate);
  await page.getByRole('button', { name: 'Check', exact: true }).click();
}

async function checkDocument(page, documentType, documentNumber) {
  await page.getByRole('button', { name: 'Document check' }).click();
  await page.getByRole('radio', { name: documentType }).click();
  await page.getByRole('textbox', { name: 'Document number' }).fill(documentNumber);
  await page.getByRole('button', { name: 'Check', exact: true }).click();
}

test('acceptance check 7: a violation shows its details and a zoomable photo', async ({
  app,
  page,
}) => {
  await app.open();

  await checkViolation(page);
  await expect(page.getByText('4 Jan 2027, 14:32')).toBeVisible();
  await page.getByRole('button', { name: 'Zoom the photo' }).click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Violation photo' });
  const fittedWidth = (await photo.boundingBox()).width;
  await page.mouse.dblclick(195, 422, { delay: 30 });

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(fittedWidth * 1.5);
});

test('acceptance check 8: an invalid document shows its date', async ({ app, page }) => {
  await app.open();

  await checkDocument(page, 'ID card', '4K7T20915');

  await expect(page.getByText('Declared invalid on 12 March 2026')).toBeVisible();
});

test('an unlisted document is not on the invalid list', async ({ app, page }) => {
  await app.open();

  await checkDocument(page, 'Passport', 'B0481126');

  await expect(page.getByText('Not on the invalid list.')).toBeVisible();
});

stubTest('acceptance check 12: a 429 asks to try later', async ({ app, page, stub }) => {
  stub.addFault({ path: '/v1/checks', status: 429 });
  await app.open();

  await checkViolation(page);

  await expect(page.getByText('Too many requests, try later.')).toBeVisible();
});
