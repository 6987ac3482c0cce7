import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, stubTest, test } from './support';

const DESCRIPTION = 'The side window of a parked van was broken and tools were taken from it.';
const REFERENCE_PATTERN = /^R-\d{4}-\d{6}$/;
const PHOTO_PATHS = ['bicycle.jpg', 'night-patrol.jpg', 'roadworks.jpg'].map(name =>
  path.resolve('dev/fixtures/assets', name),
);

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function writeCrimeReport(page: Page, description = DESCRIPTION) {
  await pressButton(page, /^Report a crime/);
  await page.getByRole('textbox', { name: 'What happened?' }).fill(description);
}

async function attachPhotos(page: Page, count: number) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles(PHOTO_PATHS.slice(0, count));
  await expect(page.getByText(`${count} of 3`)).toBeVisible();
}

async function readPhotoFiles(dataDirectory: string, names: string[]): Promise<Buffer[]> {
  const filePaths = await readdir(dataDirectory, { recursive: true });
  const photoPaths = filePaths.filter(filePath => names.includes(path.basename(filePath)));
  return Promise.all(photoPaths.map(filePath => readFile(path.join(dataDirectory, filePath))));
}

test('acceptance check 4: a crime report with 2 photos is queued offline and sent after reconnecting', async ({
  app,
  page,
  database,
  dataDirectory,
}) => {
  await app.open();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await app.setOffline(true);
  await writeCrimeReport(page);
  await attachPhotos(page, 2);
  await pressButton(page, 'Submit report');
  await expect(page.getByRole('heading', { name: 'Report queued' })).toBeVisible();

  await app.setOffline(false);

  const reference = await page.getByText(REFERENCE_PATTERN).textContent();
  const { rows } = await database.query(
    'SELECT reference, lat, photo_names FROM reports WHERE text = $1',
    [DESCRIPTION],
  );
  expect(rows).toMatchObject([{ reference, lat: null }]);
  const photos = await readPhotoFiles(dataDirectory, rows[0].photo_names);
  expect(photos.map(photo => photo.toString('hex', 0, 2))).toEqual(['ffd8', 'ffd8']);
});

stubTest(
  'acceptance check 5: a 10-character description disables Submit',
  async ({ app, page }) => {
    await app.open();

    await writeCrimeReport(page, 'Van broken');

    await expect(page.getByRole('button', { name: 'Submit report' })).toBeDisabled();
    await expect(page.getByText('At least 20 characters')).toBeVisible();
  },
);

stubTest('acceptance check 6: a fourth photo is blocked', async ({ app, page }) => {
  await app.open();
  await writeCrimeReport(page);
  await attachPhotos(page, 3);
  const fileChoosers: unknown[] = [];
  page.on('filechooser', fileChooser => fileChoosers.push(fileChooser));

  await pressButton(page, 'Add photo');

  await expect(page.getByText('Up to 3 photos.')).toBeVisible();
  expect(fileChoosers).toEqual([]);
});

stubTest(
  'acceptance check 11: a complaint without contact details is not sent',
  async ({ app, page, stub }) => {
    await app.open();
    await pressButton(page, /^Praise and complaints/);
    await page.getByRole('radio', { name: 'Complaint' }).click();
    await page.getByRole('textbox', { name: 'Your message' }).fill('Nobody answered the phone.');

    await pressButton(page, 'Submit');

    await expect(page.getByText('Enter your name.')).toBeInViewport();
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    expect(stub.listReports()).toEqual([]);
  },
);

test('a report whose reply was dropped is stored once', async ({ app, page, database }) => {
  await page.route(
    /\/v1\/reports\?/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await app.open();
  await writeCrimeReport(page);

  await pressButton(page, 'Submit report');

  const reference = await page.getByText(REFERENCE_PATTERN).textContent();
  const { rows } = await database.query('SELECT reference FROM reports WHERE text = $1', [
    DESCRIPTION,
  ]);
  expect(rows).toEqual([{ reference }]);
});

test('an edit after an unconfirmed delivery reaches the police as a reply', async ({
  app,
  page,
  database,
}) => {
  const editedText = `${DESCRIPTION} The van was white.`;
  const committed = new Promise(resolve => {
    void page.route(/\/v1\/reports\?/, route => route.fetch().then(resolve), { times: 1 });
  });
  await page.clock.install();
  await app.open();
  await writeCrimeReport(page);
  await pressButton(page, 'Submit report');
  await committed;
  await page.clock.fastForward(31_000);

  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'What happened?' }).fill(editedText);
  await pressButton(page, 'Submit report');
  await expect(page.getByText('The police already have the earlier version')).toBeVisible();
  await pressButton(page, 'View my report');
  await pressButton(page, 'Send reply');

  const query =
    'SELECT m.text FROM report_messages m JOIN reports r ON r.id = m.report_id WHERE r.text = $1';
  await expect
    .poll(async () => (await database.query(query, [DESCRIPTION])).rows)
    .toEqual([{ text: editedText }]);
});
