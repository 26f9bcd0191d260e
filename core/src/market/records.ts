import * as z from 'zod';

const count = z.int().nonnegative();
const calendarDate = z.iso.date();

export const regionSchema = z.object({
  code: z.string(),
  level: z.literal([1, 2, 3]),
  parentCode: z.string().nullable(),
  name: z.string(),
  /** Province, district and dong, on search results only. */
  path: z.string().optional(),
  /** Set on the made-up places that stand in until there is real data. */
  sample: z.boolean().optional(),
});
export type Region = z.infer<typeof regionSchema>;

export const categorySchema = z.object({
  mainCode: z.string(),
  mainName: z.string(),
  subCode: z.string(),
  subName: z.string(),
});
export type Category = z.infer<typeof categorySchema>;

const sectorSchema = z.object({code: z.string(), name: z.string(), count});
export type Sector = z.infer<typeof sectorSchema>;

const shopSchema = z.object({name: z.string(), address: z.string()});
export type Shop = z.infer<typeof shopSchema>;

const subCategorySchema = categorySchema.extend({
  count,
  /** Present on rare types only. */
  shops: z.array(shopSchema).optional(),
});
export type SubCategory = z.infer<typeof subCategorySchema>;

export const marketSnapshotSchema = z.object({
  dongCode: z.string(),
  /** The last day of the source's data month. */
  dataDate: calendarDate,
  totalStores: count,
  sectors: z.array(sectorSchema),
  subCategories: z.array(subCategorySchema),
  fetchedAt: z.string(),
  /** Due for renewal, but the source could not supply a new one in time. */
  stale: z.boolean().default(false),
  sample: z.boolean().default(false),
});
export type MarketSnapshot = z.infer<typeof marketSnapshotSchema>;

/** The body of a 202 answer. */
export const buildProgressSchema = z.object({
  pagesDone: count,
  pagesTotal: count,
});
export type BuildProgress = z.infer<typeof buildProgressSchema>;

export const districtSchema = z.object({
  dataDate: calendarDate,
  totalStores: count,
  dongs: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      totalStores: count,
      counts: z.record(z.string(), count),
    }),
  ),
});
export type District = z.infer<typeof districtSchema>;

/** A business type with this many stores or fewer in a dong is rare there. */
export const RARE_MAX_STORES = 2;

export const provinceCodeOf = (code: string): string => code.slice(0, 2);
export const districtCodeOf = (code: string): string => code.slice(0, 5);

/** Joins region names; Sejong's only district repeats its province's name. */
export function regionPath(names: string[]): string {
  return names.filter((name, index) => name !== names[index - 1]).join(' ');
}
