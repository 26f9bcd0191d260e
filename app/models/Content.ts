import type {QaEntry, TipCard} from '@sba/core';

export interface ContentByType {
  tip: TipCard;
  qa: QaEntry;
}
export type Content = TipCard | QaEntry;

/** The resources that hold each type of content: all of it, and one item. */
export const CONTENT_RESOURCES = {
  tip: {list: 'tips', single: 'tip'},
  qa: {list: 'qaList', single: 'qaEntry'},
} as const;

export const titleOf = (content: Content): string =>
  'title' in content ? content.title : content.question;
