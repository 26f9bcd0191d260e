import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BookmarkType} from '../models/Bookmark';
import {
  CONTENT_RESOURCES,
  titleOf,
  type Content,
  type ContentByType,
} from '../models/Content';
import {newRecord} from '../models/LocalRecord';
import {useAppSelector} from '../redux/hooks';
import {bookmarks} from '../redux/slices/bookmarks';
import {useDelete} from '../redux/useDelete';
import {useResource} from '../redux/useResource';
import {useSave} from '../redux/useSave';
import {AwaitedContent} from './AwaitedContent';
import {IconAction} from './IconAction';
import {useNotify} from './Notices';
import {Page} from './Page';
import {StateMessage} from './StateMessage';
import {useHeaderActions} from './useHeaderActions';

interface Props<Type extends BookmarkType> {
  type: Type;
  id: string;
  children: (item: ContentByType[Type]) => ReactElement;
}

/** Finds one tip or Q&A entry, online or off, and gives it a bookmark toggle. */
export function ContentDetail<Type extends BookmarkType>({
  type,
  id,
  children,
}: Props<Type>): ReactElement {
  const {t} = useTranslation('content');
  const navigation = useNavigation();
  const save = useSave();
  const notify = useNotify();
  const deleteRecord = useDelete();
  const list = useResource(CONTENT_RESOURCES[type].list);
  const single = useResource(CONTENT_RESOURCES[type].single, id);
  const bookmark = useAppSelector(state =>
    state.bookmarks.items.find(
      ({targetType, targetId}) => targetType === type && targetId === id,
    ),
  );

  const listed: Content[] = list.data ?? [];
  const gone = bookmark?.gone || single.failure === 'gone';
  const item = gone
    ? undefined
    : (listed.find(content => content.id === id) ?? single.data);

  async function toggleBookmark(content: Content): Promise<void> {
    if (bookmark) {
      notify(null);
      await save(bookmarks.actions.remove(bookmark.id));
      return;
    }
    const added = bookmarks.actions.put({
      ...newRecord(),
      targetType: type,
      targetId: id,
      title: titleOf(content),
      gone: false,
    });
    if (await save(added)) {
      notify({message: t('bookmark.added')});
    }
  }

  useHeaderActions(
    item && (
      <IconAction
        icon={bookmark ? 'bookmark' : 'bookmark-outline'}
        label={t(bookmark ? 'bookmark.remove' : 'bookmark.add')}
        active={Boolean(bookmark)}
        onPress={() => toggleBookmark(item)}
      />
    ),
  );

  if (item) {
    return children(item as ContentByType[Type]);
  }
  return (
    <Page>
      {gone ? (
        <StateMessage
          icon="file-remove-outline"
          title={t('gone.title')}
          hint={bookmark?.title ?? t('gone.hint')}
          action={
            bookmark && {
              label: t('bookmark.remove'),
              onPress() {
                navigation.goBack();
                deleteRecord(bookmarks.actions, bookmark);
              },
            }
          }
        />
      ) : (
        <AwaitedContent
          failed={single.failed && !list.loading}
          onRetry={single.reload}
        />
      )}
    </Page>
  );
}
