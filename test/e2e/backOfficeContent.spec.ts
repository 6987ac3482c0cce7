import path from 'node:path';
import { ASSETS_DIRECTORY } from '../../dev/paths';
import { expect, test } from './support';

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

test('a publication date without its time is refused, not published at once', async ({
  backOffice,
  staffApi,
}) => {
  const articlePath = '/articles/half-marathon';
  await backOffice.open(articlePath);
  await backOffice.page.getByRole('radio', { name: 'Published' }).check();
  await backOffice.page.getByLabel('Publication time').pressSequentially('05052099');

  await backOffice.pressButton('Save');

  await expect(backOffice.page.getByText('Complete every part')).toBeVisible();
  expect((await (await staffApi('editor')).get(articlePath)).data.status).toBe('draft');
});

test('a mistyped number is refused, not saved as empty', async ({ backOffice }) => {
  await backOffice.open('/wanted-notices/mira-probic');
  await backOffice.page.getByLabel('Year of birth').pressSequentially('--');

  await backOffice.pressButton('Save');

  await expect(backOffice.page.getByText('Enter a number.')).toBeVisible();
});

test('an emergency number saved without an order does not become the police number', async ({
  backOffice,
}) => {
  await backOffice.open('/emergency-numbers/create');
  await backOffice.enterText('Name (Serbian)', 'Горска служба');
  await backOffice.enterText('Phone', '1299');
  await backOffice.page.getByLabel('Order').clear();

  await backOffice.saveRecord();

  await expect(backOffice.page.getByRole('row', { name: /Police number/ })).toContainText('122');
});

test('deleting an emergency number warns about the police number', async ({ backOffice }) => {
  await backOffice.open('/emergency-numbers/police');

  await backOffice.pressButton('Delete');

  await expect(backOffice.page.getByRole('dialog')).toContainText(
    'dial the next one as the police',
  );
});
