import type { FieldError } from '../utils/validation';
import { FIELD_TYPES, type Field } from './fieldTypes';
import type { ParsedAnswer } from './fieldTypes/fieldType';

/** Answers by field name. */
export type Answers = Record<string, string | boolean>;

type RawAnswers = Record<string, unknown>;

function getEmptyAnswer(field: Field): string | boolean {
  return FIELD_TYPES[field.type].control === 'switch' ? false : '';
}

/** Ignores the properties that every object inherits. */
function readAnswer(field: Field, answers: RawAnswers): unknown {
  return Object.hasOwn(answers, field.name) ? answers[field.name] : undefined;
}

export function parseAnswer(field: Field, answer: unknown): ParsedAnswer {
  const parsed = FIELD_TYPES[field.type].parseAnswer(answer ?? getEmptyAnswer(field), field);
  const isMissing = field.required && parsed.value === undefined && !parsed.error;
  return isMissing ? { error: { code: 'required' } } : parsed;
}

/** A conditional field is visible when its controlling field is visible and has the named value. */
export function getVisibleFields(fields: Field[], answers: RawAnswers): Field[] {
  const visibleFields: Field[] = [];
  for (const field of fields) {
    const condition = field.visible_when;
    const controller = visibleFields.find(({ name }) => name === condition?.field);
    const value = controller && parseAnswer(controller, readAnswer(controller, answers)).value;
    if (!condition || value === condition.equals) {
      visibleFields.push(field);
    }
  }
  return visibleFields;
}

/** Validates and normalizes the visible fields' answers. Hidden and unknown answers are dropped. */
export function parseAnswers(fields: Field[], answers: RawAnswers) {
  const normalized: Answers = {};
  const errors: Record<string, FieldError> = {};
  for (const field of getVisibleFields(fields, answers)) {
    const { value, error } = parseAnswer(field, readAnswer(field, answers));
    if (error) {
      errors[field.name] = error;
    } else if (value !== undefined) {
      normalized[field.name] = value;
    }
  }
  return { normalized, errors };
}
