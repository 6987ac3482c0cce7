import Ajv from 'ajv';
import express, { Router } from 'express';
import type { Fault, FaultInjector } from './faults';

const ajv = new Ajv();
const validateFault = ajv.compile<Fault>({
  type: 'object',
  required: ['path'],
  additionalProperties: false,
  properties: {
    path: { type: 'string', pattern: '^/' },
    count: { type: 'integer', minimum: 1 },
    delay_ms: { type: 'integer', minimum: 0 },
    status: { type: 'integer', minimum: 200, maximum: 599 },
    body: {},
    retry_after_s: { type: 'integer', minimum: 0 },
    drop: { enum: ['before', 'after'] },
  },
});

export function createControlRoutes(faults: FaultInjector): Router {
  const router = Router();

  router.post('/faults', express.json({ type: () => true }), (request, response) => {
    const fault: unknown = request.body;
    if (!validateFault(fault)) {
      const message = ajv.errorsText(validateFault.errors, { dataVar: 'fault' });
      response.status(400).json({ code: 'invalid_fault', message });
      return;
    }
    faults.addFault(fault);
    response.sendStatus(204);
  });

  router.delete('/faults', (_request, response) => {
    faults.clearFaults();
    response.sendStatus(204);
  });

  return router;
}
