import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PoliceUnit } from '../../api/units';
import { useDevice } from '../../hooks/useRuntime';
import { createStyles, useTheme } from '../../theme';

export const MAP_LOAD_TIMEOUT_MS = 10_000;

interface UnitMapProps {
  units: PoliceUnit[];
  selectedUnitId?: string;
  onSelectUnit?: (unitId: string) => void;
  /** Covers the map and `children` while the map has failed or is late. */
  fallback: ReactNode;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function UnitMap(props: UnitMapProps) {
  const { units, selectedUnitId, onSelectUnit, fallback, style, children } = props;
  const styles = useStyles();
  const { isDark } = useTheme();
  const { MapView } = useDevice();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  // Missing tiles raise no error. The map stays mounted, so a late load still replaces the fallback.
  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    const timer = setTimeout(() => setStatus('failed'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <View style={[styles.frame, style]}>
      <MapView
        markers={units.map(({ id, lat, lon, name }) => ({ id, lat, lon, label: name }))}
        selectedMarkerId={selectedUnitId}
        isDark={isDark}
        onMarkerPress={onSelectUnit}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'failed' ? (
        <View style={[StyleSheet.absoluteFill, styles.fallback]}>{fallback}</View>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.divider },
  fallback: { backgroundColor: colors.background },
}));
