import { normalizeIdentifier } from '../../utils/identifiers';
import { validateIdentifier } from '../../utils/validation';
import { applyConstraints, createTextParser, type FieldType } from './fieldType';

const DEFAULT_MAX_LENGTH = 64;

export const identifierType: FieldType = {
  control: 'identifier',
  parseAnswer: createTextParser((text, field) => {
    const error = validateIdentifier(text);
    if (error) {
      return { error };
    }
    const identifier = normalizeIdentifier(text);
    return identifier ? applyConstraints(identifier, field, DEFAULT_MAX_LENGTH) : {};
  }),
};
