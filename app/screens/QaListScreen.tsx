import {
  filterQa,
  QA_CATEGORIES,
  type QaCategory,
  type QaEntry,
} from '@sba/core';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ContentList} from '../components/ContentList';
import {ListCard} from '../components/ListCard';
import {SearchField} from '../components/SearchField';
import {Segments} from '../components/Segments';
import {StateMessage} from '../components/StateMessage';
import type {ScreenProps} from '../models/Routes';
import {useResource} from '../redux/useResource';

export function QaListScreen({
  navigation,
}: ScreenProps<'QaList'>): ReactElement {
  const {t} = useTranslation('content');
  const entries = useResource('qaList');
  const [category, setCategory] = useState<QaCategory>();
  const [typed, setTyped] = useState('');
  const q = useDeferredValue(typed);
  const matches = useMemo(
    () => filterQa(entries.data ?? [], {category, q}),
    [entries.data, category, q],
  );

  const renderRow = useCallback(
    (item: QaEntry) => (
      <ListCard
        title={item.question}
        detail={t(`qa.categories.${item.category}`)}
        onPress={() => navigation.navigate('QaDetail', {qaId: item.id})}
      />
    ),
    [navigation, t],
  );

  function showAll(): void {
    setCategory(undefined);
    setTyped('');
  }

  return (
    <ContentList
      source={entries}
      items={matches}
      controls={
        <>
          <SearchField
            label={t('qa.search')}
            value={typed}
            onChange={setTyped}
          />
          <Segments
            label={t('qa.category')}
            options={[undefined, ...QA_CATEGORIES].map(value => ({
              value,
              label: t(`qa.categories.${value ?? 'all'}`),
            }))}
            value={category}
            onChange={setCategory}
          />
        </>
      }
      renderRow={renderRow}
      empty={
        entries.data?.length ? (
          <StateMessage
            icon="magnify"
            title={t('qa.noMatch')}
            hint={t('qa.noMatchHint')}
            action={{label: t('qa.showAll'), onPress: showAll}}
          />
        ) : (
          <StateMessage
            icon="comment-question-outline"
            title={t('qa.empty')}
            hint={t('qa.emptyHint')}
          />
        )
      }
    />
  );
}
