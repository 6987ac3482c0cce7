import { drawPerson } from './people';
import { drawPlant, drawRoom } from './props';
import {
  AMBER,
  drawRect,
  drawText,
  fillPath,
  INK,
  NAVY,
  repeatShape,
  strokePath,
  translateShapes,
  WHITE,
} from './svg';

const COUNTER_COUNT = 4;

/** The document office's interior without visitors. */
export function drawWaitingRoom(ticketNumber: number): string {
  const counters = repeatShape(COUNTER_COUNT, index =>
    translateShapes(200 + index * 215, 0, 1, [
      drawRect(-98, 196, 196, 190, '#c5dcf7', 8),
      drawPerson(-14, 500, 0.85, { shirt: '#5b8def', hasLongHair: index % 2 === 0 }),
      drawRect(28, 326, 56, 42, INK, 5),
      drawRect(51, 366, 10, 16, INK),
      fillPath('M20 196h46L-30 380h-46z', '#ffffff2e'),
      drawRect(-108, 380, 216, 14, '#d9a066'),
      drawRect(-108, 394, 216, 112, NAVY),
      drawRect(-90, 412, 180, 76, '#1c3d82', 6),
      drawRect(-28, 142, 56, 42, NAVY, 8),
      drawText(0, 174, 30, WHITE, String(index + 1)),
    ]),
  );
  return [
    drawRoom('#eaf0f8', '#cdd7e6'),
    strokePath('M0 560h1200M0 630h1200', '#bdc9db', 2),
    repeatShape(9, index =>
      strokePath(`M${index * 150} 502L${index * 200 - 200} 675`, '#bdc9db', 2),
    ),
    repeatShape(4, index => drawRect(130 + index * 260, 72, 160, 12, WHITE, 6)),
    counters,
    drawRect(984, 140, 184, 132, INK, 12),
    drawText(1076, 174, 20, '#b8c6dc', 'БРОЈ'),
    drawText(1076, 246, 68, AMBER, String(ticketNumber).padStart(3, '0')),
    drawRect(1000, 370, 66, 146, '#7c8aa3', 10),
    drawRect(1010, 384, 46, 50, '#bfe3ff', 5),
    drawRect(1020, 452, 26, 22, WHITE),
    drawPlant(1140, 530, 0.85),
    drawPlant(44, 530, 0.7),
  ].join('');
}
