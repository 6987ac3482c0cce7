import express, { Router, type RequestHandler } from 'express';
import { buildLiveViews } from '../fixtures/liveViews';
import { ASSETS_DIRECTORY } from '../paths';
import * as content from './content';
import { sendError } from './errors';
import { sendLocalized } from './localization';
import { registry, smsServices } from './registry';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;

function serveList(items: object[]): RequestHandler {
  return (_request, response) => sendLocalized(response, { items });
}

function serveItem(items: { id: unknown }[]): RequestHandler {
  return (request, response) => {
    const item = items.find(({ id }) => id === request.params.id);
    return item ? sendLocalized(response, item) : sendError(response, 404);
  };
}

const listArticles: RequestHandler = (request, response) => {
  const { category } = request.query;
  const page = Number(request.query.page ?? 1);
  const size = Number(request.query.size ?? DEFAULT_PAGE_SIZE);
  if (!(page >= 1 && size >= 1 && size <= MAX_PAGE_SIZE)) return sendError(response, 400);
  const matches = content.articles.filter(article => !category || article.category === category);
  sendLocalized(response, {
    items: matches.slice((page - 1) * size, page * size),
    has_more: matches.length > page * size,
  });
};

const listWantedNotices: RequestHandler = (request, response) => {
  const { kind } = request.query;
  const items = content.wantedNotices.filter(notice => !kind || notice.kind === kind);
  sendLocalized(response, { items });
};

/** Express adds the ETag to each of these replies, and answers a matching request with 304. */
export function createContentRoutes(cameraUrl: string): Router {
  return Router()
    .get('/services', (_request, response) => sendLocalized(response, registry))
    .get('/sms-services', serveList(smsServices))
    .get('/articles', listArticles)
    .get('/articles/:id', serveItem(content.articles))
    .get('/wanted-notices', listWantedNotices)
    .get('/wanted-notices/:id', serveItem(content.wantedNotices))
    .get('/media-contacts', serveList(content.mediaContacts))
    .get('/faq', serveList(content.faqItems))
    .get('/units', serveList(content.units))
    .get('/live-views', serveList(buildLiveViews(cameraUrl).map(({ sort, ...view }) => view)))
    .get('/emergency-numbers', serveList(content.emergencyNumbers))
    .use(['/files', '/violation-photos'], express.static(ASSETS_DIRECTORY));
}
