import {districtCodeOf, provinceCodeOf} from '@sba/core';
import * as z from 'zod';
import {localRecordSchema, newRecord} from './LocalRecord';
import type {Place} from './Place';

export const savedRegionSchema = localRecordSchema.extend({
  sidoCode: z.string(),
  sigunguCode: z.string(),
  dongCode: z.string(),
  label: z.string(),
});
export type SavedRegion = z.infer<typeof savedRegionSchema>;

export function newSavedRegion({dongCode, label}: Place): SavedRegion {
  return {
    ...newRecord(),
    sidoCode: provinceCodeOf(dongCode),
    sigunguCode: districtCodeOf(dongCode),
    dongCode,
    label,
  };
}
