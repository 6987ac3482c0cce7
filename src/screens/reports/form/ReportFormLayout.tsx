import { useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import type { ReportDraft } from '../../../hooks/useReportDraft';
import { useReportsStore } from '../../../hooks/useReports';
import { useIsLargeText } from '../../../hooks/useTextWidth';
import { submitDraft } from '../../../reports/reportActions';
import type { ReportValues } from '../../../stores/reportRecord';
import { countCharacters } from '../../../utils/text';
import { useReportNavigation } from '../useReportNavigation';
import { WriteFailureNotice } from '../WriteFailureNotice';
import { DraftSavedMark, EarlierDraftNotice, LastAttemptNotice } from './DraftNotices';

interface SubmitProps {
  draft: ReportDraft;
  /** Submit is disabled while `text` is shorter. Every other rule is checked on press. */
  minTextLength?: number;
  /** Maps a service form's entered values to the answers that are sent. */
  toAnswers?: (answers: ReportValues['answers']) => Schemas['Answers'];
}

function SubmitButton({ draft, minTextLength = 0, toAnswers }: SubmitProps) {
  const { form, initialReport } = draft;
  const { t } = useTranslation();
  const { navigation } = useReportNavigation();
  const store = useReportsStore();
  const isLargeText = useIsLargeText();
  const [isBusy, setIsBusy] = useState(false);
  // Two presses can arrive before the busy state renders.
  const isSubmittingRef = useRef(false);
  const isTooShort = useWatch({
    control: form.control,
    name: 'text',
    compute: (text: string) => countCharacters(text) < minTextLength,
  });

  async function queueReport({ answers }: ReportValues) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setIsBusy(true);
    Keyboard.dismiss();
    const isQueued = await submitDraft(store, initialReport, toAnswers?.(answers));
    // After Back during the write, `replace` would remove the screen that is now on top.
    if (isQueued && navigation.isFocused()) {
      navigation.replace('ReportConfirmation', { localId: initialReport.localId });
    } else {
      isSubmittingRef.current = false;
      setIsBusy(false);
    }
  }

  const isReport = initialReport.kind === 'crime' || initialReport.kind === 'corruption';
  return (
    <Button
      icon="send"
      label={t(isReport && !isLargeText ? 'reportForm.submitReport' : 'reportForm.submit')}
      isBusy={isBusy}
      isDisabled={isTooShort}
      onPress={() => void form.handleSubmit(queueReport)()}
    />
  );
}

/** The screen around the fields of any report form: the draft's state, and Submit. */
export function ReportFormLayout(props: SubmitProps & { title: string; children: ReactNode }) {
  const { title, children, ...submitProps } = props;
  const { initialReport } = props.draft;
  const footer = (
    <>
      <WriteFailureNotice localId={initialReport.localId} />
      <SubmitButton {...submitProps} />
    </>
  );
  return (
    <Screen
      title={title}
      headerAction={<DraftSavedMark localId={initialReport.localId} />}
      footer={footer}
    >
      <ScreenScrollView>
        <EarlierDraftNotice report={initialReport} />
        <LastAttemptNotice report={initialReport} />
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
