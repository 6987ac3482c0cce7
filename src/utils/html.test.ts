import fc from 'fast-check';
import { parseDocument } from 'htmlparser2';
import { escapeHtml, extractPlainText } from './html';

it('keeps any text intact in content and in an attribute', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), text => {
      const { children } = parseDocument(`<p title="${escapeHtml(text)}">${escapeHtml(text)}</p>`);

      expect(children).toMatchObject([{ attribs: { title: text }, children: [{ data: text }] }]);
    }),
    { seed: 1 },
  );
});

it.each([
  ['<p>One</p>\n<p>Two &amp; <b>th</b>ree</p>', 'One\n\nTwo & three'],
  ['<ul><li>One</li><li>Two<br>Three</li></ul>', 'One\nTwo\nThree'],
  ['<table><tr><th>Day</th><td>Monday</td></tr></table>', 'Day Monday'],
])('extracts the text of %j', (html, expected) => {
  expect(extractPlainText(html)).toBe(expected);
});
