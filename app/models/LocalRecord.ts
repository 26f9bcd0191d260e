import {v4 as uuid} from 'uuid';
import * as z from 'zod';

export const localRecordSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
});
export type LocalRecord = z.infer<typeof localRecordSchema>;

export function newRecord(): LocalRecord {
  return {id: uuid(), createdAt: new Date().toISOString()};
}
