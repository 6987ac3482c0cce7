import * as v from 'valibot';
import { defineKind } from './serviceKind';

export const pageKind = defineKind({
  configSchema: v.object({ body_html: v.string() }),
  getRoute: ({ id }) => ({ name: 'ServicePage', params: { serviceId: id } }),
});
