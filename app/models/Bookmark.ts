import * as z from 'zod';
import {localRecordSchema} from './LocalRecord';

export const bookmarkSchema = localRecordSchema.extend({
  targetType: z.enum(['tip', 'qa']),
  targetId: z.string(),
  /** Kept, so that a bookmark can say what is gone. */
  title: z.string(),
  /** The backend's last word was that it no longer has the item. */
  gone: z.boolean().default(false),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;
export type BookmarkType = Bookmark['targetType'];
