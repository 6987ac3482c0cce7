import type { Schemas } from '../../api/types';
import { validateLength, type FieldError } from '../../utils/validation';
import { normalizeText } from '../../utils/text';
import { matchesPattern } from '../pattern';

export type Field = Schemas['Field'];

/** Neither `value` nor `error` means that the field was left empty. */
export interface ParsedAnswer {
  value?: string | boolean;
  error?: FieldError;
}

export interface FieldType {
  /** The component that edits the answer: a picker, a switch, or a text input of that type. */
  control:
    | 'date'
    | 'select'
    | 'switch'
    | 'text'
    | 'multiline'
    | 'identifier'
    | 'number'
    | 'phone'
    | 'email';
  /** Validates and normalizes an answer that is present, as the server does. */
  parseAnswer: (answer: unknown, field: Field) => ParsedAnswer;
}

/** Builds a `parseAnswer` for string answers. `parseText` gets trimmed NFC text, never empty. */
export function createTextParser(
  parseText: (text: string, field: Field) => ParsedAnswer,
): FieldType['parseAnswer'] {
  return (answer, field) => {
    if (typeof answer !== 'string') {
      return { error: { code: 'invalid_type' } };
    }
    const text = normalizeText(answer);
    return text === '' ? {} : parseText(text, field);
  };
}

const DEFAULT_MAX_LENGTH = 200;

/** Applies the field's `min_length`, `max_length` and `pattern` to a normalized `value`. */
export function applyConstraints(
  value: string,
  field: Field,
  defaultMaxLength = DEFAULT_MAX_LENGTH,
): ParsedAnswer {
  const limits = { min: field.min_length ?? 0, max: field.max_length || defaultMaxLength };
  const error = validateLength(value, limits);
  if (error) {
    return { error };
  }
  return matchesPattern(value, field.pattern) ? { value } : { error: { code: 'invalid_format' } };
}
