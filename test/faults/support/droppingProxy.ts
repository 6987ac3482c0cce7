import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { startHttpServer } from '../../../dev/stack/httpServer';
import { waitForResponse } from './requests';

export const DROP_POINTS = [
  'before_request',
  'during_request',
  'before_response',
  'during_response',
] as const;

type DropPoint = (typeof DROP_POINTS)[number];

const SCHEDULE_LENGTH = 10_000;

/** One request in three is dropped. */
const dropPointArbitrary = fc.oneof(
  { arbitrary: fc.constant(null), weight: 2 },
  { arbitrary: fc.constantFrom(...DROP_POINTS), weight: 1 },
);

function writeHalf(stream: NodeJS.WritableStream, body: Buffer): Promise<unknown> {
  return new Promise(resolve => stream.write(body.subarray(0, body.length >> 1), resolve));
}

/** Forwards to `serverUrl`, and drops connections on a schedule that depends only on `seed`. */
export async function startDroppingProxy(serverUrl: string, seed: number) {
  const schedule = fc.sample(dropPointArbitrary, {
    seed,
    numRuns: SCHEDULE_LENGTH,
    unbiased: true,
  });
  const usedDropPoints = new Set<DropPoint>();

  /** Returns the point at which it stopped, or null after a complete exchange. */
  async function forwardRequest(request: IncomingMessage, response: ServerResponse) {
    const dropPoint = schedule.shift() ?? null;
    if (dropPoint === 'before_request') return dropPoint;

    const requestBody = await buffer(request);
    const { method, headers, url = '' } = request;
    const upstream = sendRequest(serverUrl + url, { method, headers });
    upstream.on('error', () => response.destroy());
    if (dropPoint === 'during_request') {
      await writeHalf(upstream, requestBody);
      upstream.destroy();
      return dropPoint;
    }

    const reply = await waitForResponse(upstream.end(requestBody));
    const replyBody = await buffer(reply);
    if (dropPoint === 'before_response') return dropPoint;

    response.writeHead(reply.statusCode ?? 502, reply.headers);
    if (dropPoint === 'during_response') await writeHalf(response, replyBody);
    else response.end(replyBody);
    return dropPoint;
  }

  const server = await startHttpServer((request, response) => {
    forwardRequest(request, response).then(
      dropPoint => {
        if (!dropPoint) return;
        usedDropPoints.add(dropPoint);
        response.destroy();
      },
      () => response.destroy(),
    );
  });
  return { ...server, usedDropPoints };
}
