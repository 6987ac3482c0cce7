import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useTextWidth } from '../../hooks/useTextWidth';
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

/** A few options as cards that are all visible, placed on the screen's background. */
export function ChoiceField<Values extends FieldValues>(props: ChoiceFieldProps<Values>) {
  const { label, hint, options } = props;
  const styles = useStyles();
  const hasTwoColumns = useTextWidth() >= MIN_TWO_COLUMN_WIDTH;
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
              style={[styles.card, hasTwoColumns && styles.half, isSelected && styles.selected]}
            >
              <View style={styles.icons}>
                <Icon name={option.icon} size={24} color={isSelected ? 'primary' : 'neutral'} />
                <RadioMark isSelected={isSelected} />
              </View>
              <AppText variant="bodyMedium">{option.label}</AppText>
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
    flexBasis: '100%',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  half: { flexBasis: '40%' },
  selected: { borderColor: colors.primary },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
