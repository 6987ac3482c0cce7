import { Parser } from 'htmlparser2';

const BLOCK_TAG_PATTERN = /^(p|div|h[1-6]|ul|ol|blockquote|pre|figure|table|hr)$/;
const SEPARATOR_BY_TAG = new Map([
  ['br', '\n'],
  ['li', '\n'],
  ['tr', '\n'],
  ['td', ' '],
  ['th', ' '],
]);

/** Makes `text` safe in element content and in a quoted attribute value. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Returns the text of `html`, with an empty line between paragraphs. */
export function extractPlainText(html: string): string {
  let plainText = '';
  new Parser({
    ontext: text => (plainText += text.replace(/\s+/g, ' ')),
    onclosetag: name =>
      (plainText += BLOCK_TAG_PATTERN.test(name) ? '\n\n' : (SEPARATOR_BY_TAG.get(name) ?? '')),
  }).end(html);
  return plainText
    .replace(/ +/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
