import { Parser } from 'htmlparser2';
import { escapeHtml } from '../../utils/html';
import { resolveFileUrl } from '../../utils/links';

/** Script is off, so a tap on an image reaches the app as a navigation to `photo:<index>`. */
const PHOTO_LINK_PREFIX = 'photo:';
const VOID_TAGS = ['br', 'hr', 'img'];

export interface HtmlPhoto {
  url: string;
  label: string;
}

interface HtmlBody {
  markup: string;
  photosByLink: Map<string, HtmlPhoto>;
  titlesByLink: Map<string, string>;
}

function buildOpeningTag(name: string, attributes: Record<string, string>): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${escapeHtml(value)}"`);
  return `<${name}${pairs.join('')}>`;
}

/** Makes the file URLs of sanitized `html` absolute, and each image outside a link a photo link. */
export function prepareHtmlBody(html: string, apiUrl: string, photoLabel: string): HtmlBody {
  const body: HtmlBody = { markup: '', photosByLink: new Map(), titlesByLink: new Map() };
  let isInsideLink = false;

  function buildImage({ src = '', alt }: Record<string, string>): string {
    const photo = { url: resolveFileUrl(apiUrl, src), label: alt || photoLabel };
    if (isInsideLink) {
      return buildOpeningTag('img', { src: photo.url, alt: photo.label });
    }
    const href = PHOTO_LINK_PREFIX + body.photosByLink.size;
    body.photosByLink.set(href, photo);
    const link = buildOpeningTag('a', { href, class: 'photo', 'aria-label': photo.label });
    // With an empty alt and no set size, a failed image draws nothing over the link's placeholder.
    return `${link}${buildOpeningTag('img', { src: photo.url, alt: '' })}</a>`;
  }

  function buildLink({ href: target = '', ...attributes }: Record<string, string>): string {
    const href = resolveFileUrl(apiUrl, target);
    if (attributes.title) {
      body.titlesByLink.set(href, attributes.title);
    }
    return buildOpeningTag('a', href ? { ...attributes, href } : attributes);
  }

  new Parser({
    onopentag(name, attributes) {
      if (name === 'img') {
        body.markup += buildImage(attributes);
      } else if (name === 'a') {
        isInsideLink = true;
        body.markup += buildLink(attributes);
      } else {
        body.markup += name === 'table' ? '<div class="table-frame">' : '';
        body.markup += buildOpeningTag(name, attributes);
      }
    },
    ontext(text) {
      body.markup += escapeHtml(text);
    },
    onclosetag(name) {
      isInsideLink &&= name !== 'a';
      body.markup += VOID_TAGS.includes(name) ? '' : `</${name}>`;
      body.markup += name === 'table' ? '</div>' : '';
    },
  }).end(html);
  return body;
}
