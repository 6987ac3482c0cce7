import { hasItems, type ContentResource } from './content';
import type { Schemas } from './types';

export type PoliceUnit = Schemas['PoliceUnit'];

export const unitsResource: ContentResource<{ items: PoliceUnit[] }> = {
  path: '/units',
  isValid: hasItems,
};
