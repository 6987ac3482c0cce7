import { Box, Button, Card, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useRequireAccess } from 'react-admin';
import type { Schemas } from '../../../../src/api/types';
import { sendRequest } from '../../api/client';
import { Badge } from '../../components/Badge';
import { DetailList } from '../../components/DetailList';
import { Icon } from '../../components/Icon';
import { Columns, PageHeader, Section } from '../../components/Page';
import { ErrorState, LoadingState } from '../../components/states';
import { localizeText, t } from '../../i18n';
import { DOCUMENT_TYPE_LABELS } from '../../i18n/enumLabels';
import { formatCount, formatDateTime } from '../../i18n/format';
import { ImportDialog } from './ImportDialog';
import { ViolationPhotoUpload } from './ViolationPhotoUpload';

type Dataset = Schemas['Dataset'];

function renderUpdateTime(updatedAt: string | null) {
  return updatedAt ? (
    formatDateTime(updatedAt)
  ) : (
    <Badge tone="warning" label={t('datasets.never_imported')} />
  );
}

function DatasetSection({ dataset }: { dataset: Dataset }) {
  const [isImporting, setIsImporting] = useState(false);
  return (
    <Section title={dataset.title}>
      <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 2 }}>
        <Box sx={{ flex: '1 1 320px' }}>
          <DetailList
            minWidth={150}
            details={[
              { label: t('datasets.row_count'), value: formatCount(dataset.row_count) },
              { label: t('datasets.updated_at'), value: renderUpdateTime(dataset.updated_at) },
            ]}
          />
        </Box>
        <Button
          variant="contained"
          startIcon={<Icon name="cloud-upload-outline" />}
          onClick={() => setIsImporting(true)}
        >
          {t('datasets.import')}
        </Button>
      </Stack>
      {dataset.lists.length > 0 && (
        <Box sx={{ mt: 2, pt: 2, borderTop: 1, borderColor: 'divider' }}>
          <DetailList
            minWidth={220}
            details={dataset.lists.map(list => ({
              label: localizeText(DOCUMENT_TYPE_LABELS[list.doc_type]),
              value: (
                <>
                  {formatCount(list.row_count)}
                  <Typography
                    component="span"
                    variant="caption"
                    color="textSecondary"
                    sx={{ display: 'block' }}
                  >
                    {renderUpdateTime(list.updated_at)}
                  </Typography>
                </>
              ),
            }))}
          />
        </Box>
      )}
      {isImporting && <ImportDialog dataset={dataset} onClose={() => setIsImporting(false)} />}
    </Section>
  );
}

export function DatasetsPage() {
  const { isPending } = useRequireAccess({ resource: 'datasets', action: 'list' });
  const { data, error, refetch } = useQuery({
    queryKey: ['datasets'],
    queryFn: () => sendRequest<{ items: Dataset[] }>({ url: '/datasets' }),
    enabled: !isPending,
  });
  return (
    <>
      <PageHeader title={t('datasets.title')} subtitle={t('datasets.hint')} />
      <Columns aside={<ViolationPhotoUpload />}>
        {data ? (
          data.items.map(dataset => <DatasetSection key={dataset.name} dataset={dataset} />)
        ) : (
          <Card>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Card>
        )}
      </Columns>
    </>
  );
}
