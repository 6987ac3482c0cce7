import { expect, test } from './support';

const NAME = 'Пробни запис';

interface RecordCase {
  resource: string;
  /** The input whose text the list shows first. */
  nameLabel: string;
  /** The other inputs' text, by label. */
  inputs: Record<string, string>;
  /** The record that these inputs and `NAME` produce. */
  record: object;
}

const RECORD_CASES: RecordCase[] = [
  {
    resource: 'articles',
    nameLabel: 'Title',
    inputs: { 'Text (Serbian)': 'Текст' },
    record: {
      title: { sr: NAME },
      body_html: { sr: '<p>Текст</p>' },
      category: 'news',
      status: 'draft',
    },
  },
  {
    resource: 'wanted-notices',
    nameLabel: 'Full name',
    inputs: { 'Description (Serbian)': 'Опис', 'Date of issue': '2026-03-12' },
    record: {
      full_name: { sr: NAME },
      description: { sr: 'Опис' },
      issued_at: '2026-03-12',
      kind: 'missing',
      status: 'active',
    },
  },
  {
    resource: 'faq',
    nameLabel: 'Question',
    inputs: { 'Topic (Serbian)': 'Тема', 'Answer (Serbian)': 'Да.' },
    record: {
      question: { sr: NAME },
      topic: { sr: 'Тема' },
      answer_html: { sr: '<p>Да.</p>' },
      sort: 1000,
    },
  },
  {
    resource: 'units',
    nameLabel: 'Name',
    inputs: {
      Phone: '051 000 999',
      'Address (Serbian)': 'Липова 1',
      Latitude: '44.7722',
      Longitude: '17.191',
    },
    record: {
      name: { sr: NAME },
      type: 'station',
      phone: '051 000 999',
      address: { sr: 'Липова 1' },
      lat: 44.7722,
      lon: 17.191,
    },
  },
  {
    resource: 'media-contacts',
    nameLabel: 'Role',
    inputs: { 'Contact person (Serbian)': 'Ана', Email: 'ana@example.org' },
    record: {
      role: { sr: NAME },
      person_title: { sr: 'Ана' },
      email: 'ana@example.org',
      sort: 1000,
    },
  },
  {
    resource: 'live-views',
    nameLabel: 'Name',
    inputs: { 'Web address': 'https://camera.example/a.jpg', 'Refresh interval': '30' },
    record: {
      title: { sr: NAME },
      stream_url: 'https://camera.example/a.jpg',
      kind: 'jpeg_refresh',
      refresh_s: 30,
      sort: 1000,
    },
  },
  {
    resource: 'emergency-numbers',
    nameLabel: 'Name',
    inputs: { Phone: '1299' },
    record: { label: { sr: NAME }, number: '1299', icon: 'call', color: 'primary', sort: 1000 },
  },
  {
    resource: 'service-groups',
    nameLabel: 'Name',
    inputs: { Order: '15' },
    record: { title: { sr: NAME }, sort: 15 },
  },
];

test.beforeEach(({ backOffice }) => backOffice.signIn('editor'));

for (const { resource, nameLabel, inputs, record } of RECORD_CASES) {
  const listPath = `/${resource}`;
  const searchOptions = { params: { q: NAME } };

  test.describe(resource, () => {
    test('a new record is stored as typed', async ({ backOffice, staffApi }) => {
      await backOffice.open(`${listPath}/create`);
      await backOffice.enterText(`${nameLabel} (Serbian)`, NAME);
      for (const [label, text] of Object.entries(inputs)) await backOffice.enterText(label, text);

      await backOffice.saveRecord();

      const { data } = await (await staffApi('editor')).get(listPath, searchOptions);
      expect(data.items).toMatchObject([record]);
    });

    test('an edit keeps the other values', async ({ backOffice, staffApi }) => {
      const editor = await staffApi('editor');
      const recordPath = `${listPath}/${(await editor.post(listPath, record)).data.id}`;
      await backOffice.open(recordPath);
      await backOffice.enterText(`${nameLabel} (English)`, 'Edited');

      await backOffice.saveRecord();

      const { data } = await editor.get(recordPath);
      expect(data).toMatchObject(record);
      expect(Object.values(data)).toContainEqual({ sr: NAME, en: 'Edited' });
    });

    test('a deleted record is gone', async ({ backOffice, staffApi }) => {
      const editor = await staffApi('editor');
      await backOffice.open(`${listPath}/${(await editor.post(listPath, record)).data.id}`);

      await backOffice.pressButton('Delete');
      await backOffice.pressButton('Delete', backOffice.page.getByRole('dialog'));

      await expect(backOffice.page.getByText('Deleted', { exact: true })).toBeVisible();
      expect((await editor.get(listPath, searchOptions)).data.items).toEqual([]);
    });
  });
}
