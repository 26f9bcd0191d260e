import * as z from 'zod';

const rate = (max: number): z.ZodNumber => z.number().positive().max(max);
const won = z.int().positive();

export const PROVISIONAL_FIELDS = [
  'minimumWage',
  'pensionRate',
  'healthRate',
  'careRateOfHealth',
  'employmentRate',
  'withholdingRate',
  'cardCreditRate',
  'cardCreditCap',
] as const;

/** The bounds catch a percentage typed where a fraction belongs. */
export const ratesConfigSchema = z.object({
  year: z.int().min(2020).max(2100),
  minimumWage: won.min(5_000).max(100_000),
  weeksPerMonth: z.number().min(4).max(4.5),
  pensionRate: rate(0.15),
  healthRate: rate(0.1),
  careRateOfHealth: rate(0.5),
  employmentRate: rate(0.05),
  withholdingRate: rate(0.1),
  pensionLimits: z
    .array(
      z
        .object({from: z.iso.date(), floor: won, ceiling: won})
        .refine(limit => limit.floor < limit.ceiling, {path: ['ceiling']}),
    )
    .min(1),
  cardCreditRate: z.number().nonnegative().max(0.05),
  cardCreditCap: z.int().nonnegative().max(100_000_000),
  checkedOn: z.iso.date(),
  provisional: z.array(z.enum(PROVISIONAL_FIELDS)),
});
export type RatesConfig = z.infer<typeof ratesConfigSchema>;
