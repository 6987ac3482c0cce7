import type { NextFunction, Request, RequestHandler, Response } from 'express';
import { sendError } from './errors';

const DEFAULT_RETRY_AFTER_S = 60;

export interface Fault {
  /** Matches each request whose path starts with this value, for example `/v1/checks`. */
  path: string;
  /** How many requests the fault affects; all of them when absent. */
  count?: number;
  /** Applied before `status`, `drop` or the normal reply. */
  delay_ms?: number;
  /** Replies with this status, and with `body` or else the status's usual error. */
  status?: number;
  /** A string is sent as HTML, any other value as JSON. The default `status` is 200. */
  body?: unknown;
  /** `Retry-After` of a 429 reply. */
  retry_after_s?: number;
  /** Closes the connection before or after the request is processed and stored. */
  drop?: 'before' | 'after';
}

/**
 * Closes the connection in the middle of a reply. HTTP clients silently resend a request whose
 * reused connection closes before the first byte, which would hide the fault from the app.
 */
function dropConnection(request: Request): void {
  request.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\n{');
}

function sendFaultReply(fault: Fault, response: Response): void {
  const status = fault.status ?? 200;
  if (status === 429) {
    response.set('Retry-After', String(fault.retry_after_s ?? DEFAULT_RETRY_AFTER_S));
  }
  if (fault.body === undefined) {
    sendError(response, status);
  } else {
    response.status(status).set('Cache-Control', 'no-store').send(fault.body);
  }
}

function applyFault(fault: Fault, request: Request, response: Response, next: NextFunction): void {
  if (fault.drop === 'before') {
    request.resume().once('end', () => dropConnection(request));
  } else if (fault.drop === 'after') {
    response.send = () => {
      dropConnection(request);
      return response;
    };
    next();
  } else if (fault.status !== undefined || fault.body !== undefined) {
    request.resume().once('end', () => sendFaultReply(fault, response));
  } else {
    next();
  }
}

export interface FaultInjector {
  /** The most recently added of the matching faults applies. */
  addFault: (fault: Fault) => void;
  clearFaults: () => void;
  middleware: RequestHandler;
}

export function createFaultInjector(): FaultInjector {
  let entries: { fault: Fault; remainingCount: number }[] = [];
  return {
    addFault(fault) {
      entries.push({ fault, remainingCount: fault.count ?? Infinity });
    },
    clearFaults() {
      entries = [];
    },
    middleware(request, response, next) {
      const entry = entries.findLast(
        ({ fault, remainingCount }) => remainingCount > 0 && request.path.startsWith(fault.path),
      );
      if (!entry) return next();
      entry.remainingCount -= 1;
      const { fault } = entry;
      const timer = setTimeout(() => applyFault(fault, request, response, next), fault.delay_ms);
      response.once('close', () => clearTimeout(timer));
    },
  };
}
