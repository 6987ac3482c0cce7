import {
  drawBackground,
  drawCircle,
  drawRect,
  drawShadow,
  drawText,
  fillPath,
  INK,
  mirrorShapes,
  RED,
  repeatShape,
  strokePath,
  translateShapes,
  WHITE,
} from './svg';

export function drawPlant(x: number, y: number, scale: number): string {
  return translateShapes(x, y, scale, [
    drawShadow(0, 0, 44),
    mirrorShapes([fillPath('M0-60q6-80 68-96q0 70-68 96', '#3fa57c')]),
    fillPath('M0-60q-42-80 0-146q42 66 0 146', '#23795a'),
    fillPath('M-36-68h72L26 0h-52z', '#e08a5b'),
    drawRect(-40, -74, 80, 14, '#c9713f', 4),
  ]);
}

export function drawCone(x: number, y: number, scale: number): string {
  return translateShapes(x, y, scale, [
    fillPath('M-8-110H8L38-8h-76z', '#f97316'),
    fillPath('M-18-76h36l8 26h-52z', WHITE),
    drawRect(-50, -12, 100, 12, '#c2530f', 4),
  ]);
}

export function drawSpeedSign(x: number, y: number, scale: number, speedLimit: number): string {
  return translateShapes(x, y, scale, [
    drawRect(-6, -250, 12, 250, '#7c8aa3'),
    drawCircle(0, -280, 64, RED),
    drawCircle(0, -280, 49, WHITE),
    drawText(0, -261, 54, INK, String(speedLimit)),
  ]);
}

/** Centered on (`x`, `y`), 200 units wide at scale 1. */
export function drawShield(x: number, y: number, scale: number, color: string): string {
  return translateShapes(x, y, scale, [
    fillPath('M0-120q46 32 100 34v80Q100 84 0 126Q-100 84-100-6v-80q54-2 100-34z', color),
    fillPath('M0-120q46 32 100 34v80Q100 84 0 126z', '#00000018'),
    strokePath('M-42 2l30 30 56-62', WHITE, 20),
  ]);
}

/** A background for a close-up of objects: a gradient with concentric discs. */
export function drawBackdrop(topColor: string, bottomColor: string): string {
  return (
    drawBackground(topColor, bottomColor) +
    drawCircle(600, 338, 430, '#ffffff26') +
    drawCircle(600, 338, 310, '#ffffff38') +
    repeatShape(
      20,
      index =>
        drawCircle(70 + (index % 4) * 30, 70 + Math.floor(index / 4) * 30, 4, '#ffffffaa') +
        drawCircle(1040 + (index % 4) * 30, 480 + Math.floor(index / 4) * 30, 4, '#ffffffaa'),
    )
  );
}

export function drawTextLines(x: number, y: number, width: number, lineCount: number): string {
  return repeatShape(lineCount, index =>
    drawRect(x, y + index * 28, width * (1 - (index % 3) * 0.18), 11, '#c3cfe0', 5),
  );
}

export function drawRoom(wallColor: string, floorColor: string): string {
  return (
    drawRect(0, 0, 1200, 675, wallColor) +
    drawRect(0, 500, 1200, 175, floorColor) +
    drawRect(0, 488, 1200, 14, '#ffffffaa')
  );
}
