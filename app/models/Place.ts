import * as z from 'zod';

/** A neighbourhood as screens hand it on: its code and its full path. */
export const placeSchema = z.object({dongCode: z.string(), label: z.string()});
export type Place = z.infer<typeof placeSchema>;
