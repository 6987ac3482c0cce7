import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';
import { useIsLargeText } from '../../../hooks/useTextWidth';
import { validateLength, type LengthLimits } from '../../../utils/validation';
import type { ReportFieldsProps } from './fieldProps';

interface ReportTextFieldProps extends ReportFieldsProps {
  label: string;
  placeholder?: string;
  limits: LengthLimits;
}

export function ReportTextField({ form, label, placeholder, limits }: ReportTextFieldProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <TextField
      control={form.control}
      name="text"
      type="multiline"
      label={label}
      placeholder={isLargeText ? undefined : placeholder}
      hint={t('reportForm.minLength', { count: limits.min })}
      counterLimit={limits.max}
      validate={text => validateLength(text, limits)}
    />
  );
}
