import type { ReportValues } from '../stores/reportRecord';
import { normalizeText } from '../utils/text';
import { validateLength, validatePhone, type FieldError } from '../utils/validation';
import { CONTACT_NAME_LIMITS } from './reportLimits';

export function validateSubkind(subkind: string): FieldError | undefined {
  return subkind === '' ? { code: 'choice_required' } : undefined;
}

/** Android's time picker has no maximum, so a later time of today can still be chosen. */
export function validateEventTime(eventAt: string): FieldError | undefined {
  return Date.parse(eventAt) > Date.now() ? { code: 'future_date' } : undefined;
}

export function validateContactName(name: string, values: ReportValues): FieldError | undefined {
  if (values.subkind === 'complaint' && normalizeText(name) === '') {
    return { code: 'name_required' };
  }
  return validateLength(name, CONTACT_NAME_LIMITS);
}

/** Also reports a complaint that has neither a phone number nor an email. */
export function validateContactPhone(phone: string, values: ReportValues): FieldError | undefined {
  if (values.subkind === 'complaint' && normalizeText(phone + values.contactEmail) === '') {
    return { code: 'contact_required' };
  }
  return validatePhone(phone);
}
