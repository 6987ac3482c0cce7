import * as v from 'valibot';
import type { ContentResource } from './content';
import type { Schemas } from './types';

export type EmergencyNumber = Omit<Schemas['EmergencyNumber'], 'id' | 'sort'>;

/** Never empty; the police number is first. */
export type EmergencyNumberList = [EmergencyNumber, ...EmergencyNumber[]];

const entrySchema = v.object({
  label: v.pipe(v.string(), v.nonEmpty()),
  number: v.pipe(v.string(), v.regex(/^\+?\d[\d /().-]+$/)),
  icon: v.string(),
  color: v.string(),
});

/** An empty or malformed list fails the request, so the previous list stays. */
export const emergencyNumbersResource: ContentResource<{ items: EmergencyNumberList }> = {
  path: '/emergency-numbers',
  schema: v.object({ items: v.tupleWithRest([entrySchema], entrySchema) }),
};
