import * as z from 'zod';
import {proseMatcher} from '../search';

export const tipCardSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Image addresses are relative to the backend's. */
  thumbnailUrl: z.string(),
  cards: z.array(z.object({imageUrl: z.string(), text: z.string()})).min(1),
  published: z.boolean(),
  publishedAt: z.string(),
});
export type TipCard = z.infer<typeof tipCardSchema>;

export const QA_CATEGORIES = ['labor', 'tax'] as const;
export type QaCategory = (typeof QA_CATEGORIES)[number];

export const qaEntrySchema = z.object({
  id: z.string(),
  category: z.enum(QA_CATEGORIES),
  question: z.string(),
  lines: z.tuple([z.string(), z.string(), z.string()]),
  cautions: z.string(),
  published: z.boolean(),
  updatedAt: z.string(),
  /** The article of law that the answer rests on. */
  source: z.string().default(''),
  /** The day on which the law was last checked, as YYYY-MM-DD. */
  asOf: z.string().default(''),
});
export type QaEntry = z.infer<typeof qaEntrySchema>;

export interface QaFilter {
  category?: QaCategory;
  q?: string;
}

/** The one Q&A search, so that the phone offline and the server agree. */
export function filterQa(entries: QaEntry[], filter: QaFilter): QaEntry[] {
  const matches = proseMatcher(filter.q ?? '');
  return entries.filter(
    entry =>
      (!filter.category || entry.category === filter.category) &&
      matches([entry.question, ...entry.lines, entry.cautions]),
  );
}
