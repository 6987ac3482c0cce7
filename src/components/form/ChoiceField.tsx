import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useIsLargeText, useTextWidth } from '../../hooks/useTextWidth';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { RadioMark } from '../RadioRow';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import type { SelectOption } from './SelectField';
import { useFormField, type FieldProps } from './useFormField';

const MIN_TWO_COLUMN_WIDTH = 310;

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  options: (SelectOption & { icon: IconName })[];
}

/** A few options as cards on the screen's background: in two columns when they fill both. */
export function ChoiceField<Values extends FieldValues>(props: ChoiceFieldProps<Values>) {
  const { label, hint, options } = props;
  const styles = useStyles();
  const hasTwoColumns = useTextWidth() >= MIN_TWO_COLUMN_WIDTH && options.length % 2 === 0;
  const hasIcons = !useIsLargeText();
  const field = useFormField<Values, string, View>(props);
  return (
    <FieldFrame ref={field.frameRef} label={label} hint={hint} errorMessage={field.errorMessage}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option, index) => {
          const isSelected = option.value === field.value;
          return (
            <Touchable
              key={option.value}
              ref={index === 0 ? field.controlRef : undefined}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => field.setValue(option.value)}
              style={[
                styles.card,
                hasTwoColumns ? styles.half : styles.row,
                isSelected && styles.selected,
              ]}
            >
              {hasIcons && (
                <Icon name={option.icon} size={24} color={isSelected ? 'primary' : 'neutral'} />
              )}
              <AppText variant="bodyMedium" style={!hasTwoColumns && styles.rowLabel}>
                {option.label}
              </AppText>
              <View style={hasTwoColumns && styles.cornerMark}>
                <RadioMark isSelected={isSelected} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  half: { flexBasis: '40%' },
  selected: { borderColor: colors.primary },
  row: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowLabel: { flex: 1 },
  cornerMark: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
