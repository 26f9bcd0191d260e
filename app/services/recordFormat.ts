import {compareNames} from '@sba/core';
import {createMigrate, type MigrationManifest} from 'redux-persist';
import * as z from 'zod';
import {localRecordSchema} from '../models/LocalRecord';

/** How one slice of the user's data is stored. */
export interface RecordFormat {
  schema: z.ZodType<object>;
  version: number;
  /** By the version that each leads to. */
  migrations?: MigrationManifest;
}

const envelopeSchema = z.looseObject({
  _persist: z.object({version: z.number(), rehydrated: z.boolean()}),
});

export interface Decoded {
  /** Absent when nothing could be saved. */
  state?: object;
  damaged: boolean;
}

/** Drops the faulty items of each list, and any other faulty field whole. */
function withoutFaults(state: object, error: z.ZodError): object {
  const fields = Object.entries(state).flatMap(([field, value]) => {
    const faulty = new Set(
      error.issues
        .filter(issue => issue.path[0] === field)
        .map(issue => issue.path[1]),
    );
    if (faulty.size === 0) {
      return [[field, value]];
    }
    return Array.isArray(value) && !faulty.has(undefined)
      ? [[field, value.filter((_item, index) => !faulty.has(index))]]
      : [];
  });
  return Object.fromEntries(fields);
}

function envelopeIn(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * Brings stored text to today's format, saving all that can be saved. Rejects
 * where another release could do better: a later version, a failed migration.
 */
export async function decodeRecords(
  text: string,
  {schema, version, migrations = {}}: RecordFormat,
): Promise<Decoded> {
  const stored = envelopeIn(text);
  if (!stored) {
    return {damaged: true};
  }
  if (stored._persist.version > version) {
    throw new RangeError('The records were written by a later release');
  }
  const state = (await createMigrate(migrations)(stored, version)) ?? {};
  const {data, error} = schema.safeParse(state);
  if (!error) {
    return {state: data, damaged: false};
  }
  const sound = withoutFaults(state, error);
  return {state: schema.safeParse(sound).data ?? sound, damaged: true};
}

const recordListSchema = z.object({
  items: z.array(localRecordSchema.loose()),
});

/**
 * One slice from its entries, oldest first. Lists of records are joined, the
 * later copy of a record winning; of any other slice the oldest stands.
 */
export function mergeRecords(states: object[]): object | undefined {
  if (states.length <= 1) {
    return states[0];
  }
  const items = states
    .flatMap(state => recordListSchema.safeParse(state).data?.items ?? [])
    .map(item => [item.id, item] as const);
  const joined = [...new Map(items).values()].sort((a, b) =>
    compareNames(b.createdAt, a.createdAt),
  );
  return joined.length > 0 ? {items: joined} : states[0];
}
