import * as v from 'valibot';
import { patternSchema } from '../pattern';
import { defineKind } from './serviceKind';

export const smsKind = defineKind({
  configSchema: v.object({
    keyword: v.pipe(v.string(), v.nonEmpty()),
    short_number: v.pipe(v.string(), v.regex(/^\+?\d[\d /().-]*$/)),
    param_hint: v.nullish(v.string()),
    param_regex: v.nullish(patternSchema),
    note_text: v.nullish(v.string()),
  }),
  getRoute: ({ id }) => ({ name: 'SmsServices', params: { serviceId: id } }),
});
