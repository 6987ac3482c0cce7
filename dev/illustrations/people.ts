import {
  AMBER,
  BLUE,
  drawCircle,
  drawRect,
  drawShadow,
  fillPath,
  INK,
  mirrorShapes,
  NAVY,
  strokePath,
  translateShapes,
  WHITE,
} from './svg';

const ARM_PATHS = {
  lowered: 'M32-212q18 34 14 78',
  raised: 'M32-212q44-6 48-66',
  extended: 'M32-212q22 44 66 34',
};
const HAND_POSITIONS = { lowered: [46, -124], raised: [81, -288], extended: [106, -180] } as const;

interface PersonOptions {
  shirt?: string;
  hair?: string;
  hasLongHair?: boolean;
  pose?: keyof typeof ARM_PATHS;
  /** Drawn over the figure, in its coordinates. */
  accessory?: string;
}

export const SKIN = '#eebb98';

export const POLICE_CAP = [
  fillPath('M-27-280l-11-19q38-22 76 0l-11 19z', NAVY),
  fillPath('M-28-283h56v7q-28 12-56 0z', INK),
  drawCircle(0, -296, 6, AMBER),
].join('');

const UNIFORM_DETAILS = [
  fillPath('M-13-228h26l-13 30z', '#cfe0fb'),
  strokePath('M0-222v30', INK, 5),
  drawRect(-35, -136, 70, 11, INK),
  drawRect(-7, -136, 14, 11, AMBER),
  drawCircle(19, -194, 6, AMBER),
].join('');

export const OFFICER: PersonOptions = { shirt: '#1e429f', accessory: UNIFORM_DETAILS + POLICE_CAP };

export const TRAFFIC_OFFICER: PersonOptions = {
  ...OFFICER,
  accessory: [
    mirrorShapes([
      fillPath('M2-196l14-31 16 4 4 93H2z', '#d9f23c'),
      drawRect(2, -172, 33, 9, WHITE),
      drawRect(2, -154, 33, 9, WHITE),
    ]),
    POLICE_CAP,
  ].join(''),
};

/** The figure is 300 units tall at scale 1, and (`x`, `y`) lies between its feet. */
export function drawPerson(x: number, y: number, scale: number, options: PersonOptions): string {
  const {
    shirt = BLUE,
    hair = '#46301f',
    hasLongHair = false,
    pose = 'lowered',
    accessory = '',
  } = options;
  const [handX, handY] = HAND_POSITIONS[pose];
  return translateShapes(x, y, scale, [
    drawShadow(0, 0, 54),
    hasLongHair ? drawRect(-34, -296, 68, 84, hair, 30) : '',
    mirrorShapes([
      fillPath('M-1-130h35l-5 120H7L2-104z', '#26334f'),
      fillPath('M6-14h23q13 4 13 14H6z', INK),
    ]),
    drawCircle(-46, -124, 10, SKIN),
    drawCircle(handX, handY, 10, SKIN),
    strokePath('M-32-212q-18 34-14 78' + ARM_PATHS[pose], shirt, 21),
    strokePath('M-32-212q-18 34-14 78' + ARM_PATHS[pose], '#0000001a', 21),
    fillPath('M-36-118v-90q0-20 22-21h28q22 1 22 21v90z', shirt),
    drawRect(-9, -244, 18, 24, '#dea47e', 8),
    drawCircle(0, -264, 27, SKIN),
    fillPath('M-28-260q-6-38 28-37t28 37q-6-12-12-20q-18 10-36 6z', hair),
    mirrorShapes([drawCircle(9, -263, 2.6, INK)]),
    strokePath('M-6-251q6 5 12 0', '#a5603f', 2.4),
    accessory,
  ]);
}
