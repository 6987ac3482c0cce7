import { SKIN } from '../people';
import { drawBackdrop, drawShield, drawTextLines } from '../props';
import {
  AMBER,
  BLUE,
  drawCircle,
  drawRect,
  drawRing,
  drawShadow,
  drawText,
  fillPath,
  GREEN,
  INK,
  NAVY,
  RED,
  repeatShape,
  rotateShapes,
  strokePath,
  translateShapes,
  WHITE,
} from '../svg';

function drawIdentityCard(x: number, y: number, degrees: number, color: string): string {
  return translateShapes(x, y, 1, [
    rotateShapes(degrees, [
      drawRect(-204, -120, 420, 264, '#0f172a1f', 22),
      drawRect(-210, -132, 420, 264, WHITE, 22),
      fillPath('M-210-76v-34q0-22 22-22h376q22 0 22 22v34z', color),
      drawRect(-182, -52, 124, 152, '#dbe7fb', 10),
      drawCircle(-120, 2, 30, SKIN),
      fillPath('M-151 0q-2-36 31-36t31 36q-10-18-31-20t-31 20z', '#46301f'),
      fillPath('M-170 100q0-60 50-60t50 60z', color),
      drawTextLines(-30, -42, 200, 4),
      drawRect(124, 58, 54, 42, AMBER, 8),
    ]),
  ]);
}

export const objectScenes = {
  passport: [
    drawBackdrop('#ffd970', '#ffe9a8'),
    translateShapes(770, 370, 1, [
      rotateShapes(14, [
        drawRect(-130, -200, 260, 420, WHITE, 18),
        drawRect(-130, -200, 260, 74, '#0e8fa8', 18),
        drawTextLines(-20, -90, 120, 4),
        repeatShape(11, index => drawRect(-30 + index * 13, 110, 4 + (index % 3) * 2, 70, INK)),
      ]),
    ]),
    translateShapes(540, 335, 1, [
      rotateShapes(-8, [
        drawRect(-158, -220, 340, 470, '#0f172a22', 22),
        drawRect(-170, -235, 340, 470, NAVY, 22),
        drawRect(-170, -235, 24, 470, '#0e224d', 10),
        drawText(8, -146, 44, AMBER, 'ПАСОШ'),
        drawRing(8, -10, 84, AMBER, 7),
        strokePath(
          'M-76-10H92M8-94v168M8-94q-84 84 0 168M8-94q84 84 0 168M-58-58H74M-58 38H74',
          AMBER,
          5,
        ),
        drawRect(-30, 140, 76, 46, AMBER, 6),
        drawRing(8, 163, 12, NAVY, 5),
        strokePath('M-30 163h24M22 163h24', NAVY, 5),
      ]),
    ]),
  ],

  'identity-cards': [
    drawBackdrop('#a8dfd5', '#d9f4ee'),
    drawIdentityCard(690, 250, 9, '#d9628a'),
    drawIdentityCard(520, 410, -7, BLUE),
    drawShield(830, 490, 0.72, GREEN),
  ],

  'cyber-fraud': [
    drawBackdrop('#4c2f9e', '#6d4bd1'),
    drawShadow(600, 580, 370),
    drawRect(330, 190, 540, 350, INK, 22),
    drawRect(350, 210, 500, 310, '#eef2ff', 8),
    fillPath('M270 540h660q-6 36-46 36H316q-40 0-46-36z', '#c3cfe0'),
    drawRect(470, 300, 260, 166, AMBER, 12),
    strokePath('M480 312l120 88 120-88', '#c98a00', 7),
    strokePath('M600 0v270q0 50-34 50t-32-42l16 14', '#475569', 9),
    drawCircle(730, 302, 38, RED),
    drawText(730, 321, 54, WHITE, '!'),
    drawShield(900, 440, 0.9, '#22b07d'),
    drawRect(190, 230, 200, 62, WHITE, 31),
    repeatShape(5, index => drawCircle(230 + index * 30, 261, 9, NAVY)),
  ],

  'tender-papers': [
    drawBackdrop('#b9d4fb', '#e0ecff'),
    translateShapes(470, 350, 1, [
      rotateShapes(-12, [
        drawRect(-160, -210, 320, 430, '#f4f7fc', 12),
        drawTextLines(-120, -160, 220, 12),
      ]),
    ]),
    translateShapes(640, 345, 1, [
      rotateShapes(4, [
        drawRect(-185, -240, 370, 490, '#b57a3c', 20),
        drawRect(-163, -212, 326, 440, WHITE, 6),
        drawRect(-66, -262, 132, 60, '#64748b', 14),
        repeatShape(
          3,
          index =>
            drawRect(-128, -160 + index * 88, 48, 48, '#dcf5e8', 10) +
            strokePath(`M-117 ${-136 + index * 88}l10 11 18-22`, GREEN, 7) +
            drawTextLines(-58, -156 + index * 88, 184, 2),
        ),
        strokePath('M-124 170q30-60 34-10t30-10t44 6', NAVY, 4),
        drawRing(84, 152, 46, BLUE, 5),
        drawRing(84, 152, 33, BLUE, 2),
      ]),
    ]),
    translateShapes(920, 370, 1, [
      rotateShapes(20, [
        drawRect(-14, -160, 28, 270, NAVY, 12),
        fillPath('M-14 104h28L0 154z', AMBER),
        drawRect(-14, -100, 28, 10, AMBER),
      ]),
    ]),
  ],

  calendar: [
    drawBackdrop('#ffcdb2', '#ffe8d9'),
    drawShadow(600, 585, 300),
    drawRect(340, 130, 480, 440, WHITE, 26),
    fillPath('M340 236v-80q0-26 26-26h428q26 0 26 26v80z', RED),
    drawRect(440, 98, 22, 76, INK, 11),
    drawRect(698, 98, 22, 76, INK, 11),
    repeatShape(20, index =>
      drawRect(
        378 + (index % 5) * 84,
        266 + Math.floor(index / 5) * 72,
        66,
        54,
        index === 7 ? AMBER : '#e5ebf5',
        10,
      ),
    ),
    drawCircle(830, 470, 120, NAVY),
    drawCircle(830, 470, 102, WHITE),
    repeatShape(12, index =>
      translateShapes(830, 470, 1, [
        rotateShapes(index * 30, [strokePath('M0 82v8', '#94a3b8', 5)]),
      ]),
    ),
    strokePath('M830 406v64l44 28', NAVY, 11),
  ],

  'phone-service': [
    drawBackdrop('#a5e5bf', '#dcf7e6'),
    drawShadow(600, 620, 170),
    drawRect(465, 66, 270, 548, INK, 42),
    drawRect(478, 79, 244, 522, '#f8fafc', 32),
    drawRect(562, 92, 76, 18, INK, 9),
    drawShield(600, 200, 0.5, BLUE),
    drawRect(640, 290, 260, 84, BLUE, 26),
    drawText(770, 345, 36, WHITE, 'STATUS'),
    drawRect(300, 404, 330, 116, '#0f172a14', 26),
    drawRect(296, 396, 330, 116, WHITE, 26),
    drawCircle(354, 454, 30, GREEN),
    strokePath('M340 455l10 10 18-20', WHITE, 7),
    drawTextLines(402, 432, 190, 2),
    drawRect(502, 546, 196, 32, '#e5ebf5', 16),
  ],
};
