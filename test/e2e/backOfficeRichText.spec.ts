import path from 'node:path';
import { ASSETS_DIRECTORY } from '../../dev/paths';
import { expect, test, type BackOfficeDriver } from './support';

const FAQ_PATH = '/faq/anonymous-report';
const TABLE_BODY = '<tbody><tr><td colspan="2"><p>Cell</p></td></tr></tbody>';

function getAnswerInput({ page }: BackOfficeDriver) {
  const textbox = page.getByRole('textbox', { name: 'Answer (Serbian)' });
  return { textbox, frame: page.locator('.ra-input', { has: textbox }) };
}

test.beforeEach(({ backOffice }) => backOffice.signIn('editor'));

const MARKUP_CASES = [
  {
    name: 'every element that the sanitizer allows',
    html: [
      '<h3 style="text-align: center">Heading</h3>',
      '<p>H<sub>2</sub>O, m<sup>2</sup>, <mark>mark</mark>, <code>code</code><br>',
      '<strong>b</strong> <em>i</em> <u>u</u> <s>s</s> <a href="tel:122" title="Call">link</a></p>',
      '<figure><p>Figure</p><figcaption>Caption</figcaption></figure><hr>',
      '<ol start="3"><li><p>Three</p></li></ol><ul><li><p>Item</p></li></ul>',
      '<blockquote><p>Quote</p></blockquote><pre><code>pre</code></pre>',
      `<table>${TABLE_BODY}</table>`,
    ].join(''),
  },
  {
    name: "a table's caption, above the table",
    html: `<table><caption>Fees</caption>${TABLE_BODY}</table>`,
    expected: `<figure><figcaption>Fees</figcaption></figure><table>${TABLE_BODY}</table>`,
  },
];

for (const { name, html, expected = html } of MARKUP_CASES) {
  test(`editing keeps ${name}`, async ({ backOffice, staffApi }) => {
    const editor = await staffApi('editor');
    const { data: item } = await editor.get(FAQ_PATH);
    await editor.put(FAQ_PATH, { ...item, answer_html: { sr: `<p>Start</p>${html}` } });
    await backOffice.open(FAQ_PATH);

    await getAnswerInput(backOffice).textbox.pressSequentially('New ');
    await backOffice.saveRecord();

    expect((await editor.get(FAQ_PATH)).data.answer_html.sr).toBe(`<p>New Start</p>${expected}`);
  });
}

test('only an address that the server keeps becomes a link', async ({ backOffice }) => {
  await backOffice.open('/faq/create');
  const { textbox } = getAnswerInput(backOffice);

  await textbox.pressSequentially('http://example.org https://example.com ');

  await expect(textbox.locator('a')).toHaveText(['https://example.com']);
});

test('Enter applies a link', async ({ backOffice, staffApi }) => {
  await backOffice.open(FAQ_PATH);
  await backOffice.pressButton('Link', getAnswerInput(backOffice).frame);
  await backOffice.enterText('Link', 'https://roads.example/');

  await backOffice.page.keyboard.press('Enter');
  await backOffice.saveRecord();

  const { data } = await (await staffApi('editor')).get(FAQ_PATH);
  expect(data.answer_html.sr).toContain('<a href="https://roads.example/"');
});

test('rich text takes an uploaded image', async ({ backOffice, staffApi }) => {
  await backOffice.open(FAQ_PATH);
  const { textbox, frame } = getAnswerInput(backOffice);

  await frame.locator('[type=file]').setInputFiles(path.join(ASSETS_DIRECTORY, 'roadworks.jpg'));
  await expect(textbox.locator('img')).toHaveAttribute('src', /^data:image/);
  await backOffice.saveRecord();

  const { data } = await (await staffApi('editor')).get(FAQ_PATH);
  expect(data.answer_html.sr).toContain('<img src="/v1/files/');
});
