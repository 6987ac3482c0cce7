import { drawCloud, drawHouse, drawMountains, drawPine } from './landscape';
import { drawSpeedSign } from './props';
import {
  drawBackground,
  drawRect,
  fillPath,
  renderJpeg,
  SCENE_SIZE,
  strokePath,
  translateShapes,
} from './svg';
import { drawCarRear } from './vehicles';

import { drawDataStrip } from './overlay';

const PHOTO_SIZE = { width: 1600, height: 980 };

export function renderViolationPhoto(): Promise<Buffer> {
  const scene = translateShapes(0, 0, PHOTO_SIZE.width / SCENE_SIZE.width, [
    drawCloud(560, 150, 0.7),
    drawMountains(345),
    drawRect(0, 320, 1200, 420, '#7fa872'),
    fillPath('M0 420q300-70 600-40t600 10v350H0z', '#6c9a63'),
    drawHouse(170, 372, 0.4),
    drawHouse(300, 350, 0.26),
    drawPine(60, 420, 0.6),
    drawPine(1130, 420, 0.7),
    drawPine(850, 350, 0.35),
    fillPath('M520 320h100l560 420H-330z', '#aab0a6'),
    fillPath('M530 320h80l510 420H-260z', '#4a566b'),
    strokePath('M604 322l466 418M536 322L-210 740', '#e8eef7', 6),
    strokePath('M560 332l-20 20M500 392l-50 50M390 502l-80 80M240 652l-90 90', '#e8eef7', 8),
    drawSpeedSign(1010, 540, 0.8, 50),
    drawCarRear(620, 665, 1.2, '#cfd8e6', 'A12-E-345'),
    drawDataStrip('R-07 04.01.2027 14:32:08 78 km/h'),
  ]);
  return renderJpeg(drawBackground('#a9c9ee', '#eef5fc') + scene, PHOTO_SIZE);
}
