import { createTextParser, type FieldType } from './fieldType';

export const selectType: FieldType = {
  control: 'select',
  parseAnswer: createTextParser((value, field) =>
    field.options?.some(option => option.value === value)
      ? { value }
      : { error: { code: 'invalid_option' } },
  ),
};
