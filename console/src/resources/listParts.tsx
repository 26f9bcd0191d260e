import {Box, Chip} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {
  DataTable,
  DateField,
  List,
  SearchInput,
  useRecordContext,
  type DataTableProps,
} from 'react-admin';

interface ListProps extends Pick<DataTableProps, 'expand' | 'rowClick'> {
  /** The field whose highest value comes first. */
  orderBy: string;
  searchable?: boolean;
  children: ReactNode;
}

const SEARCH = [<SearchInput key="q" source="q" alwaysOn />];

export const RecordList = ({
  orderBy,
  searchable,
  children,
  ...table
}: ListProps): ReactElement => (
  <List
    sort={{field: orderBy, order: 'DESC'}}
    filters={searchable ? SEARCH : undefined}
    perPage={50}
    exporter={false}
    empty={false}>
    <DataTable bulkActionButtons={false} size="medium" {...table}>
      {children}
    </DataTable>
  </List>
);

export const Preview = ({src}: {src: string}): ReactElement => (
  <Box
    component="img"
    src={src}
    alt=""
    sx={{display: 'block', height: 40, borderRadius: 0.5}}
  />
);

export function Status(): ReactElement {
  return useRecordContext()?.published ? (
    <Chip size="small" color="primary" label="게시 중" />
  ) : (
    <Chip size="small" label="비공개" />
  );
}

export const KoreanTime = ({source}: {source: string}): ReactElement => (
  <DateField
    source={source}
    showTime
    locales="ko"
    options={{timeZone: 'Asia/Seoul', dateStyle: 'medium', timeStyle: 'short'}}
  />
);
