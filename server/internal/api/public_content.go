package api

import (
	"context"
	"net/http"
	"time"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
	"pozornik/server/internal/responsecache"
)

const (
	responseCacheBytes = 4 << 20
	// responseCacheTimeToLive bounds how long a replica serves content that was changed through another one.
	responseCacheTimeToLive = 5 * time.Second

	defaultArticlePageSize = 20
	maxArticlePageSize     = 50
)

// contentLoader returns the body of a public read. It may depend only on the request's path, query and locale.
type contentLoader func(r *http.Request) (any, error)

// resolvableRecord is a record whose public form has type P.
type resolvableRecord[P any] interface {
	domain.Record
	Resolve(locale domain.Locale) P
}

type articlePageResponse struct {
	Items   []domain.PublicArticle `json:"items"`
	HasMore bool                   `json:"has_more"`
}

func (s *Server) serveCached(load contentLoader) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		language := selectLanguage(r.Header.Get("Accept-Language"))
		key := responsecache.Key{Path: r.URL.Path, Query: r.URL.RawQuery, Language: string(language)}
		response, err := s.responseCache.Get(r.Context(), key, func(ctx context.Context) (any, error) {
			return load(r.WithContext(ctx))
		})
		if err != nil {
			return err
		}
		response.ServeHTTP(w, r)
		return nil
	}
}

// serveTable lists a table whose records are all public.
func serveTable[R resolvableRecord[P], P any](s *Server, table *postgres.Table[R]) handlerFunc {
	return s.serveCached(func(r *http.Request) (any, error) {
		records, err := table.ListAll(r.Context(), s.store, postgres.RecordFilter{})
		if err != nil {
			return nil, err
		}
		return newList(resolveRecords(records, getLocale(r))), nil
	})
}

func resolveRecords[R resolvableRecord[P], P any](records []R, locale domain.Locale) []P {
	items := make([]P, len(records))
	for index, record := range records {
		items[index] = record.Resolve(locale)
	}
	return items
}

func (s *Server) loadRegistry(r *http.Request) (any, error) {
	registry, err := s.store.GetRegistry(r.Context())
	if err != nil {
		return nil, err
	}
	return registry.Resolve(getLocale(r)), nil
}

func (s *Server) loadSMSServices(r *http.Request) (any, error) {
	registry, err := s.store.GetRegistry(r.Context())
	if err != nil {
		return nil, err
	}
	return newList(registry.Resolve(getLocale(r)).ListSMSServices()), nil
}

func (s *Server) loadArticlePage(r *http.Request) (any, error) {
	category, err := parseEnumQuery(r, "category", domain.ArticleCategories...)
	if err != nil {
		return nil, err
	}
	page, err := parsePage(r, defaultArticlePageSize, maxArticlePageSize)
	if err != nil {
		return nil, err
	}
	articles, hasMore, err := s.store.ListPublishedArticles(r.Context(), category, page, s.now())
	if err != nil {
		return nil, err
	}
	return articlePageResponse{Items: resolveRecords(articles, getLocale(r)), HasMore: hasMore}, nil
}

func (s *Server) loadArticle(r *http.Request) (any, error) {
	article, err := s.store.GetPublishedArticle(r.Context(), r.PathValue("id"), s.now())
	if err != nil {
		return nil, err
	}
	return article.Resolve(getLocale(r)), nil
}

func (s *Server) loadWantedNotices(r *http.Request) (any, error) {
	kind, err := parseEnumQuery(r, "kind", domain.NoticeKinds...)
	if err != nil {
		return nil, err
	}
	filter := postgres.RecordFilter{Equals: map[string]string{"status": string(domain.NoticeActive), "kind": string(kind)}}
	notices, err := postgres.WantedNotices.ListAll(r.Context(), s.store, filter)
	if err != nil {
		return nil, err
	}
	return newList(resolveRecords(notices, getLocale(r))), nil
}

func (s *Server) loadWantedNotice(r *http.Request) (any, error) {
	notice, err := postgres.WantedNotices.Get(r.Context(), s.store, r.PathValue("id"))
	if err != nil {
		return nil, err
	}
	if notice.Status != domain.NoticeActive {
		return nil, domain.ErrNotFound
	}
	return notice.Resolve(getLocale(r)), nil
}
