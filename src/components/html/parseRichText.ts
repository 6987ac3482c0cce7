import { Parser } from 'htmlparser2';

export interface SpanFormat {
  isBold?: boolean;
  isItalic?: boolean;
  decoration?: 'underline' | 'line-through';
  href?: string;
}

export interface TextBlock {
  spans: (SpanFormat & { text: string })[];
  /** The number of lists that enclose the block. */
  listDepth: number;
  /** The bullet or number of the list item that the block begins. */
  marker?: string;
}

type RichTextBlock = TextBlock | { imageUrl: string; label?: string };

const BLOCK_TAG_PATTERN = /^(p|div|h[1-6]|ul|ol|li|blockquote|pre|figcaption|caption|tr|hr)$/;
const CELL_SEPARATOR = ' · ';

function getSpanFormat(name: string, attributes: Record<string, string>): SpanFormat {
  if (/^(strong|b|mark|th|h[1-6])$/.test(name)) {
    return { isBold: true };
  }
  if (/^(em|i|blockquote)$/.test(name)) {
    return { isItalic: true };
  }
  if (name === 'u' || name === 's') {
    return { decoration: name === 'u' ? 'underline' : 'line-through' };
  }
  return name === 'a' ? { href: attributes.href } : {};
}

/** Flattens sanitized `html` into blocks that `Text` can render. A table row becomes one line. */
export function parseRichText(html: string): RichTextBlock[] {
  const blocks: RichTextBlock[] = [];
  const formats: SpanFormat[] = [];
  /** One entry per open list: the next item's number, or null for bullets. */
  const listCounters: (number | null)[] = [];
  let openBlock: TextBlock | undefined;
  let pendingMarker: string | undefined;
  let cellDepth = 0;

  function appendText(text: string) {
    const previousText = openBlock?.spans.at(-1)?.text ?? ' ';
    const visibleText = /\s$/.test(previousText) ? text.replace(/^ /, '') : text;
    if (visibleText === '') {
      return;
    }
    if (!openBlock) {
      openBlock = { spans: [], listDepth: listCounters.length, marker: pendingMarker };
      pendingMarker = undefined;
      blocks.push(openBlock);
    }
    openBlock.spans.push({ ...formats.at(-1), text: visibleText });
  }

  function endBlockAt(name: string) {
    if (BLOCK_TAG_PATTERN.test(name) && cellDepth === 0) {
      openBlock = undefined;
    } else if (BLOCK_TAG_PATTERN.test(name)) {
      appendText(' ');
    }
  }

  function takeListMarker(): string {
    const itemNumber = listCounters.at(-1) ?? null;
    if (itemNumber === null) {
      return '•';
    }
    listCounters[listCounters.length - 1] = itemNumber + 1;
    return `${itemNumber}.`;
  }

  new Parser({
    onopentag(name, attributes) {
      endBlockAt(name);
      if (name === 'ul' || name === 'ol') {
        listCounters.push(name === 'ol' ? Number(attributes.start ?? 1) : null);
      } else if (name === 'li') {
        pendingMarker = takeListMarker();
      } else if (name === 'br') {
        appendText('\n');
      } else if (name === 'td' || name === 'th') {
        appendText(openBlock ? CELL_SEPARATOR : '');
        cellDepth++;
      } else if (name === 'img' && attributes.src) {
        openBlock = undefined;
        blocks.push({ imageUrl: attributes.src, label: attributes.alt });
      }
      formats.push({ ...formats.at(-1), ...getSpanFormat(name, attributes) });
    },
    ontext: text => appendText(text.replace(/[ \t\r\n]+/g, ' ')),
    onclosetag(name) {
      formats.pop();
      if (name === 'ul' || name === 'ol') {
        listCounters.pop();
      } else if (name === 'td' || name === 'th') {
        cellDepth--;
      }
      endBlockAt(name);
    },
  }).end(html);
  return blocks;
}
