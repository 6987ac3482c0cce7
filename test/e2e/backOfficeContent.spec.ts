import path from 'node:path';
import { TEST_PASSWORD } from '../../dev/fixtures/accounts';
import { ASSETS_DIRECTORY } from '../../dev/paths';
import { expect, test } from './support';

const NOTICE_PATH = '/wanted-notices/mira-probic';

test.beforeEach(({ backOffice }) => backOffice.signIn('editor'));

test('an article published in the back office appears in the app', async ({
  app,
  page,
  backOffice,
}) => {
  await backOffice.page.getByRole('link', { name: 'Add', exact: true }).click();
  await backOffice.enterText('Title (Serbian)', 'Нови мост је отворен');
  await backOffice.enterText('Text (Serbian)', 'Саобраћај тече у оба смјера.');
  await backOffice.chooseFile('Add image', path.join(ASSETS_DIRECTORY, 'roadworks.jpg'));
  await expect(backOffice.page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await backOffice.chooseFile(
    'Add attachment',
    path.join(ASSETS_DIRECTORY, 'application-form.pdf'),
  );
  await backOffice.enterText('Name (Serbian)', 'Распоред радова');
  await backOffice.page.getByRole('radio', { name: 'Published' }).check();
  await backOffice.saveRecord();

  await app.open();
  await page.getByRole('button', { name: /Novi most je otvoren/ }).click();

  await expect(page.frameLocator('iframe').getByText('Saobraćaj teče u oba smjera.')).toBeVisible();
  await expect(page.frameLocator('iframe').getByText('Raspored radova')).toBeVisible();
});

test('editing an article keeps its table, files and publication time', async ({
  backOffice,
  staffApi,
}) => {
  const editor = await staffApi('editor');
  const articlePath = '/articles/new-document-office';
  const { image_urls, attachments, published_at } = (await editor.get(articlePath)).data;
  await backOffice.open(articlePath);

  await backOffice.page.getByRole('textbox', { name: 'Text (English)' }).pressSequentially('New: ');
  await backOffice.saveRecord();

  expect((await editor.get(articlePath)).data).toMatchObject({
    image_urls,
    attachments,
    published_at,
    body_html: { en: expect.stringMatching(/New: .*<table>/) },
  });
});

test('a stale save keeps the text, and merging keeps the notice resolved', async ({
  backOffice,
  staffApi,
}) => {
  const editor = await staffApi('editor');
  await backOffice.open(NOTICE_PATH);
  await backOffice.enterText('Description (English)', 'Wears a green coat.');
  await editor.put(NOTICE_PATH, { ...(await editor.get(NOTICE_PATH)).data, status: 'resolved' });

  await backOffice.pressButton('Save');
  await backOffice.pressButton('Merge with the newer version');
  await expect(backOffice.page.getByRole('radio', { name: 'Resolved' })).toBeChecked();
  await backOffice.saveRecord();

  expect((await editor.get(NOTICE_PATH)).data).toMatchObject({
    status: 'resolved',
    description: { en: 'Wears a green coat.' },
  });
});

test('an expired session asks for the password and then completes the save', async ({
  backOffice,
  server,
  staffApi,
}) => {
  await backOffice.open(NOTICE_PATH);
  await backOffice.enterText('Description (English)', 'Wears a green coat.');
  await server.restart({ SECRET_KEY: 'another key, which invalidates every earlier token' });

  await backOffice.pressButton('Save');
  await backOffice.enterText('Password', TEST_PASSWORD);
  await backOffice.pressButton('Sign in');

  await expect(backOffice.page.getByText('Saved', { exact: true })).toBeVisible();
  const { data } = await (await staffApi('editor')).get(NOTICE_PATH);
  expect(data.description.en).toBe('Wears a green coat.');
});

test('leaving after a failed save asks first', async ({ backOffice, server }) => {
  await backOffice.open(NOTICE_PATH);
  await backOffice.enterText('Description (English)', 'Wears a green coat.');
  await server.kill();
  await backOffice.pressButton('Save');
  await expect(backOffice.page.getByText(/^Not saved/)).toBeVisible();
  const dismissal = backOffice.page.waitForEvent('dialog').then(dialog => dialog.dismiss());

  await backOffice.page.getByRole('link', { name: 'Cancel' }).click();
  await dismissal;

  await expect(backOffice.page.getByRole('textbox', { name: 'Description (English)' })).toHaveValue(
    'Wears a green coat.',
  );
});

test('a deleted notice leaves the list', async ({ backOffice }) => {
  await backOffice.open(NOTICE_PATH);

  await backOffice.pressButton('Delete');
  await backOffice.pressButton('Delete', backOffice.page.getByRole('dialog'));

  await expect(backOffice.page.getByRole('table')).not.toContainText('Mira');
});

test('rich text takes a link and an uploaded image', async ({ backOffice, staffApi }) => {
  const faqPath = '/faq/anonymous-report';
  const textbox = backOffice.page.getByRole('textbox', { name: 'Answer (Serbian)' });
  await backOffice.open(faqPath);
  const serbianInput = backOffice.page.locator('.ra-input', { has: textbox });

  await backOffice.pressButton('Link', serbianInput);
  await backOffice.enterText('Link', 'https://roads.example/');
  await backOffice.pressButton('Apply');
  await serbianInput
    .locator('[type=file]')
    .setInputFiles(path.join(ASSETS_DIRECTORY, 'roadworks.jpg'));
  await expect(textbox.locator('img')).toHaveAttribute('src', /^data:image/);
  await backOffice.saveRecord();

  const { data } = await (await staffApi('editor')).get(faqPath);
  expect(data.answer_html.sr).toMatch(
    /<a href="https:\/\/roads\.example\/".*<img src="\/v1\/files\//,
  );
});

test('merging does not bring back what the colleague removed', async ({ backOffice, staffApi }) => {
  const editor = await staffApi('editor');
  await backOffice.open(NOTICE_PATH);
  await backOffice.enterText('Description (English)', 'Wears a green coat.');
  const removals = { photo_url: null, last_seen_text: null, full_name: { sr: 'Мира Н.' } };
  await editor.put(NOTICE_PATH, { ...(await editor.get(NOTICE_PATH)).data, ...removals });

  await backOffice.pressButton('Save');
  await backOffice.pressButton('Merge with the newer version');
  await expect(backOffice.page.getByText('The changes are merged.')).toBeVisible();
  await backOffice.saveRecord();

  const { photo_url, last_seen_text, full_name } = (await editor.get(NOTICE_PATH)).data;
  expect({ photo_url, last_seen_text, full_name }).toEqual(removals);
});

test('the newer version opens in a tab that is signed in', async ({ backOffice, staffApi }) => {
  const editor = await staffApi('editor');
  await backOffice.open(NOTICE_PATH);
  await backOffice.enterText('Description (English)', 'Wears a green coat.');
  await editor.put(NOTICE_PATH, { ...(await editor.get(NOTICE_PATH)).data, status: 'resolved' });
  await backOffice.pressButton('Save');

  const popup = backOffice.page.waitForEvent('popup');
  await backOffice.page.getByRole('link', { name: /in a new tab/ }).click();

  await expect((await popup).getByRole('radio', { name: 'Resolved' })).toBeChecked();
});

test('leaving after removing the only attachment asks first', async ({ backOffice }) => {
  await backOffice.open('/articles/new-document-office');
  await backOffice.pressButton(
    'Remove',
    backOffice.page.getByRole('group', { name: 'Attachment 1' }),
  );
  const dismissal = backOffice.page.waitForEvent('dialog').then(dialog => dialog.dismiss());

  await backOffice.page.getByRole('link', { name: 'Cancel' }).click();
  await dismissal;

  await expect(backOffice.page.getByRole('button', { name: 'Save' })).toBeVisible();
});
