import { applyConstraints, createTextParser, type FieldType } from './fieldType';

export const textType: FieldType = {
  control: 'text',
  parseAnswer: createTextParser(applyConstraints),
};
