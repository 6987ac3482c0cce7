import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';
import { validateLength, type LengthLimits } from '../../../utils/validation';
import type { ReportFieldsProps } from './fieldProps';

interface ReportTextFieldProps extends ReportFieldsProps {
  label: string;
  limits: LengthLimits;
}

export function ReportTextField({ form, label, limits }: ReportTextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="text"
      type="multiline"
      label={label}
      hint={t('reportForm.minLength', { count: limits.min })}
      counterLimit={limits.max}
      validate={text => validateLength(text, limits)}
    />
  );
}
