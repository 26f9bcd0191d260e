import {bookmarkSchema} from '../../models/Bookmark';
import {createRecordList} from './recordList';

export const bookmarks = createRecordList('bookmarks', bookmarkSchema);
