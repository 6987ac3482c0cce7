import { parseRichText } from './parseRichText';

it('combines nested emphasis with a link', () => {
  expect(parseRichText('<p>See <a href="tel:122"><b><i>this</i></b></a>.</p>')).toMatchObject([
    {
      spans: [
        { text: 'See ' },
        { text: 'this', isBold: true, isItalic: true, href: 'tel:122' },
        { text: '.' },
      ],
    },
  ]);
});

it('makes no block of the white space between paragraphs', () => {
  expect(parseRichText('<p>One</p>\n  <p>Two</p><p></p>')).toHaveLength(2);
});

it('continues the numbering after a nested list', () => {
  const html = '<ol start="3"><li><p>A</p><ul><li>B</li></ul></li><li>C</li></ol>';

  expect(parseRichText(html)).toMatchObject([
    { marker: '3.', listDepth: 1 },
    { marker: '•', listDepth: 2 },
    { marker: '4.', listDepth: 1 },
  ]);
});

it('puts the cells of a table row on one line', () => {
  const html = '<table><tr><td><p>Monday</p></td><td><p>8–16</p></td></tr></table>';

  expect(parseRichText(html)).toMatchObject([
    { spans: ['Monday', ' ', '· ', '8–16', ' '].map(text => ({ text })) },
  ]);
});

it('keeps an image between the text around it', () => {
  expect(parseRichText('<p>A<img src="/v1/files/a.jpg" alt="Form">B</p>')).toMatchObject([
    { spans: [{ text: 'A' }] },
    { imageUrl: '/v1/files/a.jpg', label: 'Form' },
    { spans: [{ text: 'B' }] },
  ]);
});
