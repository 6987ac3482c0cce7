import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import { startHttpServer, type RunningServer } from '../stack/httpServer';
import { createCheckRoutes } from './checkRoutes';
import { createContentRoutes } from './contentRoutes';
import { createControlRoutes } from './controlRoutes';
import { sendError } from './errors';
import { createFaultInjector, type FaultInjector } from './faults';
import { createReportRoutes, type StoredReport } from './reportRoutes';

export interface StubServer extends RunningServer, Omit<FaultInjector, 'middleware'> {
  /** The reports received so far, oldest first. */
  listReports: () => StoredReport[];
}

const setCacheControl: RequestHandler = (request, response, next) => {
  const isPublicRead = request.method === 'GET' && !request.get('Authorization');
  response.set('Cache-Control', isPublicRead ? 'no-cache' : 'no-store');
  next();
};

/** The handlers read only fixtures, so an exception means that the request was malformed. */
const handleError: ErrorRequestHandler = (error, _request, response, next) =>
  response.headersSent ? next(error) : sendError(response, 400);

/**
 * Serves the citizen API from the fixtures and keeps reports in memory. It does not validate
 * values or count requests: add a fault to see a refusal.
 */
export async function startStubServer(cameraUrl: string, port?: number): Promise<StubServer> {
  const faults = createFaultInjector();
  const reports = new Map<string, StoredReport>();
  const app = express()
    .use('/stub', createControlRoutes(faults))
    .use(faults.middleware, setCacheControl)
    .get(['/healthz', '/readyz'], (_request, response) => response.json({ status: 'ok' }))
    .use('/v1', createContentRoutes(cameraUrl), createCheckRoutes(), createReportRoutes(reports))
    .use((_request, response) => sendError(response, 404))
    .use(handleError);

  return {
    ...(await startHttpServer(app, port)),
    addFault: faults.addFault,
    clearFaults: faults.clearFaults,
    listReports: () => [...reports.values()],
  };
}
