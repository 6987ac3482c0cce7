import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useEmergencyNumbers } from '../../hooks/useEmergencyNumbers';
import { useLinks } from '../../hooks/useLinks';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { useWantedNotices } from '../../hooks/useWantedNotices';
import type { StackScreenProps } from '../../navigation/types';
import { NoticeDetails, NoticeDetailsSkeleton } from './NoticeDetails';

function CallPoliceButton() {
  const { t } = useTranslation();
  const { dialNumber } = useLinks();
  const [police] = useEmergencyNumbers();
  return (
    <Button
      variant="emergency"
      icon="call"
      label={t('notices.callPolice')}
      onPress={() => dialNumber(police.number)}
    />
  );
}

function ReportButton({ noticeId }: { noticeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('notices.reportInformation')}
      onPress={() => navigation.navigate('CrimeReport', { linkedNoticeId: noticeId })}
    />
  );
}

export function WantedNoticeScreen({ navigation, route }: StackScreenProps<'WantedNotice'>) {
  const { noticeId } = route.params;
  const { t } = useTranslation();
  const query = useWantedNotices();
  const pullToRefresh = usePullToRefresh(query.refetch);
  // Two pinned buttons in large text would leave little room for the notice.
  const isReportPinned = !useIsLargeText();
  const notice = query.data?.items.find(({ id }) => id === noticeId);

  const footer = notice && (
    <>
      <CallPoliceButton />
      {isReportPinned && <ReportButton noticeId={noticeId} />}
    </>
  );
  return (
    <Screen title={t(notice ? `notices.kind_${notice.kind}` : 'notices.title')} footer={footer}>
      <QueryContent
        query={query}
        skeleton={<NoticeDetailsSkeleton />}
        getEmptyState={() =>
          !notice && {
            icon: 'people',
            title: t('notices.inactive'),
            explanation: t('notices.inactiveHint'),
            action: {
              label: t('notices.showActive'),
              onPress: () => navigation.popTo('WantedNotices', undefined, { merge: true }),
            },
          }
        }
      >
        {() =>
          notice && (
            <ScreenScrollView pullToRefresh={pullToRefresh}>
              <NoticeDetails notice={notice} />
              {!isReportPinned && <ReportButton noticeId={noticeId} />}
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </Screen>
  );
}
