import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Notice } from '../../../components/Notice';
import { useReportDraft } from '../../../hooks/useReportDraft';
import type { StackScreenProps } from '../../../navigation/types';
import { DESCRIPTION_LIMITS } from '../../../reports/reportLimits';
import { validateSubkind } from '../../../reports/reportValidation';
import { ContactCard } from './ContactCard';
import { EventCard } from './EventCard';
import { ReportFormLayout } from './ReportFormLayout';
import { ReportTextField } from './ReportTextField';

const SUBJECTS = [
  { value: 'officer_conduct', icon: 'person' },
  { value: 'procurement', icon: 'briefcase' },
  { value: 'other', icon: 'ellipsis-horizontal-circle' },
] as const;

function CorruptionReportForm({ localId }: { localId?: string }) {
  const { t } = useTranslation();
  const draft = useReportDraft({ kind: 'corruption', localId });
  const { form } = draft;
  return (
    <ReportFormLayout
      draft={draft}
      title={t('reportForm.corruptionTitle')}
      minTextLength={DESCRIPTION_LIMITS.min}
    >
      <Notice tone="violet" icon="lock-closed" text={t('reportForm.internalAffairsOnly')} />
      <ChoiceField
        control={form.control}
        name="subkind"
        label={t('reportForm.subject')}
        options={SUBJECTS.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`reports.subkind_${value}`),
        }))}
        validate={validateSubkind}
      />
      <Card>
        <ReportTextField
          form={form}
          label={t('reportForm.description')}
          placeholder={t('reportForm.corruptionPlaceholder')}
          limits={DESCRIPTION_LIMITS}
        />
      </Card>
      <EventCard form={form} />
      <ContactCard form={form} />
    </ReportFormLayout>
  );
}

export function CorruptionReportScreen({ route }: StackScreenProps<'CorruptionReport'>) {
  return <CorruptionReportForm key={route.params?.localId} localId={route.params?.localId} />;
}
