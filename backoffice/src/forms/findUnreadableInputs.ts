import { set } from 'react-hook-form';
import { t } from '../i18n';

/**
 * Returns a form error for each date or number input whose text the browser cannot parse, such as
 * a date without its time. The browser reports that value as empty, so the server would accept it
 * as absent. Every other rule is the server's.
 */
export function findUnreadableInputs() {
  const errors = {};
  for (const input of document.querySelectorAll<HTMLInputElement>('main input')) {
    if (input.validity.badInput) {
      set(errors, input.name, t(input.type === 'number' ? 'field.bad_number' : 'field.bad_date'));
    }
  }
  return errors;
}
