import type { AxiosInstance } from 'axios';
import { expect, test, type BackOfficeDriver } from './support';

function getGroup(backOffice: BackOfficeDriver, name: string) {
  return backOffice.page.getByRole('group', { name, exact: true });
}

async function findServiceConfig(editor: AxiosInstance, title: string): Promise<unknown> {
  return (await editor.get('/services', { params: { q: title } })).data.items[0].config;
}

async function startService(backOffice: BackOfficeDriver, kind: string, title: string) {
  await backOffice.signIn('all');
  await backOffice.open('/services/create');
  await backOffice.page.getByRole('radio', { name: new RegExp(`^${kind} `) }).check();
  await backOffice.enterText('Name (Serbian)', title);
  await backOffice.selectOption('Group', 'Citizen services');
}

test('a form built field by field appears in the app, and its answers in the inbox', async ({
  app,
  page,
  backOffice,
}) => {
  const [firstField, secondField] = [
    getGroup(backOffice, 'Field 1'),
    getGroup(backOffice, 'Field 2'),
  ];
  await startService(backOffice, 'Form', 'Нађена ствар');
  await backOffice.pressButton('Add field');
  await backOffice.enterText('Label (Serbian)', 'Предмет', firstField);
  await backOffice.selectOption('Answer type', 'Choice from a list', firstField);
  await backOffice.pressButton('Add option');
  await backOffice.enterText('Option (Serbian)', 'Бицикл');
  await backOffice.pressButton('Add field');
  await backOffice.enterText('Label (Serbian)', 'Боја рама', secondField);
  await backOffice.selectOption('Shown only when', 'Predmet: Bicikl', secondField);
  await backOffice.saveRecord();

  await app.open();
  await page.getByRole('button', { name: /^Nađena stvar/ }).click();
  await expect(page.getByRole('textbox', { name: 'Boja rama' })).toHaveCount(0);
  await page.getByRole('button', { name: /^Predmet/ }).click();
  await page.getByRole('radio', { name: 'Bicikl' }).click();
  await page.getByRole('textbox', { name: 'Boja rama' }).fill('Dark green');
  await page.getByRole('button', { name: 'Submit', exact: true }).click();

  const reference = await page.getByText(/^R-\d{4}-\d{6}$/).innerText();
  await backOffice.open(`/reports/${reference}/show`);
  await expect(backOffice.page.getByRole('region', { name: 'Report' })).toContainText(
    /Predmet\s*Bicikl\s*Boja rama\s*Dark green/,
  );
});

test('a lookup built in the back office offers its columns for import', async ({ backOffice }) => {
  await startService(backOffice, 'Lookup', 'Паук служба');
  await backOffice.pressButton('Add field');
  await backOffice.enterText('Label (Serbian)', 'Таблице');
  await backOffice.enterText('Column in the CSV file', 'plate');
  await backOffice.pressButton('Add result');
  await backOffice.enterText('Label (Serbian)', 'Паркинг', getGroup(backOffice, 'Result 1'));
  await backOffice.enterText(
    'Column in the CSV file',
    'car_park',
    getGroup(backOffice, 'Result 1'),
  );
  await backOffice.saveRecord();

  await backOffice.open('/datasets');
  await backOffice.pressButton(
    'Import CSV',
    backOffice.page.getByRole('region', { name: 'Pauk služba' }),
  );

  await expect(backOffice.page.getByRole('dialog')).toContainText('plate, car_park');
});

for (const { kind, inputs, expected } of [
  {
    kind: 'Link',
    inputs: { 'Web address': 'https://roads.example/' },
    expected: { url: 'https://roads.example/' },
  },
  {
    kind: 'Page',
    inputs: { 'Text (Serbian)': 'Текст' },
    expected: { body_html: { sr: '<p>Текст</p>' } },
  },
  {
    kind: 'SMS service',
    inputs: { Keyword: 'PAUK', 'SMS number': '091000100' },
    expected: { keyword: 'PAUK', short_number: '091000100' },
  },
]) {
  test(`a new ${kind} is stored as typed`, async ({ backOffice, staffApi }) => {
    await startService(backOffice, kind, 'Паук служба');
    for (const [label, text] of Object.entries(inputs)) await backOffice.enterText(label, text);

    await backOffice.saveRecord();

    expect(await findServiceConfig(await staffApi('editor'), 'Паук служба')).toEqual(expected);
  });
}

test('a new built-in screen is stored with its parameter', async ({ backOffice, staffApi }) => {
  await startService(backOffice, 'Built-in screen', 'Паук служба');
  await backOffice.selectOption('Screen', 'Police units');
  await backOffice.selectOption('Opens on', 'Station');

  await backOffice.saveRecord();

  expect(await findServiceConfig(await staffApi('editor'), 'Паук служба')).toEqual({
    screen: 'units',
    params: { type: 'station' },
  });
});

test('a link without an address shows the error on the address input', async ({ backOffice }) => {
  await startService(backOffice, 'Link', 'Паук служба');

  await backOffice.pressButton('Save');

  await expect(backOffice.page.getByRole('textbox', { name: 'Web address' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
});

test("the server's error opens the collapsed input that it belongs to", async ({ backOffice }) => {
  const field = getGroup(backOffice, 'Field 1');
  await startService(backOffice, 'Form', 'Нађена ствар');
  await backOffice.pressButton('Add field');
  await backOffice.enterText('Label (Serbian)', 'Предмет');
  await backOffice.pressButton('Advanced settings', field);
  await backOffice.enterText('Format', '[0-9');
  await backOffice.pressButton('Advanced settings', field);

  await backOffice.pressButton('Save');

  const patternInput = field.getByRole('textbox', { name: 'Format' });
  await expect(patternInput).toHaveAttribute('aria-invalid', 'true');
  await expect(patternInput).toBeFocused();
});

test('a form refused for having no field saves once it has one', async ({ backOffice }) => {
  await startService(backOffice, 'Form', 'Нађена ствар');
  await backOffice.pressButton('Save');
  await expect(
    backOffice.page.getByRole('region', { name: 'Form' }).locator('[aria-invalid=true]'),
  ).toBeVisible();

  await backOffice.pressButton('Add field');
  await backOffice.enterText('Label (Serbian)', 'Предмет');

  await backOffice.saveRecord();
});

for (const id of [
  'lost-document',
  'document-ready',
  'fines',
  'accident-guide',
  'road-conditions',
  'news',
]) {
  test(`saving ${id} unchanged keeps its definition`, async ({ backOffice, staffApi }) => {
    const editor = await staffApi('editor');
    const { revision, updated_at, ...expected } = (await editor.get(`/services/${id}`)).data;
    await backOffice.signIn('editor');
    await backOffice.open(`/services/${id}`);

    await backOffice.saveRecord();

    expect((await editor.get(`/services/${id}`)).data).toMatchObject(expected);
  });
}

test.describe('rearranging the fields of a saved form', () => {
  const SERVICE_PATH = '/services/lost-document';

  test.beforeEach(async ({ backOffice }) => {
    await backOffice.signIn('editor');
    await backOffice.open(SERVICE_PATH);
  });

  test('a moved field keeps its own settings', async ({ backOffice, staffApi }) => {
    const editor = await staffApi('editor');
    const [type, isKnown, number, date, phone] = (await editor.get(SERVICE_PATH)).data.config
      .fields;

    await backOffice.pressButton('Move down', getGroup(backOffice, 'Field 3'));
    await backOffice.saveRecord();

    expect((await editor.get(SERVICE_PATH)).data.config.fields).toEqual([
      type,
      isKnown,
      date,
      number,
      phone,
    ]);
  });

  test('a removed field leaves nothing to the fields that take its index', async ({
    backOffice,
    staffApi,
  }) => {
    const editor = await staffApi('editor');
    const [type, isKnown, , date, phone] = (await editor.get(SERVICE_PATH)).data.config.fields;

    await backOffice.pressButton('Remove', getGroup(backOffice, 'Field 3'));
    await backOffice.pressButton('Add field');
    await backOffice.enterText('Label (Serbian)', 'Мјесто', getGroup(backOffice, 'Field 5'));
    await backOffice.saveRecord();

    const addedField = { name: 'field_1', type: 'text', label: { sr: 'Мјесто' } };
    expect((await editor.get(SERVICE_PATH)).data.config.fields).toEqual([
      type,
      isKnown,
      date,
      phone,
      addedField,
    ]);
  });
});
