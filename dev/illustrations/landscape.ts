import {
  computeNoise,
  drawCircle,
  drawRect,
  drawShadow,
  fillPath,
  GREEN,
  mirrorShapes,
  NAVY,
  repeatShape,
  strokePath,
  translateShapes,
  WHITE,
} from './svg';

export function drawCloud(x: number, y: number, scale: number): string {
  return translateShapes(x, y, scale, [
    fillPath(
      'M-90 0a26 26 0 0 1 10-50a48 48 0 0 1 90-14a34 34 0 0 1 54 18a23 23 0 0 1 8 46z',
      '#ffffffd9',
    ),
  ]);
}

export function drawSun(x: number, y: number): string {
  return drawCircle(x, y, 84, '#fff3c466') + drawCircle(x, y, 56, '#ffe9a3');
}

export function drawTree(x: number, y: number, scale: number, color = GREEN): string {
  return translateShapes(x, y, scale, [
    drawShadow(0, 0, 50),
    drawCircle(-36, -118, 46, color),
    drawCircle(38, -122, 48, color),
    drawCircle(0, -166, 56, color),
    drawCircle(0, -112, 42, color),
    drawCircle(-14, -180, 28, '#ffffff1f'),
    strokePath('M0-4v-116M0-70l-26-30M0-86l24-28', '#6b4a35', 10),
  ]);
}

export function drawPine(x: number, y: number, scale: number, color = '#23695a'): string {
  return translateShapes(x, y, scale, [
    drawRect(-8, -30, 16, 30, '#5b4030'),
    mirrorShapes([fillPath('M-1-230h1l44 80h-20l42 64h-24l42 62H-1z', color)]),
    fillPath('M0-230l44 80h-20l42 64h-24l42 62H0z', '#00000022'),
  ]);
}

/** `y` is the base of the range. */
export function drawMountains(y: number, color = '#8fb0d1'): string {
  return translateShapes(0, y, 1, [
    fillPath('M0 60V-90l190-140 170 130 130-70 130 60 250-150 200 160 130-70V60z', color),
    fillPath('M190-230l170 130 96 160H240zM870-260l200 160 64 160H808z', '#14306b18'),
    fillPath(
      'M190-230l66 50-42-6-20 22-26-22-44 5zM870-260l72 58-46-10-28 28-22-26-62 2z',
      '#f8fbff',
    ),
  ]);
}

export function drawHills(y: number, backColor = '#8cc79b', frontColor = '#6bb384'): string {
  return translateShapes(0, y, 1, [
    fillPath('M0-30q220-90 520 0t680-40v600H0z', backColor),
    fillPath('M0 40q320-70 640-14t560-16v600H0z', frontColor),
  ]);
}

export function drawSkyline(y: number, wallColor = '#a9c2e2', windowColor = '#d5e5f8'): string {
  return repeatShape(10, buildingIndex => {
    const height = 150 + Math.floor(computeNoise(buildingIndex) * 5) * 36;
    const windows = repeatShape(9, index =>
      drawRect(
        18 + (index % 3) * 30,
        24 + Math.floor(index / 3) * 40,
        16,
        22,
        computeNoise(buildingIndex * 9 + index) > 0.3 ? windowColor : wallColor,
        2,
      ),
    );
    return translateShapes(buildingIndex * 122 - 6, y - height, 1, [
      drawRect(0, 0, 114, height, wallColor),
      windows,
    ]);
  });
}

export function drawHouse(x: number, y: number, scale: number, color = '#fff4e0'): string {
  return translateShapes(x, y, scale, [
    drawRect(-110, -150, 220, 150, color),
    drawRect(48, -240, 26, 70, '#9c4a35'),
    fillPath('M-134-146L0-250l134 104z', '#cf6246'),
    drawRect(-110, -146, 220, 12, '#00000018'),
    drawRect(-22, -92, 44, 92, NAVY, 4),
    mirrorShapes([
      drawRect(44, -108, 46, 50, '#7fb2ee', 4),
      strokePath('M67-108v50M44-83h46', WHITE, 4),
    ]),
  ]);
}

export function drawStreet(y: number): string {
  return (
    drawRect(0, y, 1200, 34, '#d5dde9') +
    drawRect(0, y + 34, 1200, 400, '#4a5872') +
    repeatShape(7, index => drawRect(index * 190 - 10, 636, 110, 9, '#e8eef7', 4))
  );
}

export function drawParticles(count: number, maxY: number, maxRadius: number): string {
  return repeatShape(count, index =>
    drawCircle(
      computeNoise(index) * 1200,
      computeNoise(index + 300) * maxY,
      maxRadius * (0.4 + 0.6 * computeNoise(index + 600)),
      '#ffffffcc',
    ),
  );
}
