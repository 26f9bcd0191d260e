import * as z from 'zod';
import {adLinkSchema} from '../ads';
import {ratesConfigSchema} from '../calculators';
import {isPrintable} from '../printable';
import {QA_CATEGORIES} from './records';

// What an editor may save. The console's forms and the server check the same.

export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
export const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
export const IMAGE_REFUSAL = {
  size: '이미지는 2MB까지 올릴 수 있어요.',
  type: 'PNG, JPEG, WebP 이미지만 올릴 수 있어요.',
};
const MAX_CARDS = 20;

const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const optionalText = (max: number): z.ZodString =>
  z
    .string()
    .normalize()
    .trim()
    .max(max)
    .refine(
      isPrintable,
      '보이지 않는 제어 문자가 들어 있어요. 지우고 다시 입력해 주세요.',
    );

const text = (max: number): z.ZodString =>
  optionalText(max).regex(VISIBLE_CHARACTER, '입력해 주세요.');

const image = z
  .string('이미지를 올려 주세요.')
  .regex(/^\/images\/[0-9a-f]{64}$/, '이미지를 올려 주세요.');

/** A field that may be left out or emptied; it is then the empty string. */
const orBlank = (field: z.ZodType<string>): z.ZodType<string> =>
  z.preprocess(
    typed => (typed === '' || typed === null ? undefined : typed),
    field.default(''),
  );

export const tipDraftSchema = z.object({
  title: text(60),
  /** Left blank, the first card's image stands in. */
  thumbnailUrl: orBlank(image),
  cards: z
    .array(z.object({imageUrl: image, text: text(300)}))
    .min(1, '카드를 한 장 이상 넣어 주세요.')
    .max(MAX_CARDS),
  published: z.boolean(),
});
export type TipDraft = z.infer<typeof tipDraftSchema>;

const line = text(200);

export const qaDraftSchema = z.object({
  category: z.enum(QA_CATEGORIES),
  question: text(120),
  lines: z.tuple([line, line, line], '요약은 꼭 세 줄이어야 해요.'),
  cautions: text(1000),
  source: orBlank(optionalText(200)),
  asOf: orBlank(z.iso.date()),
  published: z.boolean(),
});
export type QaDraft = z.infer<typeof qaDraftSchema>;

/** A minute on a Korean clock, as YYYY-MM-DDTHH:mm. */
const koreanMinute = orBlank(
  z.iso.datetime({local: true, precision: -1}).regex(/^2[\d:T-]{15}$/),
);

export const adDraftSchema = z
  .object({
    imageUrl: image,
    linkUrl: text(2000).refine(
      link => link === '' || adLinkSchema.safeParse(link).success,
      'https://로 시작하는 주소나 앱 화면(app://…)을 입력해 주세요.',
    ),
    altText: text(120),
    startsAt: koreanMinute,
    endsAt: koreanMinute,
    dailyCap: z.int().min(1).max(100),
    published: z.boolean(),
  })
  .refine(ad => !ad.endsAt || ad.startsAt < ad.endsAt, {
    path: ['endsAt'],
    error: '종료는 시작보다 뒤여야 해요.',
  });
export type AdDraft = z.infer<typeof adDraftSchema>;

/** The server sets `checkedOn`, so that a correction is never out of date. */
export const ratesDraftSchema = z
  .object(ratesConfigSchema.shape)
  .omit({checkedOn: true});
export type RatesDraft = z.infer<typeof ratesDraftSchema>;

/** A draft as stored. A save must name the version that it started from. */
export type Stored<Draft> = Draft & {id: string; version: number};

export type ConsoleAccess = 'off' | 'signedOut' | 'signedIn';

/** No page of another site can add a header, so every change must carry it. */
export const CONSOLE_HEADER = 'x-sba-console';
