import type { components } from './schema.generated';

/** The schemas of server/openapi.yaml, by name: `Schemas['Article']`. */
export type Schemas = components['schemas'];

export type LocalizedText = Schemas['LocalizedText'];
