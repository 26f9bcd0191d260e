import * as z from 'zod';

/** A neighbourhood as screens hand it on: its code and its full path. */
export const placeSchema = z.object({dongCode: z.string(), label: z.string()});
export type Place = z.infer<typeof placeSchema>;

/** The last word of the path: a dong's name has no spaces. */
export const dongNameOf = ({label}: Place): string =>
  label.slice(label.lastIndexOf(' ') + 1);

/** The province and district. */
export const districtPathOf = (place: Place): string =>
  place.label.slice(0, -dongNameOf(place).length).trim();
