import { Box, Link } from '@mui/material';
import type { MouseEvent, ReactNode } from 'react';
import {
  DataTable,
  LinkBase,
  Pagination,
  useCreatePath,
  useResourceDefinition,
  type RaRecord,
} from 'react-admin';

export interface Column<Item> {
  label: string;
  render: (record: Item) => ReactNode;
  /** Takes the spare width and wraps; other columns stay on one line. */
  isWide?: boolean;
}

/** The list's current page. The first column links to the record's page, if the resource has one. */
export function RecordTable<Item extends RaRecord>({ columns }: { columns: Column<Item>[] }) {
  const { name: resource, hasEdit, hasShow } = useResourceDefinition();
  const createPath = useCreatePath();
  const pageType = hasShow ? 'show' : hasEdit && 'edit';

  function renderCell(record: Item, column: Column<Item>) {
    if (!pageType || column !== columns[0]) {
      return column.render(record);
    }
    return (
      <Link
        component={LinkBase}
        to={createPath({ resource, id: record.id, type: pageType })}
        onClick={(event: MouseEvent) => event.stopPropagation()}
        underline="hover"
        color="textPrimary"
        sx={{ fontWeight: 500 }}
      >
        {column.render(record)}
      </Link>
    );
  }

  return (
    <>
      <Box sx={{ overflowX: 'auto' }}>
        <DataTable<Item>
          bulkActionButtons={false}
          rowClick={pageType ?? false}
          hover={Boolean(pageType)}
        >
          {columns.map(column => (
            <DataTable.Col<Item>
              key={column.label}
              label={column.label}
              render={record => renderCell(record, column)}
              sx={
                column.isWide
                  ? { minWidth: 180, overflowWrap: 'anywhere' }
                  : { width: '1%', whiteSpace: 'nowrap' }
              }
            />
          ))}
        </DataTable>
      </Box>
      <Pagination rowsPerPageOptions={[25, 50, 100]} />
    </>
  );
}
