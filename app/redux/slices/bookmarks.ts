import {
  createNextState,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {bookmarkSchema, type Bookmark} from '../../models/Bookmark';
import {CONTENT_RESOURCES, titleOf, type Content} from '../../models/Content';
import type {ResourceRef} from '../../services/resources';
import {createRecordList} from './recordList';
import {resourceQueries} from './resourceQueries';

interface BackendAnswer {
  asked: ResourceRef;
  found: Content[];
}

const {fetched} = resourceQueries.endpoints;

/** A cached copy or a failed request is no answer. */
function answerIn(action: UnknownAction): BackendAnswer | null {
  if (fetched.matchFulfilled(action)) {
    const found = [action.payload].flat() as Content[];
    return {asked: action.meta.arg.originalArgs, found};
  }
  if (fetched.matchRejected(action) && action.payload === 'gone') {
    const asked = action.meta.arg.originalArgs;
    // A 404 for a whole list says nothing about its items.
    return asked.id ? {asked, found: []} : null;
  }
  return null;
}

function isAbout({name, id}: ResourceRef, bookmark: Bookmark): boolean {
  const {list, single} = CONTENT_RESOURCES[bookmark.targetType];
  return name === list || (name === single && id === bookmark.targetId);
}

const records = createRecordList('bookmarks', bookmarkSchema);

/** Keeps each bookmark's title and `gone` in step with the backend. */
const reducer: Reducer<{items: Bookmark[]}> = (previous, action) => {
  const state = records.reducer(previous, action);
  const answer = answerIn(action);
  if (!answer) {
    return state;
  }
  const found = new Map(answer.found.map(item => [item.id, item]));
  return createNextState(state, ({items}) => {
    for (const bookmark of items.filter(item => isAbout(answer.asked, item))) {
      const target = found.get(bookmark.targetId);
      bookmark.gone = !target;
      bookmark.title = target ? titleOf(target) : bookmark.title;
    }
  });
};

export const bookmarks = {...records, reducer};
