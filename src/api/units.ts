import * as v from 'valibot';
import type { ContentResource } from './content';
import { createItemsSchema } from './responseBody';
import type { Schemas } from './types';

export type PoliceUnit = Schemas['PoliceUnit'];

export const UNIT_TYPES = ['directorate', 'station'] as const satisfies PoliceUnit['type'][];

const unitSchema = v.object({
  id: v.string(),
  type: v.picklist(UNIT_TYPES),
  name: v.string(),
  address: v.string(),
  lat: v.number(),
  lon: v.number(),
  phone: v.string(),
  parent_id: v.nullable(v.string()),
  hours: v.nullable(v.string()),
});

export const unitsResource: ContentResource<{ items: PoliceUnit[] }> = {
  path: '/units',
  schema: v.object({ items: createItemsSchema(unitSchema) }),
};
