import {
  AMBER,
  BLUE,
  drawCircle,
  drawRect,
  drawShadow,
  drawText,
  fillPath,
  INK,
  mirrorShapes,
  RED,
  strokePath,
  translateShapes,
  WHITE,
} from './svg';

/** Rear view, 440 units wide at scale 1. (`x`, `y`) is on the road between the wheels. */
export function drawCarRear(
  x: number,
  y: number,
  scale: number,
  color: string,
  plate = '',
): string {
  return translateShapes(x, y, scale, [
    drawShadow(0, 0, 260),
    mirrorShapes([
      drawRect(138, -70, 66, 72, '#111827', 14),
      drawRect(188, -236, 50, 28, color, 12),
      drawRect(172, -222, 30, 12, color),
    ]),
    fillPath(
      'M-216-60v-100q0-34 30-52l38-92q8-18 32-20q116-8 232 0q24 2 32 20l38 92q30 18 30 52v100q0 18-20 18h-392q-20 0-20-18z',
      color,
    ),
    fillPath('M-156-216l28-74q3-9 16-10q112-6 224 0q13 1 16 10l28 74z', '#1f2c44'),
    fillPath('M-40-303h56l-56 87h-56z', '#ffffff14'),
    drawRect(-34, -316, 68, 7, RED, 3),
    strokePath('M-178-200h356M-210-96h420', '#0f172a26', 3),
    drawRect(-200, -72, 400, 32, '#2a364d', 12),
    mirrorShapes([
      fillPath('M112-180h80q18 6 18 38h-84q-14-6-14-38z', '#e5303f'),
      drawRect(150, -160, 50, 9, '#ffb3a7', 4),
      drawRect(146, -62, 38, 8, '#e5303f', 4),
    ]),
    drawRect(-94, -150, 188, 46, INK, 7),
    drawRect(-91, -147, 182, 40, WHITE, 5),
    drawRect(-91, -147, 17, 40, BLUE, 4),
    drawText(8, -116, 29, INK, plate),
  ]);
}

/** Side view, 560 units long at scale 1. (`x`, `y`) is on the road between the axles. */
export function drawCarSide(
  x: number,
  y: number,
  scale: number,
  color: string,
  livery = '',
): string {
  return translateShapes(x, y, scale, [
    drawShadow(0, 0, 290),
    fillPath(
      'M-276-44v-66q0-22 30-28l44-6 56-58q10-10 30-10H44q20 0 34 12l66 58 100 16q36 8 36 42v40z',
      color,
    ),
    fillPath('M-166-144l40-46q4-4 14-4h66v50zM-32-194h72q12 0 22 8l48 42H-32z', '#294168'),
    livery,
    drawRect(-280, -58, 564, 20, '#2a364d', 9),
    drawRect(246, -116, 30, 16, '#ffe9a3', 7),
    drawRect(-278, -124, 20, 22, RED, 5),
    strokePath('M-22-128h24M-148-128h24', '#64748b', 5),
    mirrorShapes([
      drawCircle(168, -46, 54, '#2a364d'),
      drawCircle(168, -46, 46, '#111827'),
      drawCircle(168, -46, 26, '#cbd5e1'),
      drawCircle(168, -46, 9, '#64748b'),
    ]),
  ]);
}

export function drawPatrolCar(x: number, y: number, scale: number): string {
  const livery = [
    drawRect(-256, -116, 496, 38, BLUE),
    drawRect(-256, -78, 496, 7, AMBER),
    drawText(0, -87, 28, WHITE, 'ПОЛИЦИЈА'),
    drawRect(-76, -230, 42, 18, '#3b9bff', 6),
    drawRect(-34, -230, 42, 18, RED, 6),
  ];
  return drawCarSide(x, y, scale, '#f8fafc', livery.join(''));
}
