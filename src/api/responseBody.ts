import * as v from 'valibot';
import { RequestError } from './requestError';

export type BodySchema<Body> = v.GenericSchema<unknown, Body>;

export const dateSchema = v.pipe(v.string(), v.isoDate());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** Drops the items that `itemSchema` refuses, so that one of them cannot hide or break the rest. */
export function createItemsSchema<Item>(itemSchema: v.GenericSchema<Item>): BodySchema<Item[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.transform(items => items.filter(item => v.is(itemSchema, item))),
  );
}

/**
 * Throws `unreachable` when `schema` refuses `body`. A Wi-Fi login page also answers 200, and must
 * not be read as a result.
 */
export function parseBody<Body>(schema: BodySchema<Body>, body: unknown): Body {
  const parsed = v.safeParse(schema, body);
  if (!parsed.success) {
    throw new RequestError('unreachable');
  }
  return parsed.output;
}
