import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import {HttpError} from './errors';

const ADDRESSES_REMEMBERED = 50_000;

/** Limits each client address, on every route and on paths that are none. */
export async function limitRequests(
  server: FastifyInstance,
  perMinute: number,
): Promise<void> {
  await server.register(rateLimit, {
    max: perMinute,
    timeWindow: 60_000,
    cache: ADDRESSES_REMEMBERED,
    // Only a refusal needs them, and each header slows every answer.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  server.setNotFoundHandler({preHandler: server.rateLimit()}, () => {
    throw new HttpError(404, 'There is nothing at this address.');
  });
}
