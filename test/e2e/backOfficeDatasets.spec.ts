import { randomUUID } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ASSETS_DIRECTORY } from '../../dev/paths';
import { createApiClient } from '../../dev/seed/apiClient';
import { expect, test, type BackOfficeDriver } from './support';

const DOCUMENT_HEADER = 'doc_type;doc_number;invalid_since';

/** `content` holds one byte per character, so `\x9a` is the byte 0x9A. */
function buildCsvFile(content: string) {
  return { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(content, 'latin1') };
}

async function chooseImportFile(
  backOffice: BackOfficeDriver,
  datasetTitle: string,
  file: Parameters<BackOfficeDriver['chooseFile']>[1],
) {
  await backOffice.pressButton(
    'Import CSV',
    backOffice.page.getByRole('region', { name: datasetTitle }),
  );
  await backOffice.chooseFile('Choose CSV file', file);
}

function chooseDocumentList(backOffice: BackOfficeDriver, rows: string[]) {
  const file = buildCsvFile([DOCUMENT_HEADER, ...rows].join('\r\n'));
  return chooseImportFile(backOffice, 'Invalid documents', file);
}

function chooseApplicationList(backOffice: BackOfficeDriver, office: string) {
  const file = buildCsvFile(
    `application_number;document;status;pickup_office\r\nZD2027009999;ID;Ready;${office}`,
  );
  return chooseImportFile(backOffice, 'Is my document ready?', file);
}

test.beforeEach(({ backOffice }) => backOffice.signIn('admin'));

test('an import lists its errors by line', async ({ backOffice }) => {
  await chooseDocumentList(backOffice, [
    'passport;B1234567;12.03.2026.',
    'passport;B7654321;31.02.2026.',
  ]);

  await backOffice.pressButton('Start import');

  await expect(backOffice.page.getByRole('alert')).toContainText('Nothing was changed');
  await expect(
    backOffice.page.getByRole('row', { name: /^3 invalid_since 31\.02\.2026/ }),
  ).toBeVisible();
});

test('a replacement that removes over 10% needs a second confirmation', async ({ backOffice }) => {
  await chooseDocumentList(backOffice, ['id_card;4K7T20915;2026-03-12']);
  await backOffice.page.getByRole('radio', { name: /^Replace/ }).check();
  await backOffice.pressButton('Start import');
  await expect(backOffice.page.getByRole('alert')).toContainText('would remove 2 of the 3 rows');

  await backOffice.pressButton('Replace anyway');

  await expect(backOffice.page.getByRole('dialog')).toContainText(/Unchanged\s*1\s*Removed\s*2/);
});

test("a violation's photo is uploaded by its number", async ({ backOffice }) => {
  await backOffice.enterText('Violation number', 'rk 2027/004602');

  await backOffice.chooseFile('Choose photo', path.join(ASSETS_DIRECTORY, 'speed-camera.jpg'));

  await expect(backOffice.page.getByRole('alert')).toHaveText('The photo is saved.');
});

for (const { encoding, bytes, expected } of [
  { encoding: 'Windows-1250 (Latin)', bytes: '\xc8elinac, \x9aalter', expected: 'Čelinac, šalter' },
  { encoding: 'Windows-1251 (Cyrillic)', bytes: '\xd4\xee\xf7\xe0', expected: 'Фоча' },
]) {
  test(`a file in ${encoding} keeps its letters`, async ({ backOffice, server }) => {
    await chooseApplicationList(backOffice, bytes);
    await backOffice.selectOption('Encoding', encoding);

    await backOffice.pressButton('Start import');

    await expect(backOffice.page.getByRole('alert')).toContainText('The import is complete.');
    const { data } = await createApiClient(server.url, {
      'X-Install-Id': randomUUID(),
      'Accept-Language': 'sr',
    }).post('/v1/services/document-ready/lookup', {
      answers: { application_number: 'ZD2027009999' },
    });
    expect(data.result_values.at(-1).value).toBe(expected);
  });
}

test('a Windows-1250 file is refused until its encoding is chosen', async ({ backOffice }) => {
  await chooseApplicationList(backOffice, '\xc8elinac');

  await backOffice.pressButton('Start import');

  await expect(backOffice.page.getByRole('alert')).toContainText('Nothing was changed');
});

test('a file that was saved again must be chosen again', async ({ backOffice }, testInfo) => {
  const filePath = testInfo.outputPath('list.csv');
  await writeFile(filePath, `${DOCUMENT_HEADER}\npassport;B7654321;31.02.2026.`);
  await utimes(filePath, 1, 1);
  await chooseImportFile(backOffice, 'Invalid documents', filePath);
  await backOffice.pressButton('Start import');
  await backOffice.page.getByRole('table').waitFor();
  await writeFile(filePath, `${DOCUMENT_HEADER}\npassport;B7654321;28.02.2026.`);

  await backOffice.pressButton('Start import');

  await expect(backOffice.page.getByRole('alert')).toContainText('Choose it again.');
});
