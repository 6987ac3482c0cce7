import { drawRect, WHITE } from './svg';

/** The data strip that a camera prints along the top edge of a scene-sized frame. */
export function drawDataStrip(text: string): string {
  return `${drawRect(0, 0, 1200, 64, '#0f172acc')}<text x="40" y="43" font-size="30" font-family="DejaVu Sans Mono, Menlo, monospace" fill="${WHITE}">${text}</text>`;
}
