import Percent from '@mui/icons-material/Percent';
import {Alert} from '@mui/material';
import {
  fromPercent,
  PROVISIONAL_FIELDS,
  ratesDraftSchema,
  toPercent,
  type RatesConfig,
  type Stored,
} from '@sba/core';
import type {ReactElement} from 'react';
import {
  ArrayInput,
  CheckboxGroupInput,
  DataTable,
  DateInput,
  NumberInput,
  SimpleFormIterator,
  useGetList,
  useRecordContext,
  type ResourceProps,
} from 'react-admin';
import {DraftForm} from '../forms/DraftForm';
import {editPages} from '../forms/editPages';
import {RecordList} from './listParts';

type Field = (typeof PROVISIONAL_FIELDS)[number];

const FIELDS: Record<Field, {name: string; unit: '원' | '%'; hint: string}> = {
  minimumWage: {name: '최저임금', unit: '원', hint: '시급'},
  pensionRate: {name: '국민연금', unit: '%', hint: '근로자 부담분'},
  healthRate: {name: '건강보험', unit: '%', hint: '근로자 부담분'},
  careRateOfHealth: {
    name: '장기요양',
    unit: '%',
    hint: '건강보험료에 대한 비율',
  },
  employmentRate: {name: '고용보험', unit: '%', hint: '근로자 부담분'},
  withholdingRate: {
    name: '사업소득 원천징수',
    unit: '%',
    hint: '지방소득세 포함',
  },
  cardCreditRate: {
    name: '카드 매출 공제율',
    unit: '%',
    hint: '그해 매출에 적용',
  },
  cardCreditCap: {name: '카드 매출 공제 한도', unit: '원', hint: '한 해 합계'},
};
const CHOICES = PROVISIONAL_FIELDS.map(id => ({id, name: FIELDS[id].name}));

const AS_PERCENT = {
  format: (rate: unknown) => (typeof rate === 'number' ? toPercent(rate) : ''),
  parse: (typed: string) => (typed === '' ? null : fromPercent(Number(typed))),
};

function RatesForm({blank = {}}: {blank?: object}): ReactElement {
  const isStored = useRecordContext()?.id !== undefined;
  return (
    <DraftForm schema={ratesDraftSchema} blank={blank}>
      <Alert severity="info" sx={{mb: 2}}>
        저장하면 앱의 계산기에 반영되고, 확인일은 오늘로 바뀌어요.
      </Alert>
      <NumberInput source="year" label="연도" readOnly={isStored} />
      {PROVISIONAL_FIELDS.map(field => {
        const {name, unit, hint} = FIELDS[field];
        return (
          <NumberInput
            key={field}
            source={field}
            label={`${name} (${unit})`}
            helperText={hint}
            {...(unit === '%' && AS_PERCENT)}
          />
        );
      })}
      <NumberInput source="weeksPerMonth" label="한 달의 주 수" />
      <ArrayInput source="pensionLimits" label="국민연금 기준소득월액">
        <SimpleFormIterator inline disableClear disableReordering>
          <DateInput source="from" label="적용 시작일" />
          <NumberInput source="floor" label="하한 (원)" />
          <NumberInput source="ceiling" label="상한 (원)" />
        </SimpleFormIterator>
      </ArrayInput>
      <CheckboxGroupInput
        source="provisional"
        label="아직 확정되지 않은 값"
        helperText="고른 값은 앱에 잠정으로 표시돼요."
        choices={CHOICES}
      />
    </DraftForm>
  );
}

/** A new year starts from the latest one, with every figure still provisional. */
function NextYearForm(): ReactElement | null {
  const {data, isPending} = useGetList<Stored<RatesConfig>>(
    'rates',
    {sort: {field: 'year', order: 'DESC'}},
    {refetchOnWindowFocus: false, refetchOnReconnect: false},
  );
  const latest = data?.[0];
  const blank = latest
    ? {...latest, year: latest.year + 1, provisional: PROVISIONAL_FIELDS}
    : {provisional: []};
  return isPending ? null : <RatesForm blank={blank} />;
}

export const rates: ResourceProps = {
  name: 'rates',
  options: {label: '요율'},
  icon: Percent,
  list: (
    <RecordList orderBy="year">
      <DataTable.Col source="year" label="연도" />
      <DataTable.NumberCol source="minimumWage" label="최저임금 (원)" />
      <DataTable.Col
        label="아직 확정되지 않은 값"
        render={({provisional}) =>
          provisional.map((field: Field) => FIELDS[field].name).join(', ') ||
          '없음'
        }
      />
      <DataTable.Col source="checkedOn" label="확인일" />
    </RecordList>
  ),
  create: editPages(NextYearForm).create,
  edit: editPages(RatesForm).edit,
};
