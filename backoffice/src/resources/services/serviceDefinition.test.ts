import {
  buildServiceInput,
  generateName,
  type FieldInput,
  type ServiceValues,
} from './serviceDefinition';

const field: FieldInput = { name: 'number', type: 'text', label: { sr: 'Број' } };

function buildConfig(kind: ServiceValues['kind'], config: ServiceValues['config']) {
  return buildServiceInput({
    id: 'a',
    revision: 1,
    updated_at: '',
    group_id: 'b',
    title: { sr: 'В' },
    kind,
    config,
  }).config;
}

describe('buildServiceInput', () => {
  it('drops the inputs of other kinds', () => {
    const url = 'https://roads.example';
    expect(buildConfig('link', { url, keyword: 'STATUS', fields: [field] })).toEqual({ url });
  });

  it('drops the rules and options that the field type lacks', () => {
    const dateField = { ...field, type: 'date' as const };
    expect(buildConfig('form', { fields: [{ ...dateField, pattern: 'a', options: [] }] })).toEqual({
      fields: [dateField],
    });
  });

  it('makes a lookup field required and unconditional', () => {
    const fields = [{ ...field, visible_when: { field: 'other', equals: true } }];
    expect(buildConfig('lookup', { fields })).toEqual({
      fields: [{ ...field, required: true }],
      result_fields: [],
    });
  });

  it('keeps only the parameter of the chosen screen', () => {
    expect(
      buildConfig('screen', { screen: 'units', params: { category: 'news', type: 'station' } }),
    ).toEqual({ screen: 'units', params: { type: 'station' } });
  });
});

describe('generateName', () => {
  it('starts at 1', () => {
    expect(generateName('field', ['plate', undefined])).toBe('field_1');
  });

  it('continues after the highest number', () => {
    expect(generateName('field', ['field_10', 'field_2'])).toBe('field_11');
  });
});
