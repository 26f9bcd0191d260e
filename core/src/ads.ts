import * as z from 'zod';
import {isPrintable} from './printable';

/** Screens of the app that an ad may open, linked as `app://<name>`. */
export const AD_SCREENS = [
  'market',
  'calculators',
  'pay',
  'vat',
  'tips',
  'qa',
] as const;
export type AdScreen = (typeof AD_SCREENS)[number];

export function adScreenOf(linkUrl: string): AdScreen | undefined {
  return AD_SCREENS.find(screen => linkUrl === `app://${screen}`);
}

export const adLinkSchema = z
  .string()
  .max(2000)
  .refine(
    link =>
      adScreenOf(link) !== undefined ||
      /^https:\/\/[^\s/?#@\\]+([/?#]\S*)?$/.test(link),
    'must be an https address or a screen of the app',
  );

export const adSchema = z.object({
  id: z.string(),
  imageUrl: z.string(),
  linkUrl: adLinkSchema,
  altText: z.string(),
});
export type Ad = z.infer<typeof adSchema>;

export const installSchema = z.object({deviceId: z.uuid().toLowerCase()});

export const MAX_HIDDEN_ADS = 100;

export const adRequestSchema = installSchema.extend({
  hiddenAdIds: z.array(z.string()).max(MAX_HIDDEN_ADS).default([]),
});

export const MAX_STACK_LENGTH = 8000;

/** Carries no error message, which could quote what the user typed. */
export const crashReportSchema = installSchema.extend({
  kind: z.string().regex(/^[\w$.]{1,60}$/),
  stack: z
    .string()
    .max(MAX_STACK_LENGTH)
    .refine(isPrintable, 'must hold no control characters'),
});
export type CrashReport = z.infer<typeof crashReportSchema>;
