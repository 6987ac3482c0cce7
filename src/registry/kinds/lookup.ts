import * as v from 'valibot';
import { fieldsSchema } from '../fieldsSchema';
import { defineKind } from './serviceKind';

export const lookupKind = defineKind({
  configSchema: v.object({
    // Together the fields are the row's key, so none can be left out.
    fields: v.pipe(
      fieldsSchema,
      v.mapItems(field => ({ ...field, required: true })),
    ),
    not_found_text: v.optional(v.string()),
  }),
  getRoute: ({ id }) => ({ name: 'ServiceLookup', params: { serviceId: id } }),
});
