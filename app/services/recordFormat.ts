import {createMigrate, type MigrationManifest} from 'redux-persist';
import * as z from 'zod';

/** How one slice of the user's data is stored. */
export interface RecordFormat {
  schema: z.ZodType;
  version: number;
  /** By the version that each leads to. */
  migrations?: MigrationManifest;
}

const envelopeSchema = z.looseObject({
  _persist: z.object({version: z.number(), rehydrated: z.boolean()}),
});

export type Decoded =
  {condition: 'whole' | 'damaged'; state?: object} | {condition: 'newer'};

/** Drops the faulty items of each list, and any other faulty field whole. */
function withoutFaults(state: object, error: z.ZodError): object {
  const fields = Object.entries(state).flatMap(([field, value]) => {
    const faults = error.issues.filter(issue => issue.path[0] === field);
    if (faults.length === 0) {
      return [[field, value]];
    }
    const isSound = (_item: unknown, index: number): boolean =>
      faults.every(issue => issue.path[1] !== index);
    return Array.isArray(value) ? [[field, value.filter(isSound)]] : [];
  });
  return Object.fromEntries(fields);
}

/** Brings stored text to today's format, saving all that can be saved. */
export async function decodeRecords(
  text: string,
  format: RecordFormat,
): Promise<Decoded> {
  try {
    const stored = envelopeSchema.parse(JSON.parse(text));
    if (stored._persist.version > format.version) {
      return {condition: 'newer'};
    }
    const migrate = createMigrate(format.migrations ?? {});
    const state = (await migrate(stored, format.version)) ?? {};
    const {error} = format.schema.safeParse(state);
    return error
      ? {condition: 'damaged', state: withoutFaults(state, error)}
      : {condition: 'whole', state};
  } catch {
    return {condition: 'damaged'};
  }
}
