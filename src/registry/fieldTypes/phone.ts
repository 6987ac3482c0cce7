import { validatePhone } from '../../utils/validation';
import { createTextParser, type FieldType } from './fieldType';

export const phoneType: FieldType = {
  control: 'phone',
  parseAnswer: createTextParser(value => {
    const error = validatePhone(value);
    return error ? { error } : { value };
  }),
};
