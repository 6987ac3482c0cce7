import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useWantedNotices } from '../../../hooks/useWantedNotices';
import type { ReportFieldsProps } from './fieldProps';

function LinkedNoticeCard({ noticeId, onUnlink }: { noticeId: string; onUnlink: () => void }) {
  const { t } = useTranslation();
  const notice = useWantedNotices().data?.items.find(({ id }) => id === noticeId);
  const caption = t('reportForm.linkedNotice');
  return (
    <RowCard>
      <ListRow
        icon="person"
        title={notice?.full_name ?? caption}
        subtitle={notice && caption}
        trailing={
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('reportForm.unlinkNotice')}
            onPress={onUnlink}
          />
        }
      />
    </RowCard>
  );
}

export function LinkedNoticeField({ form }: ReportFieldsProps) {
  const { field } = useController({ control: form.control, name: 'linkedNoticeId' });
  return (
    !!field.value && <LinkedNoticeCard noticeId={field.value} onUnlink={() => field.onChange('')} />
  );
}
