import sharp from 'sharp';

export const NAVY = '#14306b';
export const BLUE = '#2563eb';
export const AMBER = '#ffb800';
export const RED = '#dc3545';
export const GREEN = '#2f8f6b';
export const INK = '#1b2538';
export const WHITE = '#ffffff';

export const SCENE_SIZE = { width: 1200, height: 675 };

export function renderJpeg(content: string, { width, height } = SCENE_SIZE): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="Liberation Sans, Arial, sans-serif" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
  return sharp(Buffer.from(svg))
    .jpeg({ quality: 84, mozjpeg: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function fillPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function strokePath(pathData: string, stroke: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

export function drawRing(
  x: number,
  y: number,
  radius: number,
  stroke: string,
  width: number,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

/** `x` is the horizontal center of `text` and `y` its baseline. */
export function drawText(x: number, y: number, size: number, fill: string, text: string): string {
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="bold" text-anchor="middle" fill="${fill}">${text}</text>`;
}

export function drawShadow(x: number, y: number, radius: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${6 + radius / 14}" fill="#0f172a" opacity=".16"/>`;
}

/** Fills the canvas with a vertical gradient. The gradient id is fixed, so an image can have only one. */
export function drawBackground(topColor: string, bottomColor: string): string {
  return `<linearGradient id="background" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset=".75" stop-color="${bottomColor}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>`;
}

export function translateShapes(x: number, y: number, scale: number, shapes: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

export function rotateShapes(degrees: number, shapes: string[]): string {
  return `<g transform="rotate(${degrees})">${shapes.join('')}</g>`;
}

/** Returns `shapes` together with their reflection across x = 0. */
export function mirrorShapes(shapes: string[]): string {
  return `${shapes.join('')}<g transform="scale(-1 1)">${shapes.join('')}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Deterministic value in [0, 1) for an integer `seed`, so that repeated renders are identical. */
export function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}
