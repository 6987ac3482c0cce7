import { classifyLink } from './classifyLink';

const API_URL = 'http://127.0.0.1:8080';

it.each([
  ['https://police.example', { kind: 'page', host: 'police.example' }],
  ['HTTPS://police.example/a?file=form.pdf', { kind: 'page' }],
  ['https://police.example/FORM.PDF?download=1', { kind: 'document' }],
  [`${API_URL}/v1/files/form.docx`, { kind: 'document' }],
  ['tel:%2B387%2051%20000%20101', { kind: 'phone', phoneNumber: '+387 51 000 101' }],
  ['mailto:a@police.example?subject=Hi', { kind: 'email', email: 'a@police.example' }],
])('accepts %s', (url, expected) => {
  expect(classifyLink(url, API_URL)).toMatchObject(expected);
});

it.each([
  '',
  'javascript:alert(1)',
  ' javascript:https://police.example',
  'data:text/html,text',
  'file:///photo.jpg',
  'intent://scan',
  'http://police.example',
  `${API_URL}0/v1/files/form.pdf`,
  'https://police.example@other.example/',
  'https://other.example\\.police.example/',
  'https:///path',
  'tel:*21*051000101%23',
  'tel:%',
  'mailto:',
])('refuses "%s"', url => {
  expect(classifyLink(url, API_URL)).toEqual({ kind: 'refused' });
});
