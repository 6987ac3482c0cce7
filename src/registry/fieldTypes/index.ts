import type { Schemas } from '../../api/types';
import { dateType } from './date';
import { emailType } from './email';
import type { FieldType } from './fieldType';
import { identifierType } from './identifier';
import { multilineType } from './multiline';
import { numberType } from './number';
import { phoneType } from './phone';
import { selectType } from './select';
import { switchType } from './switch';
import { textType } from './text';

export type { Field } from './fieldType';

/** Keyed by the contract's `FieldType`, so a type added there does not compile without an entry. */
export const FIELD_TYPES: Record<Schemas['FieldType'], FieldType> = {
  text: textType,
  multiline: multilineType,
  identifier: identifierType,
  number: numberType,
  date: dateType,
  select: selectType,
  switch: switchType,
  phone: phoneType,
  email: emailType,
};
