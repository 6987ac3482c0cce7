import type { fieldErrors } from '../i18n/strings/fieldErrors';
import { normalizeIdentifier } from './identifiers';
import { countCharacters, normalizeText } from './text';

export interface FieldError {
  code: keyof typeof fieldErrors;
  /** Values that the message interpolates. */
  limits?: Partial<LengthLimits>;
}

export interface LengthLimits {
  min: number;
  max: number;
}

const PHONE_DIGIT_LIMITS = { min: 6, max: 17 };
const MAX_PHONE_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@<>(),;:"]+@[^\s@<>(),;:".]+(\.[^\s@<>(),;:".]+)+$/;

export function validateLength(text: string, limits: LengthLimits): FieldError | undefined {
  const length = countCharacters(text);
  if (length < limits.min) {
    return { code: 'too_short', limits };
  }
  return length > limits.max ? { code: 'too_long', limits } : undefined;
}

/** Accepts an empty value; the caller decides whether the field is required. */
export function validateIdentifier(input: string): FieldError | undefined {
  const identifier = normalizeIdentifier(input);
  if (identifier === null) {
    return { code: 'latin_required' };
  }
  return /^[\p{Script=Latin}0-9]*$/u.test(identifier) ? undefined : { code: 'invalid_identifier' };
}

/** Accepts an empty value, and any national or international way of writing a number. */
export function validatePhone(input: string): FieldError | undefined {
  const phone = normalizeText(input);
  const digitCount = phone.replace(/\D/g, '').length;
  const isValid =
    /^\+?[\d /.()-]+$/.test(phone) &&
    phone.length <= MAX_PHONE_LENGTH &&
    digitCount >= PHONE_DIGIT_LIMITS.min &&
    digitCount <= PHONE_DIGIT_LIMITS.max;
  return phone === '' || isValid ? undefined : { code: 'invalid_phone' };
}

/** Accepts an empty value. */
export function validateEmail(input: string): FieldError | undefined {
  const email = normalizeText(input);
  const isValid = countCharacters(email) <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return email === '' || isValid ? undefined : { code: 'invalid_email' };
}
