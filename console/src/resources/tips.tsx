import ViewCarousel from '@mui/icons-material/ViewCarousel';
import {tipDraftSchema} from '@sba/core';
import type {ReactElement} from 'react';
import {
  ArrayInput,
  DataTable,
  SimpleFormIterator,
  TextInput,
  type ResourceProps,
} from 'react-admin';
import {DraftForm} from '../forms/DraftForm';
import {editPages} from '../forms/editPages';
import {PictureInput} from '../forms/PictureInput';
import {PublishedInput} from '../forms/PublishedInput';
import {KoreanTime, Preview, RecordList, Status} from './listParts';

const BLANK = {cards: [{imageUrl: '', text: ''}], published: false};

const TipForm = (): ReactElement => (
  <DraftForm schema={tipDraftSchema} blank={BLANK}>
    <TextInput source="title" label="제목" />
    <ArrayInput source="cards" label="카드">
      <SimpleFormIterator disableClear getItemLabel={index => `${index + 1}`}>
        <PictureInput
          source="imageUrl"
          label="카드 이미지"
          hint="정사각형이 알맞아요."
        />
        <TextInput source="text" label="카드 글" multiline minRows={2} />
      </SimpleFormIterator>
    </ArrayInput>
    <PictureInput
      source="thumbnailUrl"
      label="목록 이미지"
      hint="없으면 첫 카드의 이미지를 써요."
      optional
    />
    <PublishedInput />
  </DraftForm>
);

export const tips: ResourceProps = {
  name: 'tips',
  options: {label: '팁'},
  icon: ViewCarousel,
  list: (
    <RecordList orderBy="updatedAt" searchable>
      <DataTable.Col
        label="이미지"
        render={tip => (
          <Preview src={tip.thumbnailUrl || tip.cards[0].imageUrl} />
        )}
      />
      <DataTable.Col source="title" label="제목" />
      <DataTable.Col label="카드" render={tip => `${tip.cards.length}장`} />
      <DataTable.Col source="published" label="상태" field={Status} />
      <DataTable.Col source="updatedAt" label="고친 때" field={KoreanTime} />
    </RecordList>
  ),
  ...editPages(TipForm),
};
