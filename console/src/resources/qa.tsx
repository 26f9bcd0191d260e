import QuestionAnswer from '@mui/icons-material/QuestionAnswer';
import {QA_CATEGORIES, qaDraftSchema, type QaCategory} from '@sba/core';
import type {ReactElement} from 'react';
import {
  DataTable,
  DateInput,
  RadioButtonGroupInput,
  TextInput,
  type ResourceProps,
} from 'react-admin';
import {DraftForm} from '../forms/DraftForm';
import {editPages} from '../forms/editPages';
import {PublishedInput} from '../forms/PublishedInput';
import {KoreanTime, RecordList, Status} from './listParts';

const CATEGORY_NAMES: Record<QaCategory, string> = {labor: '노무', tax: '세무'};
const CATEGORIES = QA_CATEGORIES.map(id => ({id, name: CATEGORY_NAMES[id]}));
const BLANK = {lines: ['', '', ''], published: false};

const QaForm = (): ReactElement => (
  <DraftForm schema={qaDraftSchema} blank={BLANK}>
    <RadioButtonGroupInput
      source="category"
      label="분야"
      choices={CATEGORIES}
    />
    <TextInput source="question" label="질문" />
    {['첫째', '둘째', '셋째'].map((place, index) => (
      <TextInput
        key={place}
        source={`lines.${index}`}
        label={`요약 ${place} 줄`}
      />
    ))}
    <TextInput source="cautions" label="주의할 점" multiline minRows={3} />
    <TextInput
      source="source"
      label="근거 법령 (선택)"
      helperText="예: 근로기준법 제55조"
    />
    <DateInput
      source="asOf"
      label="기준일 (선택)"
      helperText="법령을 마지막으로 확인한 날이에요."
    />
    <PublishedInput />
  </DraftForm>
);

export const qa: ResourceProps = {
  name: 'qa',
  options: {label: 'Q&A'},
  icon: QuestionAnswer,
  list: (
    <RecordList orderBy="updatedAt" searchable>
      <DataTable.Col
        source="category"
        label="분야"
        render={entry => CATEGORY_NAMES[entry.category as QaCategory]}
      />
      <DataTable.Col source="question" label="질문" />
      <DataTable.Col source="asOf" label="기준일" />
      <DataTable.Col source="published" label="상태" field={Status} />
      <DataTable.Col source="updatedAt" label="고친 때" field={KoreanTime} />
    </RecordList>
  ),
  ...editPages(QaForm),
};
