import { normalizeIdentifier } from '../utils/identifiers';
import { normalizeText } from '../utils/text';
import type { FieldError } from '../utils/validation';
import type { KindConfig } from './kinds';
import { matchesPattern } from './pattern';

type SmsConfig = KindConfig<'sms'>;

/** The length of one SMS. It also bounds the text that `param_regex` runs on. */
const MAX_PARAMETER_LENGTH = 160;

/**
 * Returns the parameter as typed when it matches `param_regex`. Otherwise its normalized form is
 * tried, so that spaces, dashes, lower case or a Cyrillic keyboard do not refuse a valid number.
 */
function findMatchingParameter(input: string, config: SmsConfig): string | undefined {
  const text = normalizeText(input);
  return [text, normalizeIdentifier(text) ?? ''].find(
    candidate =>
      candidate !== '' &&
      candidate.length <= MAX_PARAMETER_LENGTH &&
      matchesPattern(candidate, config.param_regex),
  );
}

export function validateSmsParameter(input: string, config: SmsConfig): FieldError | undefined {
  if (findMatchingParameter(input, config)) {
    return undefined;
  }
  if (normalizeText(input) === '') {
    return { code: 'required' };
  }
  return { code: normalizeIdentifier(input) === null ? 'latin_required' : 'invalid_format' };
}

/** A parameter that is not yet valid is included as typed, for the preview. */
export function buildSmsMessage(input: string, config: SmsConfig): string {
  const parameter = findMatchingParameter(input, config) ?? normalizeText(input);
  return config.param_hint && parameter ? `${config.keyword} ${parameter}` : config.keyword;
}
