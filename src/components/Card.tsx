import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radius, spacing } from '../theme';

export function Card({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...rest} />;
}

function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between them. Each row pads itself. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowCardSliceProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `RowCard`. */
export function RowCardSlice({ index, rowCount, children }: RowCardSliceProps) {
  const styles = useStyles();
  const isFirst = index === 0;
  return (
    <View style={[styles.slice, isFirst && styles.first, index === rowCount - 1 && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
  slice: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
