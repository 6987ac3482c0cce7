import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { useIsLargeText } from '../../../hooks/useTextWidth';
import { PLACE_LIMITS } from '../../../reports/reportLimits';
import { validateEventTime } from '../../../reports/reportValidation';
import { validateLength } from '../../../utils/validation';
import type { ReportFieldsProps } from './fieldProps';
import { LocationField } from './LocationField';

export function EventCard({ form }: ReportFieldsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <TextField
        control={form.control}
        name="placeText"
        icon="location-outline"
        label={t('reportForm.place')}
        placeholder={isLargeText ? undefined : t('reportForm.placePlaceholder')}
        validate={text => validateLength(text, PLACE_LIMITS)}
      />
      <LocationField form={form} />
      <DateField
        isPastOnly
        isClearable
        control={form.control}
        name="eventAt"
        mode="datetime"
        label={t('reportForm.eventTime')}
        validate={validateEventTime}
      />
    </Card>
  );
}
