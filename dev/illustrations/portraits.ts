import {
  AMBER,
  drawCircle,
  drawRect,
  drawRing,
  fillPath,
  INK,
  mirrorShapes,
  renderJpeg,
  strokePath,
  translateShapes,
  WHITE,
} from './svg';

const PORTRAIT_SIZE = { width: 600, height: 660 };

/** Paths are relative to the center of the face. */
interface Portrait {
  background: string;
  shirt: string;
  skin: string;
  hair: string;
  frontHairPath: string;
  backHairPath?: string;
  beardPath?: string;
  isFemale?: boolean;
  details?: string[];
}

const WRINKLES = mirrorShapes([
  strokePath('M0-72q24 0 44 5M0-58q18 0 30 3M30 40q16 14 18 36M30 16q16 8 32 0', '#a5603f55', 3),
]);
const GLASSES = mirrorShapes([
  drawRing(44, -4, 31, '#334155', 5),
  strokePath('M0-10q8 0 13 4M75-8l28-6', '#334155', 5),
]);
const EARRINGS = mirrorShapes([drawRing(107, 46, 12, AMBER, 5)]);
const SHIRT_COLLAR = mirrorShapes([fillPath('M0 206l46-56 22 18-26 62z', '#f1f5f9')]);
const BEARD_PATH =
  'M-104 0q6 50 40 52q30-14 64-10q34-4 64 10q34-2 40-52q8 146-104 146T-104 0zM-32 68q0 26 32 26t32-26z';

export const portraits: Record<string, Portrait> = {
  'petar-primjeric': {
    background: '#d6e6fd',
    shirt: '#1e3a8a',
    skin: '#edbc9c',
    hair: '#a9b0bc',
    frontHairPath:
      'M-104-6q-24-96 30-124q74-40 148 0q54 28 30 124q-16-26-20-72q-14-34-44-30q-40 14-80 0q-30-4-44 30q-4 46-20 72z',
    details: [WRINKLES, GLASSES, SHIRT_COLLAR],
  },
  'ana-uzorkovic': {
    background: '#fde4c3',
    shirt: '#047857',
    skin: '#f1c3a2',
    hair: '#53301b',
    isFemale: true,
    backHairPath: 'M-126-30q0-132 126-132T126-30q4 110 26 190q-10 50-152 50t-152-50q22-80 26-190z',
    frontHairPath: 'M-108 10q-18-156 108-156T108 10Q96-60 26-96Q-10-50-86-36z',
  },
  'marko-ogledic': {
    background: '#e7e2fc',
    shirt: '#334155',
    skin: '#e2ac86',
    hair: '#232b3a',
    frontHairPath:
      'M-104-4q-22-90 14-118q20-46 100-42q70 0 88 44q28 34 6 116l-18-62q-14-10-18-24q-70 22-140 2l-16 26z',
    beardPath: BEARD_PATH,
    details: [
      mirrorShapes([fillPath('M0 210l50-66 30 26-20 56z', '#475569')]),
      strokePath('M0 210v160', '#94a3b8', 5),
    ],
  },
  'mira-probic': {
    background: '#d5f5e0',
    shirt: '#992f1c',
    skin: '#f3c7ab',
    hair: '#b4531a',
    isFemale: true,
    backHairPath: 'M-132-20q-4-142 132-142T132-20q24 130-50 134H-82q-74-4-50-134z',
    frontHairPath: 'M-108 20q-20-168 108-168T108 20Q100-30 84-56Q0-64-40-104Q-90-70-108 20z',
    details: [
      mirrorShapes([strokePath('M30 40q14 12 16 32M30 16q16 8 32 0M72-4l12 4', '#a5603f55', 3)]),
      EARRINGS,
    ],
  },
  'goran-izmisljic': {
    background: '#dde4ee',
    shirt: '#4a3426',
    skin: '#e0a780',
    hair: '#4b4038',
    frontHairPath: 'M-104-4q-8-44 10-72q8 36-10 72zM104-4q8-44-10-72q-8 36 10 72z',
    beardPath: 'M-48 76q2-34 48-28q46-6 48 28q-20-16-48-12q-28-4-48 12z',
    details: [WRINKLES],
  },
  'sanja-sablonic': {
    background: '#fbdde4',
    shirt: '#27324a',
    skin: '#f5cdb2',
    hair: '#d6a445',
    isFemale: true,
    backHairPath: 'M-112-20q-10-130 70-134a48 48 0 1 1 84 0q80 4 70 134z',
    frontHairPath: 'M-105-6q-14-142 105-142T105-6Q84-76 0-102Q-84-76-105-6z',
    details: [mirrorShapes([drawCircle(107, 36, 8, WHITE)]), SHIRT_COLLAR],
  },
  'dejan-maketic': {
    background: '#d2eff3',
    shirt: '#b45309',
    skin: '#d9a078',
    hair: '#2e2018',
    frontHairPath:
      'M-104-8q-26-24-12-52q-20-40 16-58q0-42 46-38q24-32 58-14q40-18 60 16q42 2 40 42q30 22 12 54q12 26-12 50l-18-56q-30 6-42-16q-24 20-48 0q-26 20-48 2q-10 16-34 14z',
    details: [
      strokePath('M56 26l16 34', '#a5603f', 4),
      mirrorShapes([strokePath('M28 204v80', '#fde9c8', 6)]),
    ],
  },
  'zoran-skicic': {
    background: '#f1ead2',
    shirt: '#3f5a48',
    skin: '#e6b28f',
    hair: '#7b818c',
    frontHairPath:
      'M-104-4q-26-120 50-138q140-40 160 66l-2 72l-20-66q-10-26-34-30q-60 22-116 10q-18 30-38 86z',
    beardPath: BEARD_PATH,
    details: [WRINKLES, SHIRT_COLLAR],
  },
};

export function renderPortrait(portrait: Portrait): Promise<Buffer> {
  const {
    background,
    shirt,
    skin,
    hair,
    frontHairPath,
    backHairPath = '',
    beardPath = '',
    isFemale,
    details = [],
  } = portrait;
  const shoulderWidth = isFemale ? 205 : 240;
  const neckPath = 'M-42 90h84v76q-6 42-42 42t-42-42z';
  const figure = translateShapes(300, 290, 1, [
    fillPath(backHairPath, hair),
    fillPath(
      `M${-shoulderWidth} 370Q${-shoulderWidth} 190-44 162h88Q${shoulderWidth} 190 ${shoulderWidth} 370z`,
      shirt,
    ),
    mirrorShapes([strokePath(`M${shoulderWidth - 78} 300l6 70`, '#00000026', 5)]),
    strokePath('M-46 166q6 46 46 46t46-46', '#00000030', 14),
    fillPath(neckPath, skin),
    fillPath(neckPath, '#8a452626'),
    mirrorShapes([drawCircle(103, 10, 20, skin), drawCircle(106, 10, 9, '#8a452626')]),
    fillPath(
      isFemale
        ? 'M-102-20q0-116 102-116T102-20q0 80-36 118Q34 130 0 130T-66 98q-36-38-36-118z'
        : 'M-103-20q0-118 103-118T103-20q2 90-28 122Q44 136 0 136T-75 102q-30-32-28-122z',
      skin,
    ),
    fillPath(beardPath, hair),
    fillPath(frontHairPath, hair),
    mirrorShapes([
      fillPath('M24-2q20-20 42 0q-20 15-42 0z', WHITE),
      drawCircle(44, -4, 9, '#4a3122'),
      drawCircle(44, -4, 4.5, INK),
      strokePath('M24-3q20-19 42 0', '#3b2a20', isFemale ? 4.5 : 2.5),
      strokePath('M22-30q22-12 46-2', hair, isFemale ? 6 : 9),
      drawCircle(62, 38, 19, isFemale ? '#ef6f6f22' : 'none'),
    ]),
    strokePath('M-15 36q15 13 30 0M-6 0l-5 24', '#a5603f88', 4),
    isFemale ? fillPath('M-29 74q16-13 29-7q13-6 29 7q-29 28-58 0z', '#cc6b66') : '',
    strokePath('M-26 75q26 6 52 0', '#9c5140', isFemale ? 2.5 : 5),
    ...details,
  ]);
  return renderJpeg(
    drawRect(0, 0, 600, 660, background) + drawCircle(300, 330, 255, '#ffffff55') + figure,
    PORTRAIT_SIZE,
  );
}
