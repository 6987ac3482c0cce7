import type { ComponentProps } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { parseAnswer } from '../../registry/answers';
import { FIELD_TYPES, type Field } from '../../registry/fieldTypes';
import type { FieldError } from '../../utils/validation';

/** "Fill in this field" does not describe a switch or a picker. */
const REQUIRED_CODES: Partial<Record<string, FieldError['code']>> = {
  date: 'invalid_date',
  select: 'choice_required',
  switch: 'switch_required',
};

function validateAnswer(field: Field, answer: unknown): FieldError | undefined {
  const { error } = parseAnswer(field, answer);
  return error?.code === 'required'
    ? { code: REQUIRED_CODES[FIELD_TYPES[field.type].control] ?? 'required' }
    : error;
}

interface ServiceFieldProps<Values extends FieldValues> {
  field: Field;
  control: Control<Values>;
  name: FieldPath<Values>;
  returnKey: ComponentProps<typeof TextField>['returnKey'];
}

export function ServiceField<Values extends FieldValues>({
  field,
  control,
  name,
  returnKey,
}: ServiceFieldProps<Values>) {
  const { t } = useTranslation();
  const controlType = FIELD_TYPES[field.type].control;
  const isOptional = !field.required && controlType !== 'switch';
  const props = {
    control,
    name,
    label: isOptional ? t('services.optionalLabel', { label: field.label }) : field.label,
    hint: field.hint,
    validate: (answer: unknown) => validateAnswer(field, answer),
  };

  switch (controlType) {
    case 'switch':
      return <SwitchField {...props} />;
    case 'select':
      return <SelectField {...props} options={field.options ?? []} isClearable={isOptional} />;
    case 'date':
      return <DateField {...props} mode="date" isClearable={isOptional} />;
    case 'multiline':
      return <TextField {...props} type="multiline" counterLimit={field.max_length} />;
    default:
      return <TextField {...props} type={controlType} returnKey={returnKey} />;
  }
}
