import * as v from 'valibot';
import { fieldsSchema } from '../fieldsSchema';
import { defineKind } from './serviceKind';

export const formKind = defineKind({
  configSchema: v.object({ fields: fieldsSchema, intro_text: v.optional(v.string()) }),
  getRoute: ({ id }) => ({ name: 'ServiceForm', params: { serviceId: id } }),
});
