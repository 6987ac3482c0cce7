import { drawCloud, drawHills, drawMountains, drawPine, drawSun, drawTree } from '../landscape';
import { drawPerson, OFFICER, POLICE_CAP } from '../people';
import { drawCone } from '../props';
import {
  AMBER,
  BLUE,
  drawBackground,
  drawCircle,
  drawRect,
  drawRing,
  drawShadow,
  fillPath,
  INK,
  NAVY,
  RED,
  rotateShapes,
  strokePath,
  translateShapes,
  WHITE,
} from '../svg';

function drawDog(x: number, y: number, scale: number): string {
  return translateShapes(x, y, scale, [
    drawShadow(0, 0, 130),
    strokePath('M80-24q76 4 78-66', '#3a2a20', 26),
    fillPath('M-56-190h74q20 60 66 100q34 50 6 90H-40z', '#c4823f'),
    fillPath('M18-190q20 60 66 100q16 24 18 44Q20-70-6-170z', '#3a2a20'),
    strokePath('M-40-120V-12h-18M0-110v98h-14M70-12H34', '#d9974f', 25),
    fillPath('M-62-170h88l34 60q-60 30-116 0z', NAVY),
    strokePath('M-54-132q50 18 94-6', AMBER, 9),
    fillPath('M-50-250l4-66 32 52zM-16-256l24-58 14 70z', '#3a2a20'),
    drawCircle(-20, -220, 48, '#c4823f'),
    fillPath('M-74-196q-6 30 10 30t14-30z', '#ef7b8a'),
    fillPath('M-50-234l-56 16q-10 22 14 28h58z', '#3a2a20'),
    drawCircle(-106, -214, 9, '#111827'),
    drawCircle(-38, -234, 6, '#111827'),
  ]);
}

export const rescueScenes = {
  'rescue-boat': [
    drawBackground('#bde0fb', '#f0f9ff'),
    drawMountains(330),
    drawHills(330),
    drawPine(110, 380, 0.9),
    drawPine(200, 385, 0.6),
    drawPine(1080, 375, 0.9),
    drawRect(0, 380, 1200, 295, '#3b9ccc'),
    drawPerson(510, 570, 1.1, {
      ...OFFICER,
      accessory:
        drawRect(-36, -222, 72, 84, '#f97316', 14) + strokePath('M0-220v80', INK, 4) + POLICE_CAP,
    }),
    drawPerson(680, 570, 1.1, {
      ...OFFICER,
      hasLongHair: true,
      pose: 'raised',
      accessory: drawRect(-36, -222, 72, 84, '#f97316', 14) + strokePath('M0-220v80', INK, 4),
    }),
    drawRect(262, 400, 64, 76, INK, 14),
    drawRect(284, 470, 18, 90, INK),
    fillPath('M310 456h500q90-6 130-40q10 130-130 156H340q-46-50-30-116z', '#f0552d'),
    strokePath('M340 486q50 36 100 0q50 36 100 0q50 36 100 0q50 36 100 0', WHITE, 5),
    drawRing(820, 500, 30, WHITE, 16),
    fillPath('M0 560q75-30 150 0t150 0t150 0t150 0t150 0t150 0t150 0t150 0v115H0z', '#2580b3'),
    strokePath(
      'M90 450h110M1000 470h120M180 620h140M640 625h200M960 605h90M130 510h110',
      '#ffffff88',
      6,
    ),
  ],

  'service-dog': [
    drawBackground('#d6f0c8', '#fbfef2'),
    drawCloud(980, 140, 1.1),
    drawHills(430),
    drawTree(130, 500, 1.5),
    drawPine(1100, 480, 1.2),
    drawCone(200, 600, 0.8),
    strokePath('M535 345q60 190 200 80', INK, 5),
    drawPerson(370, 620, 1.55, { ...OFFICER, hasLongHair: true, pose: 'extended' }),
    drawDog(790, 620, 1.25),
  ],

  'mountain-rescue': [
    drawBackground('#7fb5f0', '#e6f2ff'),
    drawCloud(170, 170, 1),
    drawMountains(600, '#7595bf'),
    drawHills(590, '#e3edf9', '#f8fbff'),
    drawPine(110, 660, 1),
    drawPine(220, 650, 0.65),
    drawPine(1090, 660, 1.1),
    strokePath('M640 330v150', INK, 3),
    drawRect(570, 480, 140, 28, '#f97316', 14),
    strokePath('M640 436l-54 46M640 436l54 46', INK, 3),
    translateShapes(630, 250, 1, [
      rotateShapes(4, [
        fillPath('M-90-46l-220 10-30-60h-26l16 96 260 46z', NAVY),
        drawCircle(-346, -50, 46, '#ffffff55'),
        strokePath('M-60 70v36M70 70v36M-110 108h230q24 0 34-16M0-80v-36', INK, 9),
        fillPath('M-120-20q10-62 100-62h60q110 10 136 100q4 56-80 58H-40q-80-6-80-96z', WHITE),
        fillPath('M-118 22h294q0 52-80 54H-40q-64-4-78-54z', BLUE),
        drawRect(-118, 14, 293, 9, AMBER),
        fillPath('M50-64q76 14 104 66H50z', '#294168'),
        drawRect(-50, -58, 78, 58, '#294168', 10),
        strokePath('M-270-118h540', INK, 9),
      ]),
    ]),
  ],

  wildfire: [
    drawBackground('#ffb877', '#fff0cf'),
    drawSun(930, 150),
    drawMountains(470, '#d69a72'),
    drawHills(480, '#b9b566', '#8fa356'),
    drawPine(120, 600, 1.7),
    drawPine(290, 550, 1.1),
    drawPine(920, 560, 1.2),
    drawPine(1090, 620, 1.8),
    drawShadow(600, 622, 70),
    drawRect(588, 400, 24, 222, '#6b4a35'),
    fillPath('M600 130l190 320H410z', WHITE),
    strokePath('M600 130l190 320H410z', RED, 30),
    fillPath(
      'M600 240q10 44 42 70q40 44 10 86q-20 22-52 22q-66-4-66-62q2-30 26-50q2 22 14 26q-6-56 26-92z',
      '#f97316',
    ),
    fillPath('M600 340q50 56 0 72q-46-14 0-72z', AMBER),
  ],
};
