import { Highlight } from '@tiptap/extension-highlight';
import { Image } from '@tiptap/extension-image';
import { Subscript } from '@tiptap/extension-subscript';
import { Superscript } from '@tiptap/extension-superscript';
import { TableKit } from '@tiptap/extension-table';
import { TextAlign } from '@tiptap/extension-text-align';
import { Node } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { fetchFileAsDataUrl } from '../api/files';
import { t } from '../i18n';

/** The link targets that the server's sanitizer keeps. */
export const LINK_PATTERN = /^(https:\/\/|mailto:|tel:)\S+$/i;

/** Accepts uploaded images only, and displays them through the staff route. */
const UploadedImage = Image.extend({
  parseHTML: () => [{ tag: 'img[src^="/v1/files/"]' }],
  addInputRules: () => [],
  addNodeView:
    () =>
    ({ node }) => {
      const image = document.createElement('img');
      image.alt = String(node.attrs.alt ?? '');
      fetchFileAsDataUrl(String(node.attrs.src)).then(
        dataUrl => (image.src = dataUrl),
        () => (image.alt = t('file.download_failed')),
      );
      return { dom: image };
    },
});

function createBlockNode(tag: string, content: string) {
  return Node.create({
    name: tag,
    group: 'block',
    content,
    parseHTML: () => [{ tag }],
    renderHTML: () => [tag, 0],
  });
}

/**
 * The editor's tables hold only rows, so the caption in sanitized `html` becomes a figure caption
 * above its table. The app draws both alike.
 */
export function moveTableCaptions(html?: string | null): string {
  return (html ?? '').replace(
    /<table>\s*<caption>(.*?)<\/caption>/gs,
    '<figure><figcaption>$1</figcaption></figure><table>',
  );
}

/** Mirrors the server's sanitizer (`buildHTMLPolicy`), so that a save keeps what the editor shows. */
export const RICH_TEXT_EXTENSIONS = [
  StarterKit.configure({
    trailingNode: false,
    link: { openOnClick: false, isAllowedUri: url => LINK_PATTERN.test(url) },
  }),
  TextAlign.configure({ types: ['heading', 'paragraph'] }),
  Highlight,
  Subscript,
  Superscript,
  createBlockNode('figure', 'block+'),
  createBlockNode('figcaption', 'inline*'),
  TableKit,
  UploadedImage,
];
