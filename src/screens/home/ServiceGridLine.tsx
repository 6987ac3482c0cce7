import { View } from 'react-native';
import { RowCardSlice } from '../../components/Card';
import { createStyles, radius, spacing } from '../../theme';
import { ServiceCell } from './ServiceCell';
import type { GridLine } from './serviceGrid';

export function ServiceGridLine({ line }: { line: GridLine }) {
  const { shape, services, columnCount, lineIndex, lineCount } = line;
  const styles = useStyles();
  const isFirst = lineIndex === 0;
  const isLast = lineIndex === lineCount - 1;
  // Keyed by column, so that a recycled line updates its cells instead of remounting them.
  const cells = services.map((service, column) => (
    <ServiceCell key={column} service={service} shape={shape} />
  ));

  if (shape === 'row') {
    return (
      <View style={isLast && styles.spaced}>
        <RowCardSlice index={lineIndex} rowCount={lineCount}>
          {cells}
        </RowCardSlice>
      </View>
    );
  }
  if (shape === 'tile') {
    return (
      <View style={[styles.tiles, isFirst && styles.firstTiles, isLast && styles.lastTiles]}>
        <View style={[styles.columns, { width: `${(100 * services.length) / columnCount}%` }]}>
          {cells}
        </View>
      </View>
    );
  }
  return <View style={[styles.columns, styles.cards, styles.spaced]}>{cells}</View>;
}

const useStyles = createStyles(colors => ({
  spaced: { marginBottom: spacing.md },
  columns: { flexDirection: 'row' },
  cards: { gap: spacing.md },
  tiles: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.lg,
    backgroundColor: colors.surface,
  },
  firstTiles: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastTiles: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
