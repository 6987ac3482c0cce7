import * as v from 'valibot';
import { FIELD_TYPES, type Field } from './fieldTypes';
import { patternSchema } from './pattern';

/** react-hook-form ignores a value with one of these names. */
const RESERVED_NAMES = ['constructor', 'prototype'];

const fieldSchema = v.pipe(
  v.object({
    name: v.pipe(v.string(), v.regex(/^[a-z][a-z0-9_]*$/), v.notValues(RESERVED_NAMES)),
    type: v.picklist(Object.keys(FIELD_TYPES) as Field['type'][]),
    label: v.string(),
    hint: v.optional(v.string()),
    required: v.optional(v.boolean()),
    min_length: v.optional(v.number()),
    max_length: v.optional(v.number()),
    pattern: v.optional(patternSchema),
    options: v.optional(v.array(v.object({ value: v.string(), label: v.string() }))),
    visible_when: v.optional(
      v.object({ field: v.string(), equals: v.union([v.string(), v.boolean()]) }),
    ),
  }),
  v.check(field => field.type !== 'select' || !!field.options?.length),
);

function hasUniqueNames(fields: Field[]): boolean {
  return new Set(fields.map(field => field.name)).size === fields.length;
}

/** Accepts only fields that this version of the app can render and validate. */
export const fieldsSchema: v.GenericSchema<Field[]> = v.pipe(
  v.array(fieldSchema),
  v.nonEmpty(),
  v.check(fields => hasUniqueNames(fields)),
);
