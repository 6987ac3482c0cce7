import { normalizeIdentifier } from './identifiers';
import {
  validateIdentifier,
  validateLength,
  type FieldError,
  type LengthLimits,
} from './validation';

export const VIOLATION_NUMBER_LIMITS = { min: 6, max: 20 };
export const DOCUMENT_NUMBER_LIMITS = { min: 5, max: 15 };
const PLATE_LIMITS = { min: 2, max: 15 };

/** Normalizes `input` after it has passed one of this file's validators. */
export function toIdentifier(input: string): string {
  return normalizeIdentifier(input) ?? '';
}

function validateSizedIdentifier(input: string, limits: LengthLimits): FieldError | undefined {
  const hasWrongLength = validateLength(toIdentifier(input), limits) !== undefined;
  return (
    validateIdentifier(input) ??
    (hasWrongLength ? { code: 'identifier_length', limits } : undefined)
  );
}

function validateAsciiIdentifier(input: string, limits: LengthLimits): FieldError | undefined {
  const isAscii = /^[A-Z0-9]*$/.test(toIdentifier(input));
  return isAscii ? validateSizedIdentifier(input, limits) : { code: 'invalid_identifier' };
}

export function validateViolationNumber(input: string): FieldError | undefined {
  return validateAsciiIdentifier(input, VIOLATION_NUMBER_LIMITS);
}

export function validateDocumentNumber(input: string): FieldError | undefined {
  return validateAsciiIdentifier(input, DOCUMENT_NUMBER_LIMITS);
}

/** Plates have no mask and may hold letters such as Š, since foreign plates occur. */
export function validatePlate(input: string): FieldError | undefined {
  return validateSizedIdentifier(input, PLATE_LIMITS);
}

/** A citizen's personal number (ЈМБ) has 13 digits, and is often mistaken for the document's. */
export function resemblesPersonalNumber(input: string): boolean {
  return /^\d{13}$/.test(toIdentifier(input));
}
