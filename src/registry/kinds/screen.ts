import * as v from 'valibot';
import { ARTICLE_CATEGORIES } from '../../api/articles';
import type { Schemas } from '../../api/types';
import { UNIT_TYPES } from '../../api/units';
import { NOTICE_KINDS } from '../../api/wantedNotices';
import { defineKind, type ServiceRoute } from './serviceKind';

const paramsSchema = v.object({
  category: v.optional(v.picklist(ARTICLE_CATEGORIES)),
  kind: v.optional(v.picklist(NOTICE_KINDS)),
  type: v.optional(v.picklist(UNIT_TYPES)),
});

type GetRoute = (params: v.InferOutput<typeof paramsSchema>) => ServiceRoute;

const SCREEN_ROUTES: Record<Schemas['ScreenName'], GetRoute> = {
  violation_check: () => ({ name: 'ViolationCheck' }),
  document_check: () => ({ name: 'DocumentCheck' }),
  crime_report: () => ({ name: 'CrimeReport' }),
  corruption_report: () => ({ name: 'CorruptionReport' }),
  feedback: () => ({ name: 'Feedback' }),
  my_reports: () => ({ name: 'MyReports' }),
  articles: ({ category }) => ({ name: 'Tabs', params: { screen: 'News', params: { category } } }),
  media_contacts: () => ({ name: 'MediaContacts' }),
  wanted_notices: ({ kind }) => ({ name: 'WantedNotices', params: { kind } }),
  faq: () => ({ name: 'Faq' }),
  live_view: () => ({ name: 'LiveView' }),
  units: ({ type }) => ({ name: 'Tabs', params: { screen: 'Units', params: { type } } }),
  emergency: () => ({ name: 'Tabs', params: { screen: 'Emergency' } }),
  sms_services: () => ({ name: 'SmsServices' }),
};

export const screenKind = defineKind({
  configSchema: v.object({
    screen: v.picklist(Object.keys(SCREEN_ROUTES) as Schemas['ScreenName'][]),
    params: v.nullish(paramsSchema, {}),
  }),
  getRoute: ({ config }) => SCREEN_ROUTES[config.screen](config.params),
});
