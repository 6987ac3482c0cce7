import { Button, Card, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import {
  FilterLiveForm,
  LinkBase,
  ListBase,
  SelectInput,
  TextInput,
  useListContext,
  useResourceDefinition,
  type RaRecord,
} from 'react-admin';
import { t } from '../i18n';
import { Icon } from './Icon';
import { PageHeader, useResourceName } from './Page';
import { RecordTable, type Column } from './RecordTable';
import { ErrorState, LoadingState, Outcome } from './states';

interface RecordListProps<Item> {
  columns: Column<Item>[];
  filters?: ReactNode;
  hasSearch?: boolean;
  refetchIntervalMs?: number;
}

export function RecordList<Item extends RaRecord>({
  columns,
  filters,
  hasSearch = true,
  refetchIntervalMs,
}: RecordListProps<Item>) {
  const resource = useResourceName();
  return (
    <ListBase
      perPage={25}
      debounce={250}
      queryOptions={{ refetchInterval: refetchIntervalMs, onError: () => undefined }}
    >
      <PageHeader
        title={t(`${resource}.title`)}
        subtitle={t(`${resource}.hint`)}
        actions={<CreateButton />}
      />
      <Card>
        <FilterLiveForm>
          <Stack
            direction="row"
            role="search"
            sx={{
              flexWrap: 'wrap',
              alignItems: 'center',
              gap: 2,
              p: 2,
              borderBottom: 1,
              borderColor: 'divider',
              '& > .ra-input': { flex: '0 1 180px', minWidth: 0, m: 0 },
            }}
          >
            {hasSearch && (
              <TextInput
                source="q"
                type="search"
                label={t('action.search')}
                helperText={false}
                style={{ flex: '1 1 280px' }}
                slotProps={{ htmlInput: { maxLength: 200, autoComplete: 'off' } }}
              />
            )}
            {filters}
          </Stack>
        </FilterLiveForm>
        <ListContent columns={columns} />
      </Card>
    </ListBase>
  );
}

interface SelectFilterProps {
  source: string;
  label: string;
  choices: { id: string; name: string }[];
}

export function SelectFilter(props: SelectFilterProps) {
  return (
    <SelectInput {...props} translateChoice={false} emptyText={t('list.all')} helperText={false} />
  );
}

function CreateButton() {
  const resource = useResourceName();
  return (
    useResourceDefinition().hasCreate && (
      <Button
        variant="contained"
        component={LinkBase}
        to={`/${resource}/create`}
        startIcon={<Icon name="add" />}
      >
        {t('action.add')}
      </Button>
    )
  );
}

function EmptyState() {
  const list = useListContext();
  const { hasCreate } = useResourceDefinition();
  if (Object.keys(list.filterValues as object).length > 0) {
    return (
      <Outcome
        icon="search"
        title={t('list.no_matches')}
        text={t('list.no_matches_text')}
        action={
          <Button variant="outlined" onClick={() => list.setFilters({})}>
            {t('list.clear_filters')}
          </Button>
        }
      />
    );
  }
  return (
    <Outcome
      icon="file-tray"
      title={t('list.empty')}
      text={t(hasCreate ? 'list.empty_add_text' : 'list.empty_wait_text')}
      action={<CreateButton />}
    />
  );
}

function ListContent<Item extends RaRecord>({ columns }: Pick<RecordListProps<Item>, 'columns'>) {
  const { data, error, refetch } = useListContext<Item>();

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!data) {
    return <LoadingState />;
  }
  return data.length === 0 ? <EmptyState /> : <RecordTable columns={columns} />;
}
