import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue } from 'react-native';
import { useDeviceState } from '../hooks/useRuntime';
import { createStyles, GUTTER, radius, spacing } from '../theme';
import { RowCard } from './Card';

const PULSE_MS = 700;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** A placeholder block; a line of text by default. */
export function Skeleton({ width = '100%', height = 12, borderRadius = 6 }: SkeletonProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

/** A card of placeholder rows, each with a leading block of `leadingSize` when that is given. */
export function SkeletonRows(props: {
  rowCount: number;
  leadingSize?: { width: number; height: number };
}) {
  const styles = useStyles();
  return (
    <RowCard>
      {Array.from({ length: props.rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {props.leadingSize && <Skeleton {...props.leadingSize} borderRadius={radius.input} />}
          <View style={styles.lines}>
            <Skeleton />
            <Skeleton width="70%" />
            <Skeleton width="30%" />
          </View>
        </View>
      ))}
    </RowCard>
  );
}

/** Lays out skeleton blocks in the screen's gutter and announces them as one loading state. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReducedMotion = useDeviceState(state => state.isReducedMotion);
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isReducedMotion) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: false });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  block: { backgroundColor: colors.divider },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
  lines: { flex: 1, gap: spacing.sm + 2 },
  group: { flex: 1, gap: spacing.md, paddingHorizontal: GUTTER, overflow: 'hidden' },
}));
