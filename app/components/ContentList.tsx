import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Content} from '../models/Content';
import type {ResourceState} from '../redux/useResource';
import {AwaitedContent} from './AwaitedContent';
import {Callout} from './Callout';
import {CardList, type RenderRow} from './CardList';

interface Props<Item> {
  source: ResourceState<Item[]>;
  /** The rows to show, where they are fewer than the source's. */
  items?: Item[];
  renderRow: RenderRow<Item>;
  controls?: ReactNode;
  empty: ReactElement;
}

/** Tips or Q&A from the backend, else the phone's copy, else a way to retry. */
export function ContentList<Item extends Content>({
  source,
  items = source.data ?? [],
  renderRow,
  controls,
  empty,
}: Props<Item>): ReactElement {
  const {t} = useTranslation('content');
  const {data, failure, failed, reload} = source;
  const banner = data && failure && (
    <Callout icon="wifi-off" text={t('offline.showingCopy')} />
  );
  return (
    <CardList
      items={items}
      keyOf={item => item.id}
      renderRow={renderRow}
      source={source}
      header={
        (controls || banner) && (
          <>
            {controls}
            {banner}
          </>
        )
      }
      empty={data ? empty : <AwaitedContent failed={failed} onRetry={reload} />}
    />
  );
}
