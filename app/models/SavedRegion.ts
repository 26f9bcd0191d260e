import * as z from 'zod';
import {localRecordSchema} from './LocalRecord';

export const savedRegionSchema = localRecordSchema.extend({
  sidoCode: z.string(),
  sigunguCode: z.string(),
  dongCode: z.string(),
  label: z.string(),
});
export type SavedRegion = z.infer<typeof savedRegionSchema>;
