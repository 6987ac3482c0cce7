import { drawPerson, OFFICER } from '../people';
import { drawBackdrop, drawPlant, drawRoom, drawShield } from '../props';
import {
  AMBER,
  BLUE,
  drawCircle,
  drawRect,
  drawShadow,
  drawText,
  fillPath,
  GREEN,
  INK,
  mirrorShapes,
  NAVY,
  RED,
  repeatShape,
  strokePath,
  translateShapes,
  WHITE,
} from '../svg';
import { drawWaitingRoom } from '../waitingRoom';

function drawBloodDrop(x: number, y: number, scale: number): string {
  return translateShapes(x, y, scale, [
    fillPath('M0-130q100 116 100 170a100 100 0 0 1-200 0q0-54 100-170z', RED),
    strokePath('M-66 44h34l16-40 26 76 18-36h38', WHITE, 11),
  ]);
}

export const interiorScenes = {
  'counter-queue': [
    drawWaitingRoom(128),
    drawPerson(310, 610, 0.92, { shirt: GREEN, pose: 'extended' }),
    drawPerson(530, 635, 0.95, { shirt: RED, hasLongHair: true }),
    drawPerson(740, 620, 0.95, { shirt: AMBER, hair: '#a8afbb' }),
    drawPerson(930, 645, 0.95, { shirt: '#7c5cd6', hair: '#b4651f', hasLongHair: true }),
  ],

  'press-podium': [
    drawRect(0, 0, 1200, 675, NAVY),
    repeatShape(15, index => drawRect(index * 80, 0, 40, 560, '#193a7e')),
    fillPath('M520 0h160l210 560H310z', '#ffffff14'),
    drawShield(270, 230, 0.7, AMBER),
    drawShield(930, 230, 0.7, AMBER),
    drawRect(0, 560, 1200, 115, '#0e224d'),
    drawPerson(600, 630, 1.7, { ...OFFICER, shirt: '#5b8def', hasLongHair: true }),
    strokePath('M540 390l20-70M660 390l-20-70', INK, 6),
    drawRect(548, 292, 26, 40, RED, 12),
    drawRect(626, 292, 26, 40, AMBER, 12),
    fillPath('M490 400h220l-22 240H512z', '#e8eef7'),
    drawRect(466, 378, 268, 32, WHITE, 8),
    drawShield(600, 500, 0.45, BLUE),
    ...[110, 330, 870, 1090].map(
      x => drawCircle(x, 560, 46, '#081431') + drawRect(x - 88, 606, 176, 120, '#081431', 56),
    ),
  ],

  classroom: [
    drawRoom('#fff1d6', '#e2b988'),
    drawRect(440, 100, 520, 300, '#b57a3c', 12),
    drawRect(454, 114, 492, 272, '#256b57', 6),
    drawRect(620, 140, 84, 216, INK, 20),
    ...[RED, AMBER, '#4ade80'].map((color, index) => drawCircle(662, 182 + index * 66, 26, color)),
    strokePath('M770 300l66-120 66 120zM836 222v36M836 276v2', WHITE, 7),
    drawRect(60, 120, 160, 240, WHITE, 8),
    drawRect(72, 132, 136, 216, '#b8e0fb'),
    strokePath('M140 130v220M70 240h140', WHITE, 8),
    drawPlant(1090, 530, 1.2),
    drawPerson(360, 590, 1.45, { ...OFFICER, pose: 'extended' }),
    strokePath('M512 330l86-70', '#d9a066', 6),
    ...[RED, BLUE, AMBER].map(
      (shirt, index) =>
        drawPerson(580 + index * 170, 690, 0.85, {
          shirt,
          hasLongHair: index !== 1,
          pose: index === 1 ? 'raised' : 'lowered',
        }) +
        drawRect(505 + index * 170, 570, 150, 18, '#fffaf0', 6) +
        drawRect(515 + index * 170, 588, 130, 90, '#b57a3c'),
    ),
  ],

  'blood-donation': [
    drawBackdrop('#ffd6dc', '#ffe9e9'),
    drawShadow(600, 600, 280),
    strokePath('M430 470q0 120 130 100t170-60', RED, 10),
    drawRect(320, 140, 220, 320, WHITE, 44),
    fillPath('M336 250h188v150q0 44-44 44H380q-44 0-44-44z', RED),
    drawRect(372, 280, 116, 100, WHITE, 10),
    drawText(430, 350, 56, RED, '0+'),
    drawRect(402, 162, 56, 14, '#f3b9c1', 7),
    drawRect(414, 456, 32, 32, '#cbd5e1', 6),
    drawBloodDrop(750, 350, 1.45),
  ],

  'call-center': [
    drawRoom('#d9e3fb', '#b9c7e6'),
    drawRect(170, 80, 860, 300, NAVY, 16),
    strokePath(
      'M190 300l240-70 200 60 380-110M380 100l70 260M760 100l-40 260M190 160h820',
      '#2c4f9e',
      10,
    ),
    ...[
      { x: 290, y: 200 },
      { x: 860, y: 290 },
      { x: 450, y: 140 },
    ].map(({ x, y }) => drawCircle(x, y, 26, '#ffb80044') + drawCircle(x, y, 11, AMBER)),
    drawRect(820, 104, 184, 88, RED, 14),
    drawText(912, 172, 68, WHITE, '122'),
    drawRect(510, 300, 180, 240, INK, 44),
    drawPerson(600, 720, 1.8, {
      shirt: '#5b8def',
      hasLongHair: true,
      accessory:
        strokePath('M-30-264a30 34 0 0 1 60 0M-30-258q2 16 18 14', INK, 4) +
        mirrorShapes([drawRect(25, -274, 10, 22, INK, 5)]),
    }),
    drawRect(150, 510, 900, 26, WHITE, 8),
    drawRect(180, 536, 840, 139, '#8fa3cc'),
    translateShapes(600, 0, 1, [
      mirrorShapes([
        drawRect(130, 370, 200, 120, '#334155', 10),
        drawRect(218, 484, 24, 26, '#334155'),
      ]),
    ]),
  ],
};
