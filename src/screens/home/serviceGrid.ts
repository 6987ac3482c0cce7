import type { Service } from '../../registry/service';
import { GUTTER, spacing, typography } from '../../theme';
import { estimateTextWidth } from './estimateTextWidth';

/** A registry `card` without a description is `compact`. */
export type CellShape = 'tile' | 'card' | 'compact' | 'row';

export interface Viewport {
  width: number;
  fontScale: number;
}

/** One line of the grid. Consecutive tile lines, and consecutive rows, share a card. */
export interface GridLine {
  shape: CellShape;
  columnCount: number;
  services: Service[];
  /** The position among the lines that share the card. */
  lineIndex: number;
  lineCount: number;
}

type Arrangement = Pick<GridLine, 'shape' | 'columnCount'>;

export const COMPACT_ICON_SIZE = 40;

const MAX_TITLE_LINE_COUNT = 3;

const ROWS: Arrangement = { shape: 'row', columnCount: 1 };

/** What each shape tries, in order, before it falls back to rows. */
const ARRANGEMENTS: Record<CellShape, Arrangement[]> = {
  tile: [
    { shape: 'tile', columnCount: 3 },
    { shape: 'tile', columnCount: 2 },
  ],
  card: [{ shape: 'card', columnCount: 2 }],
  compact: [
    { shape: 'compact', columnCount: 2 },
    { shape: 'card', columnCount: 2 },
  ],
  row: [],
};

/** `inset` is the part of a column that the title cannot use: padding, gaps and an icon beside it. */
const TITLE_METRICS: Record<CellShape, { fontSize: number; inset: number }> = {
  tile: { fontSize: typography.tile.fontSize, inset: spacing.sm },
  card: { fontSize: typography.bodyStrong.fontSize, inset: spacing.xxl + spacing.xs },
  compact: {
    fontSize: typography.label.fontSize,
    inset: COMPACT_ICON_SIZE + spacing.xxl + spacing.xs,
  },
  row: { fontSize: typography.bodyStrong.fontSize, inset: 0 },
};

function getShape({ layout, description }: Service): CellShape {
  return layout === 'card' && !description ? 'compact' : layout;
}

function splitIntoRuns<Item>(items: Item[], getKey: (item: Item) => CellShape) {
  const runs: { shape: CellShape; items: Item[] }[] = [];
  for (const item of items) {
    const lastRun = runs.at(-1);
    if (lastRun?.shape === getKey(item)) {
      lastRun.items.push(item);
    } else {
      runs.push({ shape: getKey(item), items: [item] });
    }
  }
  return runs;
}

function fitsColumn(
  { title, description }: Service,
  { shape, columnCount }: Arrangement,
  viewport: Viewport,
) {
  const { fontSize, inset } = TITLE_METRICS[shape];
  const columnWidth = (viewport.width - 2 * GUTTER) / columnCount;
  const availableWidth = (columnWidth - inset) / viewport.fontScale;
  const fitsWords = (text: string, size: number) =>
    text.split(/\s+/).every(word => estimateTextWidth(word, size) <= availableWidth);
  return (
    fitsWords(title, fontSize) &&
    estimateTextWidth(title, fontSize) <= availableWidth * MAX_TITLE_LINE_COUNT &&
    (shape !== 'card' || fitsWords(description ?? '', typography.caption.fontSize))
  );
}

function chooseArrangement(shape: CellShape, services: Service[], viewport: Viewport): Arrangement {
  // Four tiles make a square and three make rows, not one full line above a single tile.
  const isBalanced = ({ columnCount }: Arrangement) =>
    services.length >= columnCount && (shape !== 'tile' || services.length !== columnCount + 1);
  const arrangement = ARRANGEMENTS[shape].find(
    candidate =>
      isBalanced(candidate) && services.every(service => fitsColumn(service, candidate, viewport)),
  );
  return arrangement ?? ROWS;
}

function arrangeRun(shape: CellShape, services: Service[], viewport: Viewport) {
  const arrangement = chooseArrangement(shape, services, viewport);
  const { columnCount } = arrangement;
  return Array.from({ length: Math.ceil(services.length / columnCount) }, (_, index) => {
    const lineServices = services.slice(index * columnCount, (index + 1) * columnCount);
    // A card without a neighbor takes the whole width instead of leaving a gap.
    const isSingleCard = arrangement.shape !== 'tile' && lineServices.length === 1;
    return { ...(isSingleCard ? ROWS : arrangement), services: lineServices };
  });
}

/** Lays out a group's services in order, with as many columns as keep every word of a title whole. */
export function buildGridLines(services: Service[], viewport: Viewport): GridLine[] {
  const lines = splitIntoRuns(services, getShape).flatMap(({ shape, items }) =>
    arrangeRun(shape, items, viewport),
  );
  return splitIntoRuns(lines, line => line.shape).flatMap(({ items }) =>
    items.map((line, lineIndex) => ({ ...line, lineIndex, lineCount: items.length })),
  );
}
