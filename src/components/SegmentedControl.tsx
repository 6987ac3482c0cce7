import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useTextWidth';
import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" style={[styles.track, isLargeText && styles.wrapping]}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, !isLargeText && styles.equal, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.button,
    backgroundColor: colors.segmentTrack,
  },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.input,
  },
  equal: { flexBasis: 0 },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
