import * as v from 'valibot';
import { defineKind } from './serviceKind';

export const linkKind = defineKind({
  configSchema: v.object({ url: v.pipe(v.string(), v.regex(/^https:\/\/[^\s/]\S*$/i)) }),
  getRoute: ({ title, config }) => ({ name: 'Browser', params: { url: config.url, title } }),
});
