import { buildArticle } from '../../test/builders/articles';
import { mergeArticlePages } from './articleCache';

function mergeArticleNumbers(pageContents: number[][]): string[] {
  const pages = pageContents.map(articleNumbers => ({
    body: {
      items: articleNumbers.map(articleNumber => buildArticle(articleNumber)),
      has_more: true,
    },
    etag: null,
  }));
  return mergeArticlePages({ pages }).map(article => article.title.replace('Article ', ''));
}

it('lists an article once when a publication moved it to the next page', () => {
  expect(
    mergeArticleNumbers([
      [2, 3],
      [3, 4],
    ]),
  ).toEqual(['2', '3', '4']);
});

it('stays in order when more than a page was published meanwhile', () => {
  expect(
    mergeArticleNumbers([
      [4, 5],
      [3, 4],
      [5, 6],
    ]),
  ).toEqual(['4', '5', '6']);
});
