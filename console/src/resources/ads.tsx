import Campaign from '@mui/icons-material/Campaign';
import {AD_SCREENS, adDraftSchema} from '@sba/core';
import type {ReactElement} from 'react';
import {
  DataTable,
  NumberInput,
  TextInput,
  type ResourceProps,
} from 'react-admin';
import {DraftForm} from '../forms/DraftForm';
import {editPages} from '../forms/editPages';
import {PictureInput} from '../forms/PictureInput';
import {PublishedInput} from '../forms/PublishedInput';
import {Preview, RecordList, Status} from './listParts';

const BLANK = {dailyCap: 3, published: false};
const SCREEN_LINKS = AD_SCREENS.map(screen => `app://${screen}`).join(', ');

/** DateTimeInput would shift the value by the computer's own time zone. */
const MinuteInput = ({
  source,
  label,
  helperText,
}: Record<'source' | 'label' | 'helperText', string>): ReactElement => (
  <TextInput
    source={source}
    label={`${label} (한국 시간)`}
    helperText={helperText}
    type="datetime-local"
    slotProps={{inputLabel: {shrink: true}}}
  />
);

const AdForm = (): ReactElement => (
  <DraftForm schema={adDraftSchema} blank={BLANK}>
    <PictureInput
      source="imageUrl"
      label="배너"
      hint="960 × 150 픽셀이 알맞아요."
    />
    <TextInput
      source="altText"
      label="광고 문구"
      helperText="화면 읽기 프로그램이 배너 대신 읽어 줘요."
    />
    <TextInput
      source="linkUrl"
      label="연결 주소"
      helperText={`https:// 주소 또는 앱 화면: ${SCREEN_LINKS}`}
    />
    <MinuteInput
      source="startsAt"
      label="시작"
      helperText="비우면 바로 시작해요."
    />
    <MinuteInput
      source="endsAt"
      label="종료"
      helperText="비우면 내릴 때까지 보여요."
    />
    <NumberInput source="dailyCap" label="한 기기에 하루 최대 노출 수" />
    <PublishedInput />
  </DraftForm>
);

export const ads: ResourceProps = {
  name: 'ads',
  options: {label: '광고'},
  icon: Campaign,
  list: (
    <RecordList orderBy="published">
      <DataTable.Col
        label="배너"
        render={ad => <Preview src={ad.imageUrl} />}
      />
      <DataTable.Col source="altText" label="광고 문구" />
      <DataTable.Col
        source="startsAt"
        label="기간"
        render={({startsAt, endsAt}) =>
          startsAt || endsAt
            ? `${startsAt} ~ ${endsAt}`.replaceAll('T', ' ')
            : '상시'
        }
      />
      <DataTable.Col source="published" label="상태" field={Status} />
      <DataTable.NumberCol source="showings" label="노출" />
      <DataTable.NumberCol source="taps" label="클릭" />
      <DataTable.NumberCol source="reports" label="신고" />
    </RecordList>
  ),
  ...editPages(AdForm),
};
