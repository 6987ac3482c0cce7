import type { Response } from 'express';
import type { LocalizedText, Schemas } from '../../src/api/types';
import { sendLocalized } from './localization';

interface ErrorBody {
  code: string;
  message: LocalizedText;
}

const INTERNAL_ERROR: ErrorBody = {
  code: 'internal_error',
  message: { sr: 'Дошло је до грешке на серверу.', en: 'The server ran into an error.' },
};

const ERRORS_BY_STATUS: Record<number, ErrorBody> = {
  400: {
    code: 'malformed_request',
    message: { sr: 'Захтјев није исправан.', en: 'The request is malformed.' },
  },
  404: { code: 'not_found', message: { sr: 'Није пронађено.', en: 'Not found.' } },
  409: {
    code: 'report_conflict',
    message: {
      sr: 'Ова пријава је већ примљена с другачијим садржајем.',
      en: 'This report was already received with different content.',
    },
  },
  422: {
    code: 'validation_failed',
    message: { sr: 'Провјерите унесене податке.', en: 'Check the details you entered.' },
  },
  429: {
    code: 'rate_limited',
    message: { sr: 'Превише захтјева, покушајте касније.', en: 'Too many requests, try later.' },
  },
};

export function sendError(response: Response, status: number): void {
  response.status(status).set('Cache-Control', 'no-store');
  sendLocalized<Schemas['Error']>(response, ERRORS_BY_STATUS[status] ?? INTERNAL_ERROR);
}
