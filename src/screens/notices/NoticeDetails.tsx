import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WantedNotice } from '../../api/wantedNotices';
import { AppText } from '../../components/AppText';
import { AuthorityName } from '../../components/AuthorityName';
import { Card, RowCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { RemoteImage } from '../../components/RemoteImage';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { ZoomableImage } from '../../components/ZoomableImage';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { radius, spacing } from '../../theme';
import { formatAge } from './formatAge';
import { PORTRAIT_ASPECT_RATIO } from './NoticeCard';

const PHOTO_SIZE = { width: 216, height: 216 / PORTRAIT_ASPECT_RATIO };

function TextCard({ title, text }: { title: string; text: string }) {
  return (
    <Card style={styles.textCard}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}

export function NoticeDetails({ notice }: { notice: WantedNotice }) {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter();
  const { birth_year: birthYear, last_seen_text: lastSeenText } = notice;
  return (
    <>
      <View style={styles.identity}>
        {notice.photo_url ? (
          <ZoomableImage
            url={notice.photo_url}
            label={t('notices.photo', { name: notice.full_name })}
            placeholderIcon="person"
            style={styles.photo}
          />
        ) : (
          <RemoteImage
            url={null}
            label={t('common.photoUnavailable')}
            placeholderIcon="person"
            style={styles.photo}
          />
        )}
        <View>
          <AppText role="heading" variant="title" align="center">
            {notice.full_name}
          </AppText>
          {birthYear !== null && (
            <AppText color="textSecondary" align="center">
              {formatAge(birthYear, t)}
            </AppText>
          )}
        </View>
      </View>
      {!!lastSeenText && <TextCard title={t('notices.lastSeen')} text={lastSeenText} />}
      <TextCard title={t('notices.description')} text={notice.description} />
      <RowCard>
        {birthYear !== null && (
          <DetailRow label={t('notices.birthYear')} value={String(birthYear)} />
        )}
        <DetailRow label={t('notices.issuedAt')} value={formatLongDate(notice.issued_at)} />
      </RowCard>
      <AuthorityName />
    </>
  );
}

export function NoticeDetailsSkeleton() {
  return (
    <>
      <View style={styles.identity}>
        <Skeleton {...PHOTO_SIZE} borderRadius={radius.sheet} />
        <Skeleton width="55%" height={24} />
      </View>
      <SkeletonRows rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  photo: { ...PHOTO_SIZE, borderRadius: radius.sheet },
  textCard: { gap: spacing.xs },
});
