import { request as sendRequest } from 'node:http';
import { pipeline } from 'node:stream';
import express, { type RequestHandler } from 'express';
import { startHttpServer, type RunningServer } from './httpServer';

/** A failed upstream connection fails the browser's connection too, as it would on a phone. */
function createProxyHandler(apiUrl: string): RequestHandler {
  return (request, response) => {
    const { method, headers, originalUrl } = request;
    const upstream = sendRequest(apiUrl + originalUrl, { method, headers }, reply => {
      response.writeHead(reply.statusCode ?? 502, reply.headers).flushHeaders();
      pipeline(reply, response, () => undefined);
    });
    upstream.on('error', () => response.destroy());
    response.once('close', () => upstream.destroy());
    request.pipe(upstream);
  };
}

/** Serves the preview built in `buildDirectory`, with the API on the same origin. */
export function startPreviewServer(buildDirectory: string, apiUrl: string): Promise<RunningServer> {
  return startHttpServer(
    express().use('/v1', createProxyHandler(apiUrl)).use(express.static(buildDirectory)),
  );
}
