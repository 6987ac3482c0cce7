import { TEST_PASSWORD } from '../../dev/fixtures/accounts';
import { expect, test } from './support';

const NOTICE_PATH = '/wanted-notices/mira-probic';

test.beforeEach(({ backOffice }) => backOffice.signIn('editor'));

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
