import type {QaDraft} from '@sba/core';

/** The day of the statutes' text that the answers were written from. */
export const STATUTE_DAY = '2026-06-08';
/** For answers that take in notices and bills published since. */
export const NOVEMBER_CHECK = '2026-11-21';

/** Ids are kept in users' bookmarks, so they never change. */
export interface StarterEntry extends Omit<QaDraft, 'published' | 'asOf'> {
  id: string;
  asOf?: string;
}

export interface StarterTip {
  id: string;
  title: string;
  cards: [picture: string, text: string][];
}
