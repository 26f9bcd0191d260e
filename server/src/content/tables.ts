import type {QaCategory} from '@sba/core';

export interface EditedRow {
  id: string;
  /** Rises with each edit, so that a save over a newer one is refused. */
  version: number;
}

export interface TipRow extends EditedRow {
  title: string;
  /** Empty where the first card's image stands in. */
  thumbnailUrl: string;
  /** JSON: `[{imageUrl, text}]`. */
  cards: string;
  published: 0 | 1;
  /** When it was first published. */
  publishedAt: string | null;
  updatedAt: string;
}

export interface QaRow extends EditedRow {
  category: QaCategory;
  question: string;
  /** JSON: three strings. */
  lines: string;
  cautions: string;
  source: string;
  asOf: string;
  published: 0 | 1;
  createdAt: string;
  updatedAt: string;
}

/** The id is the year. */
export interface RatesRow extends EditedRow {
  /** JSON: a RatesConfig. */
  config: string;
  checkedOn: string;
  /** 0 while the row is still a release's own set. */
  edited: 0 | 1;
}

export interface ImageRow {
  id: string;
  contentType: string;
  bytes: Buffer;
}

/** Times are ISO strings in UTC. */
export interface ContentTables {
  image: ImageRow;
  tip: TipRow;
  qa: QaRow;
  rates: RatesRow;
  /** Every starter item that was ever loaded, whether or not it is still there. */
  starterItem: {id: string};
  editorSession: {id: string; expiresAt: string};
}
