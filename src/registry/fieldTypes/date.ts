import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { createTextParser, type FieldType } from './fieldType';

export const dateType: FieldType = {
  control: 'date',
  parseAnswer: createTextParser(value =>
    /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value))
      ? { value }
      : { error: { code: 'invalid_date' } },
  ),
};
