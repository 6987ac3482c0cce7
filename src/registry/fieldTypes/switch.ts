import type { FieldType } from './fieldType';

export const switchType: FieldType = {
  control: 'switch',
  parseAnswer: (answer, field) => {
    if (typeof answer !== 'boolean') {
      return { error: { code: 'invalid_type' } };
    }
    return field.required && !answer ? { error: { code: 'required' } } : { value: answer };
  },
};
