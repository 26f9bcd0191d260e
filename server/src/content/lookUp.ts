import * as z from 'zod';
import {HttpError} from '../http/errors';

const idParams = z.object({id: z.string().regex(/^[\w-]+$/)});

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new HttpError(404, 'Not found.');
  }
  return value;
}

/** The id in a route's path. Text that no id could be is simply not found. */
export const idIn = (params: unknown): string =>
  found(idParams.safeParse(params).data).id;
