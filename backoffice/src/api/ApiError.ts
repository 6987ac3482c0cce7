import type { Schemas } from '../../../src/api/types';

/** A failed request. `message` is in the user's language. */
export class ApiError extends Error {
  readonly code: string;
  readonly lineErrors: NonNullable<Schemas['ImportError']['errors']>;
  /** react-admin shows `errors` in the form: each beside its input, and `root.<code>` for the whole. */
  readonly body: { errors: Record<string, string> };

  constructor({ code, message, fields, errors = [] }: Schemas['ImportError']) {
    super(message);
    this.code = code;
    this.lineErrors = errors;
    this.body = { errors: { ...fields, [`root.${code}`]: message } };
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
