import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { UrgentCallNotice } from '../../../components/UrgentCallNotice';
import { useReportDraft } from '../../../hooks/useReportDraft';
import type { StackScreenProps } from '../../../navigation/types';
import { DESCRIPTION_LIMITS } from '../../../reports/reportLimits';
import { ContactCard } from './ContactCard';
import { EventCard } from './EventCard';
import { LinkedNoticeField } from './LinkedNoticeField';
import { PhotoField } from './PhotoField';
import { ReportFormLayout } from './ReportFormLayout';
import { ReportTextField } from './ReportTextField';

function CrimeReportForm(props: { localId?: string; linkedNoticeId?: string }) {
  const { t } = useTranslation();
  const draft = useReportDraft({ kind: 'crime', ...props });
  const { form } = draft;
  const isLinked = !!useWatch({ control: form.control, name: 'linkedNoticeId' });
  return (
    <ReportFormLayout
      draft={draft}
      title={t(isLinked ? 'reportForm.informationTitle' : 'reportForm.crimeTitle')}
      minTextLength={DESCRIPTION_LIMITS.min}
    >
      <UrgentCallNotice isCompact />
      <LinkedNoticeField form={form} />
      <Card>
        <ReportTextField
          form={form}
          label={t('reportForm.description')}
          placeholder={t('reportForm.crimePlaceholder')}
          limits={DESCRIPTION_LIMITS}
        />
      </Card>
      <EventCard form={form} />
      <Card>
        <PhotoField form={form} />
      </Card>
      <ContactCard form={form} />
    </ReportFormLayout>
  );
}

export function CrimeReportScreen({ route: { params } }: StackScreenProps<'CrimeReport'>) {
  return <CrimeReportForm key={params?.localId} {...params} />;
}
