import { buildArticle } from '../../test/builders/articles';
import { buildFaqItem, buildMediaContact, buildWantedNotice } from '../../test/builders/content';
import { buildUnit } from '../../test/builders/units';
import { createEnvironment } from '../../test/renderApp';
import { createArticlePageResource } from './articles';
import { checkDocument, checkViolation } from './checks';
import { createApiClient } from './client';
import { fetchContent } from './content';
import { faqResource } from './faq';
import { mediaContactsResource } from './mediaContacts';
import { unitsResource } from './units';
import { wantedNoticesResource } from './wantedNotices';

function createClient(route: string, body: unknown) {
  const { device, server } = createEnvironment();
  server.setReply(route, { body });
  return createApiClient({
    apiUrl: 'https://api.example',
    getSettings: () => ({ language: 'english', installId: 'install-1' }),
    isOnline: device.network.isOnline,
  });
}

const articlesResource = createArticlePageResource(undefined, 1);

it.each([
  ['a unit without coordinates', unitsResource, buildUnit(), { lat: null }],
  ['an answer without text', faqResource, buildFaqItem(), { answer_html: null }],
  ['a contact with a numeric phone', mediaContactsResource, buildMediaContact(), { phone: 122 }],
  ['a notice with a local date', wantedNoticesResource, buildWantedNotice(), { issued_at: '7.1.' }],
  ['a resolved notice', wantedNoticesResource, buildWantedNotice(), { status: 'resolved' }],
  ['an article of an unknown category', articlesResource, buildArticle(1), { category: 'sport' }],
])('drops %s and keeps the rest of the list', async (_name, resource, item, changes) => {
  const items = [{ ...item, ...changes }, null, item];
  const client = createClient(`GET ${resource.path}`, { items, has_more: false });

  const { body } = await fetchContent(client, resource);

  expect(body.items).toEqual([item]);
});

it('refuses a violation without its details', async () => {
  const client = createClient('POST /checks/violation', { occurred_at: '2027-01-04T14:32:00Z' });

  await expect(checkViolation(client, {})).rejects.toMatchObject({ kind: 'unreachable' });
});

it('refuses an invalid document without its date', async () => {
  const client = createClient('POST /checks/document', {
    doc_type: 'id_card',
    doc_number: '4K7T20915',
    invalid: true,
    invalid_since: null,
    list_updated_at: '2027-01-10T06:00:00Z',
  });

  await expect(checkDocument(client, {})).rejects.toMatchObject({ kind: 'unreachable' });
});
