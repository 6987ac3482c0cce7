import type { UseFormReturn } from 'react-hook-form';
import type { ReportValues } from '../../../stores/reportRecord';

export interface ReportFieldsProps {
  form: UseFormReturn<ReportValues>;
}
