import { validateEmail } from '../../utils/validation';
import { createTextParser, type FieldType } from './fieldType';

export const emailType: FieldType = {
  control: 'email',
  parseAnswer: createTextParser(value => {
    const error = validateEmail(value);
    return error ? { error } : { value };
  }),
};
