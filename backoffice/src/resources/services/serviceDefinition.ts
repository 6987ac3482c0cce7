import type { Schemas } from '../../../../src/api/types';

export type FieldInput = Schemas['FieldInput'];

/** The form keeps every kind's inputs, so that trying another kind or field type loses no text. */
type ConfigValues = Partial<
  Schemas['ScreenConfig'] &
    Schemas['SmsConfigInput'] &
    Schemas['LookupConfigInput'] &
    Schemas['FormConfigInput'] &
    Schemas['PageConfigInput'] &
    Schemas['LinkConfig']
>;

export type ServiceValues = Omit<Schemas['StaffService'], 'config'> & { config?: ConfigValues };

export const SCREEN_PARAMETERS: Partial<
  Record<Schemas['ScreenName'], 'category' | 'kind' | 'type'>
> = {
  articles: 'category',
  wanted_notices: 'kind',
  units: 'type',
};

export function hasFormatRules(type: Schemas['FieldType'] | undefined): boolean {
  return type === 'text' || type === 'multiline' || type === 'identifier' || type === 'number';
}

/** Returns `prefix_N` with N above every number that `usedNames` hold for `prefix`. */
export function generateName(prefix: string, usedNames: (string | null | undefined)[]): string {
  const numbers = usedNames.map(name => Number(name?.match(`^${prefix}_(\\d+)$`)?.[1] ?? 0));
  return `${prefix}_${Math.max(0, ...numbers) + 1}`;
}

function buildField({ options, min_length, max_length, pattern, ...field }: FieldInput) {
  return {
    ...field,
    ...(field.type === 'select' && { options }),
    ...(hasFormatRules(field.type) && { min_length, max_length, pattern }),
  };
}

const CONFIG_BUILDERS: Record<Schemas['ServiceKind'], (config: ConfigValues) => object> = {
  form: ({ fields = [], intro_text }) => ({ fields: fields.map(buildField), intro_text }),
  lookup: ({ fields = [], result_fields = [], not_found_text }) => ({
    fields: fields.map(field => buildField({ ...field, required: true, visible_when: undefined })),
    result_fields,
    not_found_text,
  }),
  sms: ({ keyword, short_number, param_hint, param_regex, note_text }) => ({
    keyword,
    short_number,
    param_hint,
    param_regex,
    note_text,
  }),
  page: ({ body_html }) => ({ body_html }),
  link: ({ url }) => ({ url }),
  screen: ({ screen, params }) => {
    const name = screen && SCREEN_PARAMETERS[screen];
    return { screen, params: name && { [name]: params?.[name] } };
  },
};

/** Keeps the properties of the chosen kind and field types; the server refuses any other. */
export function buildServiceInput(service: ServiceValues) {
  return { ...service, config: CONFIG_BUILDERS[service.kind](service.config ?? {}) };
}
