import path from 'node:path';
import { ASSETS_DIRECTORY } from '../../dev/paths';
import { expect, test, type BackOfficeDriver } from './support';

async function chooseDocumentList(backOffice: BackOfficeDriver, rows: string[]) {
  await backOffice.pressButton(
    'Import CSV',
    backOffice.page.getByRole('region', { name: 'Invalid documents' }),
  );
  const buffer = Buffer.from(['doc_type;doc_number;invalid_since', ...rows].join('\r\n'));
  await backOffice.chooseFile('Choose CSV file', {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer,
  });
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

test('a warning shows until the inbox has an enabled account', async ({ backOffice, staffApi }) => {
  const admin = await staffApi('admin');
  for (const account of (await admin.get('/accounts?role=internal_affairs')).data.items) {
    await admin.put(`/accounts/${account.id}`, { ...account, disabled: true });
  }
  await backOffice.open('/accounts/create');
  const warning = backOffice.page.getByText('No enabled account has the role “Internal affairs”');
  await expect(warning).toBeVisible();

  await backOffice.enterText('Email', 'inspector@pozornik.example');
  await backOffice.enterText('Password', 'a long enough password');
  await backOffice.page.getByRole('checkbox', { name: /^Internal affairs/ }).check();
  await backOffice.saveRecord();

  await expect(warning).toBeHidden();
});

test('the menu holds only what the role allows', async ({ backOffice }) => {
  await expect(backOffice.page.getByRole('navigation').getByRole('link')).toHaveText([
    /Datasets/,
    /Accounts/,
    /Audit log/,
  ]);
});

test('the language switch gives Serbian in Latin script', async ({ backOffice }) => {
  await backOffice.pressButton('Srpski');

  await expect(backOffice.page.getByRole('heading', { name: 'Nevažeća dokumenta' })).toBeVisible();
});

test('signing out ends the session', async ({ backOffice }) => {
  await backOffice.page.getByRole('link', { name: 'Sign out' }).click();
  await expect(backOffice.page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await backOffice.open('/accounts');

  await expect(backOffice.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
