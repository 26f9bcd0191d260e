import * as z from 'zod';
import {quotaSpent, ServiceFailure} from './failure';

/** A good answer of the service, with its rows not yet checked. */
export interface Envelope {
  /** YYYYMM; missing on region lists and empty answers. */
  dataMonth?: string;
  totalCount?: number;
  items: unknown[];
}

const envelopeSchema = z.object({
  header: z.object({
    stdrYm: z.coerce
      .string()
      .regex(/^\d{4}(0[1-9]|1[0-2])$/)
      .optional()
      .catch(undefined),
  }),
  body: z.object({
    totalCount: z.coerce.number().int().nonnegative().optional(),
    items: z.union([z.array(z.unknown()), z.literal('')]).nullish(),
  }),
});

// A name, a few marks and two digits: this fits both JSON and XML.
const RESULT_CODE = /(?:resultCode|returnReasonCode)["\s:>]+(\d\d?)\b/;
const NORMAL = 0;
const NO_DATA = 3;
const DAILY_QUOTA = 22;
const PER_SECOND_LIMIT = 23;
const BAD_PARAMETER = [10, 11];

const CHECK_KEY =
  'Check that STORE_API_KEY is your key from data.go.kr and is approved for data set 15012005; a new key can take an hour to work';
const CHECK_URL = 'Check STORE_API_URL, which ends in sdsc2';
const REFUSALS: Record<number, string> = {
  12: `the store service knows no such address (code 12). ${CHECK_URL}`,
  20: `the store service denied access (code 20). ${CHECK_KEY}`,
  29: 'the store service has blocked this host (code 29). Ask data.go.kr to lift the block on the address that uses STORE_API_KEY',
  30: `the store service does not know the key (code 30). ${CHECK_KEY}`,
  31: 'the key has expired (code 31). Extend it at data.go.kr, or set a new STORE_API_KEY',
};

const throttled = (): ServiceFailure =>
  new ServiceFailure('throttled', 'the store service asks for slower calls');

export const unreadable = (): ServiceFailure =>
  new ServiceFailure('passing', "the store service's answer was unreadable");

function failureOfCode(code: number): ServiceFailure {
  const refusal = REFUSALS[code];
  if (refusal) {
    return new ServiceFailure('refused', refusal);
  }
  if (code === DAILY_QUOTA) {
    return quotaSpent();
  }
  if (code === PER_SECOND_LIMIT) {
    return throttled();
  }
  return BAD_PARAMETER.includes(code)
    ? new ServiceFailure(
        'unusable',
        `the store service rejected a parameter (code ${code}), so its API may have changed. ${CHECK_URL}`,
      )
    : new ServiceFailure('passing', `the store service failed (code ${code})`);
}

/** The gateway also answers in plain text, under any status. */
function failureOfText(status: number, text: string): ServiceFailure {
  const says = (words: RegExp): boolean => words.test(text.slice(0, 200));
  if (says(/quota exceeded/i)) {
    return quotaSpent();
  }
  if (says(/rate limit exceeded/i) || status === 429) {
    return throttled();
  }
  if (says(/^\s*(Unauthorized|Forbidden)/i) || [401, 403].includes(status)) {
    return new ServiceFailure(
      'refused',
      `the store service refused the key (HTTP ${status}). ${CHECK_KEY}`,
    );
  }
  if (status === 404 || (status >= 300 && status < 400)) {
    return new ServiceFailure(
      'refused',
      `the store service is not at this address (HTTP ${status}). ${CHECK_URL}`,
    );
  }
  return status === 200
    ? unreadable()
    : new ServiceFailure(
        'passing',
        `the store service failed (HTTP ${status})`,
      );
}

/** Reads an answer by its body first: the gateway's statuses cannot be trusted. */
export function openEnvelope(status: number, text: string): Envelope {
  const found = RESULT_CODE.exec(text);
  const code = Number(found?.[1]);
  if (found && code !== NORMAL && code !== NO_DATA) {
    throw failureOfCode(code);
  }
  if (!found || status !== 200) {
    throw failureOfText(status, text);
  }
  if (code === NO_DATA) {
    return {items: []};
  }
  try {
    const {header, body} = envelopeSchema.parse(JSON.parse(text));
    return {
      dataMonth: header.stdrYm,
      totalCount: body.totalCount,
      items: body.items || [],
    };
  } catch {
    throw unreadable();
  }
}
