import { useWatch, type FieldPath, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { getVisibleFields, type Answers } from '../../registry/answers';
import { FIELD_TYPES, type Field } from '../../registry/fieldTypes';
import { spacing } from '../../theme';
import { ServiceField } from './ServiceField';

const CONTROLS_WITHOUT_KEYBOARD = ['date', 'select', 'switch'];

/** The answers as typed. One is absent until its field is edited. */
export interface AnswerValues {
  answers: Partial<Answers>;
}

interface ServiceFieldsProps<Values extends AnswerValues> {
  fields: Field[];
  form: UseFormReturn<Values>;
  /** Runs on the last field's return key. Without it, that key closes the keyboard. */
  onSearch?: () => void;
}

/** The fields of a lookup or a form. A hidden field is unmounted, and so is not validated. */
export function ServiceFields<Values extends AnswerValues>(props: ServiceFieldsProps<Values>) {
  const { fields, form, onSearch } = props;
  const getInputName = (fieldName: string) => `answers.${fieldName}` as FieldPath<Values>;
  const controllingNames = fields.flatMap(field => field.visible_when?.field ?? []);
  // Only these answers decide what is visible, so typing does not render the other fields.
  useWatch({ control: form.control, name: controllingNames.map(getInputName) });
  const visibleFields = getVisibleFields(fields, form.getValues().answers);

  function getReturnKey(nextField: Field | undefined) {
    if (!nextField) {
      return onSearch && ({ type: 'search', onPress: onSearch } as const);
    }
    return CONTROLS_WITHOUT_KEYBOARD.includes(FIELD_TYPES[nextField.type].control)
      ? undefined
      : ({ type: 'next', onPress: () => form.setFocus(getInputName(nextField.name)) } as const);
  }

  return (
    <Card style={styles.card}>
      {visibleFields.map((field, index) => (
        <ServiceField
          key={field.name}
          field={field}
          control={form.control}
          name={getInputName(field.name)}
          returnKey={getReturnKey(visibleFields[index + 1])}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
