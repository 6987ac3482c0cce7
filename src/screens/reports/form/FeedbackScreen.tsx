import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SelectField } from '../../../components/form/SelectField';
import { useReportDraft } from '../../../hooks/useReportDraft';
import { useSettings } from '../../../hooks/useRuntime';
import { useUnits } from '../../../hooks/useUnits';
import type { StackScreenProps } from '../../../navigation/types';
import { FEEDBACK_LIMITS } from '../../../reports/reportLimits';
import { validateSubkind } from '../../../reports/reportValidation';
import { sortByName } from '../../../utils/sortByName';
import { ContactCard } from './ContactCard';
import type { ReportFieldsProps } from './fieldProps';
import { ReportFormLayout } from './ReportFormLayout';
import { ReportTextField } from './ReportTextField';

function UnitField({ form }: ReportFieldsProps) {
  const { t } = useTranslation();
  const language = useSettings(settings => settings.language);
  const { data, isPending } = useUnits();
  const units = sortByName(data?.items ?? [], language);
  return (
    <SelectField
      isClearable
      control={form.control}
      name="unitId"
      label={t('reportForm.unit')}
      hint={units.length === 0 && !isPending ? t('reportForm.unitsUnavailable') : undefined}
      options={units.map(unit => ({ value: unit.id, label: unit.name }))}
    />
  );
}

function FeedbackForm({ localId }: { localId?: string }) {
  const { t } = useTranslation();
  const draft = useReportDraft({ kind: 'feedback', localId });
  const { form } = draft;
  return (
    <ReportFormLayout
      draft={draft}
      title={t('reportForm.feedbackTitle')}
      minTextLength={FEEDBACK_LIMITS.min}
    >
      <ChoiceField
        control={form.control}
        name="subkind"
        label={t('reportForm.feedbackType')}
        options={[
          { value: 'praise', label: t('reports.subkind_praise'), icon: 'thumbs-up' },
          { value: 'complaint', label: t('reports.subkind_complaint'), icon: 'thumbs-down' },
        ]}
        validate={validateSubkind}
      />
      <Card>
        <ReportTextField
          form={form}
          label={t('reportForm.feedbackText')}
          limits={FEEDBACK_LIMITS}
        />
        <UnitField form={form} />
      </Card>
      <ContactCard form={form} />
    </ReportFormLayout>
  );
}

export function FeedbackScreen({ route }: StackScreenProps<'Feedback'>) {
  return <FeedbackForm key={route.params?.localId} localId={route.params?.localId} />;
}
