import {
  drawCloud,
  drawHills,
  drawMountains,
  drawParticles,
  drawPine,
  drawSkyline,
  drawStreet,
  drawSun,
  drawTree,
} from '../landscape';
import { drawPerson, TRAFFIC_OFFICER } from '../people';
import { drawCone, drawSpeedSign } from '../props';
import {
  AMBER,
  BLUE,
  drawBackground,
  drawCircle,
  drawRect,
  drawRing,
  drawShadow,
  drawText,
  fillPath,
  GREEN,
  INK,
  mirrorShapes,
  NAVY,
  RED,
  repeatShape,
  rotateShapes,
  strokePath,
  translateShapes,
  WHITE,
} from '../svg';
import { drawCarRear, drawCarSide, drawPatrolCar } from '../vehicles';

function drawBicycle(x: number, y: number, scale: number): string {
  const wheel = [
    repeatShape(8, index => rotateShapes(index * 22.5, [strokePath('M-88 0H88', '#94a3b8', 2)])),
    drawRing(0, 0, 92, INK, 13),
  ];
  return translateShapes(x, y, scale, [
    drawShadow(0, 0, 260),
    mirrorShapes([translateShapes(160, -98, 1, wheel)]),
    strokePath('M-160-98l86-140h190L-24-98zM-24-98l-60-168M160-98L104-282', RED, 13),
    strokePath('M104-282l-8-18h-46M-116-272h62M-24-98l22 40h22', INK, 13),
    drawRing(-24, -98, 22, '#64748b', 7),
    fillPath('M122-290h86l-14 62h-60z', '#d9a066'),
    strokePath('M130-270h70M134-250h62', '#b57a3c', 4),
  ]);
}

function drawFirework(x: number, y: number, scale: number, color: string): string {
  return translateShapes(x, y, scale, [
    drawCircle(0, 0, 130, `${color}14`),
    repeatShape(16, index =>
      rotateShapes(index * 22.5, [
        strokePath(index % 2 ? 'M0 30v46' : 'M0 50v56', color, 6),
        drawCircle(0, index % 2 ? 96 : 126, 5, color),
      ]),
    ),
  ]);
}

export const roadScenes = {
  'winter-road': [
    drawBackground('#a5c4ea', '#edf4fc'),
    drawMountains(350),
    drawHills(350, '#e3edf9', '#f8fbff'),
    fillPath('M570 335h60l430 340H140z', '#56657f'),
    strokePath('M578 340L200 675M622 340l378 335', '#e8eef7', 6),
    drawPine(380, 400, 0.55),
    drawPine(250, 480, 0.95),
    drawPine(90, 600, 1.5),
    drawPine(830, 400, 0.6),
    drawPine(1120, 540, 1.35),
    drawCarRear(600, 610, 0.95, RED, 'K47-M-208'),
    drawPerson(940, 610, 0.92, { ...TRAFFIC_OFFICER, pose: 'raised' }),
    drawParticles(110, 675, 6),
  ],

  'school-crossing': [
    drawBackground('#b8e0fb', '#f0f9ff'),
    drawCloud(1040, 110, 0.9),
    drawRect(300, 170, 600, 290, '#ffdf9e'),
    fillPath('M270 174l60-80h540l60 80z', '#cf6246'),
    drawText(600, 226, 36, '#9c4a35', 'ШКОЛА'),
    repeatShape(6, index => drawRect(332 + index * 94, 256, 66, 84, '#7fb2ee', 5)),
    drawTree(160, 465, 1.4),
    drawTree(1060, 465, 1.3),
    drawRect(0, 455, 1200, 40, '#d5dde9'),
    drawRect(0, 495, 1200, 180, '#4a5872'),
    repeatShape(8, index =>
      fillPath(`M${215 + index * 100} 525h60l${index * 8 - 24} 125h-72z`, '#f1f5f9'),
    ),
    drawPerson(370, 600, 1.15, {
      ...TRAFFIC_OFFICER,
      pose: 'raised',
      accessory:
        TRAFFIC_OFFICER.accessory +
        strokePath('M81-286v-30', INK, 7) +
        drawCircle(81, -340, 32, RED) +
        drawRect(61, -345, 40, 10, WHITE),
    }),
    ...[RED, AMBER, GREEN].map(
      (shirt, index) =>
        drawRect(532 + index * 130, 452, 60, 66, '#7c5cd6', 16) +
        drawPerson(580 + index * 130, 600, 0.68, {
          shirt,
          hasLongHair: index === 1,
          pose: index === 2 ? 'raised' : 'lowered',
        }),
    ),
  ],

  'night-patrol': [
    drawBackground('#0b1533', '#27448c'),
    drawParticles(60, 300, 2.5),
    drawCircle(980, 120, 70, '#ffffff14'),
    drawCircle(980, 120, 46, '#fdf3cf'),
    drawSkyline(500, '#172a5a', '#f7cf6b'),
    drawRect(0, 500, 1200, 30, '#2c3f6e'),
    drawRect(0, 530, 1200, 145, '#131e3c'),
    fillPath('M200 200h40l110 330H90z', '#ffe9a326'),
    strokePath('M150 510V220q0-34 60-30', '#7c8aa3', 9),
    drawRect(192, 184, 58, 16, '#ffe9a3', 8),
    fillPath('M890 480l310-50v170z', '#ffe9a338'),
    drawCircle(530, 352, 96, '#3b9bff2b'),
    drawCircle(530, 352, 52, '#3b9bff55'),
    drawCircle(600, 352, 62, '#ff4d5e38'),
    drawPatrolCar(590, 605, 1.15),
  ],

  bicycle: [
    drawBackground('#c9efdc', '#f5fdf3'),
    drawSun(920, 130),
    drawCloud(380, 130, 1),
    drawHills(420),
    drawTree(140, 520, 1.7),
    drawTree(1080, 500, 1.4, '#3fa57c'),
    drawRect(0, 540, 1200, 135, '#e7c9a5'),
    drawRect(0, 540, 1200, 8, '#fff8ea'),
    drawBicycle(600, 605, 1.3),
  ],

  'speed-camera': [
    drawBackground('#c7d2fe', '#f4f5ff'),
    drawCloud(620, 130, 1),
    drawSkyline(510, '#b4bde8', '#e0e5fb'),
    drawStreet(500),
    drawSpeedSign(890, 520, 1.15, 50),
    drawRect(312, 240, 18, 280, '#64748b'),
    fillPath('M390 200l400 330H470z', '#ffb80040'),
    drawRect(256, 130, 130, 150, NAVY, 16),
    drawCircle(321, 184, 34, '#cbd5e1'),
    drawCircle(321, 184, 22, INK),
    drawCircle(314, 177, 6, WHITE),
    drawRect(290, 236, 62, 22, AMBER, 5),
    drawCarSide(640, 618, 0.9, '#0e8fa8'),
    strokePath('M250 510h100M200 545h150M270 580h80', '#ffffffaa', 7),
  ],

  roadworks: [
    drawBackground('#ffd9a8', '#fff6e5'),
    drawMountains(430, '#d9b99b'),
    drawHills(440, '#c5d68f', '#9fc47c'),
    drawStreet(490),
    drawRect(400, 330, 20, 270, '#64748b'),
    drawRect(780, 330, 20, 270, '#64748b'),
    repeatShape(2, rowIndex =>
      translateShapes(350, 360 + rowIndex * 100, 1, [
        drawRect(0, 0, 500, 64, WHITE, 6),
        repeatShape(5, index => fillPath(`M${10 + index * 96} 64l40-64h48l-40 64z`, RED)),
      ]),
    ),
    repeatShape(
      2,
      index =>
        drawCircle(410 + index * 380, 316, 40, '#ffb80044') +
        drawCircle(410 + index * 380, 316, 22, AMBER),
    ),
    drawCircle(600, 250, 98, WHITE),
    drawCircle(600, 250, 88, BLUE),
    strokePath('M550 250h98m-40-40l40 40-40 40', WHITE, 18),
    drawCone(240, 610, 1.3),
    drawCone(960, 610, 1.3),
    drawCone(1090, 570, 0.9),
  ],

  fireworks: [
    drawBackground('#170f3d', '#55308f'),
    drawParticles(50, 400, 2.5),
    drawFirework(590, 210, 1.35, AMBER),
    drawFirework(300, 200, 0.9, '#ff7a9c'),
    drawFirework(890, 170, 0.95, '#6fd3ff'),
    drawFirework(1090, 300, 0.5, '#8ff0b8'),
    drawFirework(100, 110, 0.45, '#c9b1ff'),
    drawRect(0, 560, 1200, 115, '#1a1440'),
    drawSkyline(700, '#1a1440', '#f7cf6b'),
  ],
};
