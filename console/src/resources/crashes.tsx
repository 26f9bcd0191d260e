import BugReport from '@mui/icons-material/BugReport';
import {Box} from '@mui/material';
import type {ReactElement} from 'react';
import {DataTable, useRecordContext, type ResourceProps} from 'react-admin';
import {KoreanTime, RecordList} from './listParts';

function StackTrace(): ReactElement {
  return (
    <Box
      component="pre"
      sx={{whiteSpace: 'pre-wrap', overflowWrap: 'anywhere'}}>
      {useRecordContext()?.stack}
    </Box>
  );
}

export const crashes: ResourceProps = {
  name: 'crashes',
  options: {label: '앱 오류'},
  icon: BugReport,
  list: (
    <RecordList orderBy="lastSeen" expand={StackTrace} rowClick="expand">
      <DataTable.Col source="kind" label="종류" />
      <DataTable.NumberCol source="crashes" label="횟수" />
      <DataTable.NumberCol source="installs" label="기기 수" />
      <DataTable.Col source="firstSeen" label="처음" field={KoreanTime} />
      <DataTable.Col source="lastSeen" label="마지막" field={KoreanTime} />
    </RecordList>
  ),
};
