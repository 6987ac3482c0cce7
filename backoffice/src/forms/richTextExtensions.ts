import { Image } from '@tiptap/extension-image';
import { TableKit } from '@tiptap/extension-table';
import { TextAlign } from '@tiptap/extension-text-align';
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

export const RICH_TEXT_EXTENSIONS = [
  StarterKit.configure({
    trailingNode: false,
    link: { openOnClick: false, defaultProtocol: 'https' },
  }),
  TextAlign.configure({ types: ['heading', 'paragraph'] }),
  TableKit,
  UploadedImage,
];
