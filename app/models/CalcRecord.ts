import * as z from 'zod';
import {localRecordSchema} from './LocalRecord';

export const calcRecordSchema = localRecordSchema.extend({
  kind: z.enum(['pay', 'vat']),
  label: z.string(),
  updatedAt: z.string(),
});
export type CalcRecord = z.infer<typeof calcRecordSchema>;
