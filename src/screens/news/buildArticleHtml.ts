import type { Article } from '../../api/articles';
import { escapeHtml } from '../../utils/html';

interface ArticleLabels {
  category: string;
  date: string;
  attachments: string;
}

function buildImages(className: 'cover' | 'gallery', urls: string[]): string {
  const images = urls.map(url => `<img src="${escapeHtml(url)}">`).join('');
  return images && `<div class="${className}">${images}</div>`;
}

function buildAttachment({ name, url }: Article['attachments'][number]): string {
  const fileType = /\.(\w+)$/.exec(url)?.[1]?.toUpperCase() ?? '';
  const attributes = `class="attachment" href="${escapeHtml(url)}" title="${escapeHtml(name)}"`;
  return `<a ${attributes}>${escapeHtml(name)} <small>${escapeHtml(fileType)}</small></a>`;
}

/** Lays the whole article out for `HtmlView`, since a web view cannot size itself to its content. */
export function buildArticleHtml(article: Article, labels: ArticleLabels): string {
  const attachments = article.attachments.map(buildAttachment).join('');
  return [
    `<div class="category">${escapeHtml(labels.category)}</div>`,
    `<h1>${escapeHtml(article.title)}</h1>`,
    `<p class="date">${escapeHtml(labels.date)}</p>`,
    buildImages('cover', article.image_urls.slice(0, 1)),
    article.body_html,
    buildImages('gallery', article.image_urls.slice(1)),
    attachments && `<h2>${escapeHtml(labels.attachments)}</h2>${attachments}`,
  ].join('');
}
