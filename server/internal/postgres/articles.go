package postgres

import (
	"context"
	"time"

	"pozornik/server/internal/domain"
)

// Articles lists undated drafts first, then the newest.
var Articles = &Table[*domain.Article]{
	name:    "articles",
	columns: "category, status, published_at, title, body_html, image_urls, attachments",
	order:   "published_at DESC, id DESC",
	beforeWrite: func(_ context.Context, _ *Store, article, previous *domain.Article) error {
		article.SetPublicationTime(previous)
		return nil
	},
}

const isPublishedCondition = "status = 'published' AND published_at <= $1"

// GetPublishedArticle returns domain.ErrNotFound for an article that citizens may not read at now.
func (s *Store) GetPublishedArticle(ctx context.Context, id string, now time.Time) (*domain.Article, error) {
	return Articles.selectOne(ctx, s, "WHERE "+isPublishedCondition+" AND id = $2", now, id)
}

// ListPublishedArticles returns a page of the articles that citizens may read at now, newest first.
// An empty category matches every article.
func (s *Store) ListPublishedArticles(
	ctx context.Context, category domain.ArticleCategory, page domain.Page, now time.Time,
) (articles []*domain.Article, hasMore bool, err error) {
	source := "articles WHERE " + isPublishedCondition + " AND ($2 = '' OR category = $2)"
	articles, err = Articles.selectRange(ctx, s, source, []any{now, category}, page.Offset(), page.Size+1)
	return articles[:min(len(articles), page.Size)], len(articles) > page.Size, err
}
