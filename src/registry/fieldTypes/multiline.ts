import { applyConstraints, createTextParser, type FieldType } from './fieldType';

const DEFAULT_MAX_LENGTH = 4000;

export const multilineType: FieldType = {
  control: 'multiline',
  parseAnswer: createTextParser((text, field) => applyConstraints(text, field, DEFAULT_MAX_LENGTH)),
};
