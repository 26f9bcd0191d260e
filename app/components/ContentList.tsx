import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListRenderItem} from 'react-native';
import type {Content} from '../models/Content';
import type {ResourceState} from '../redux/useResource';
import {AwaitedContent} from './AwaitedContent';
import {Callout} from './Callout';
import {CardList} from './CardList';

interface Props<Item> {
  source: ResourceState<Item[]>;
  /** The rows to show, where they are fewer than the source's. */
  items?: Item[];
  renderItem: ListRenderItem<Item>;
  controls?: ReactNode;
  empty: ReactElement;
}

/** Tips or Q&A from the backend, else the phone's copy, else a way to retry. */
export function ContentList<Item extends Content>({
  source,
  items = source.data ?? [],
  renderItem,
  controls,
  empty,
}: Props<Item>): ReactElement {
  const {t} = useTranslation('content');
  const {data, failure, loading, reload} = source;
  const banner = data && failure && (
    <Callout icon="wifi-off" text={t('offline.showingCopy')} />
  );
  return (
    <CardList
      items={items}
      renderItem={renderItem}
      source={source}
      header={
        (controls || banner) && (
          <>
            {controls}
            {banner}
          </>
        )
      }
      empty={
        data ? (
          empty
        ) : (
          <AwaitedContent
            failed={Boolean(failure) && !loading}
            onRetry={reload}
          />
        )
      }
    />
  );
}
