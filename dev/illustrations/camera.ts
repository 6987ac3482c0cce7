import { drawPerson } from './people';
import { AMBER, computeNoise, GREEN, RED, renderJpeg, repeatShape } from './svg';
import { drawWaitingRoom } from './waitingRoom';

import { drawDataStrip } from './overlay';

const TICKET_INTERVAL_MS = 15_000;
const CROSSING_DURATION_MS = 40_000;
const SHIRT_COLORS = [RED, GREEN, AMBER, '#7c5cd6', '#0e8fa8', '#e07a3f'];
const HAIR_COLORS = ['#46301f', '#1f2937', '#b4651f', '#a8afbb'];

const timestampFormat = new Intl.DateTimeFormat('sr-Latn-BA', {
  timeZone: 'Europe/Sarajevo',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
});

function drawVisitor(x: number, y: number, scale: number, seed: number): string {
  return drawPerson(x, y, scale, {
    shirt: SHIRT_COLORS[seed % SHIRT_COLORS.length],
    hair: HAIR_COLORS[seed % HAIR_COLORS.length],
    hasLongHair: computeNoise(seed) > 0.5,
  });
}

/** A JPEG of the document office's waiting room. The same `now` always gives the same frame. */
export function renderCameraFrame(now: Date): Promise<Buffer> {
  const ticketIndex = Math.floor(now.getTime() / TICKET_INTERVAL_MS);
  const queueLength = 3 + Math.floor(computeNoise(ticketIndex) * 4);
  const crossingCount = now.getTime() / CROSSING_DURATION_MS;
  return renderJpeg(
    [
      drawWaitingRoom((ticketIndex % 300) + 1),
      repeatShape(queueLength, index =>
        drawVisitor(
          270 + index * 130,
          565 + (index % 2) * 34,
          0.72 + (index % 2) * 0.05,
          ticketIndex + index,
        ),
      ),
      drawVisitor(60 + (crossingCount % 1) * 1080, 660, 0.86, Math.floor(crossingCount)),
      drawDataStrip(`CAM-01 ${timestampFormat.format(now)}`),
    ].join(''),
  );
}
