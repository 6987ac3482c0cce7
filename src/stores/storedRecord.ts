import * as v from 'valibot';
import type { KeyValueStorage } from '../device/types';

/** Reads the JSON at `key`. Resolves with null when it is absent, unreadable or not of `schema`. */
export async function readRecord<Schema extends v.GenericSchema>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
): Promise<v.InferOutput<Schema> | null> {
  try {
    return v.parse(schema, JSON.parse((await storage.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}
