import {createHash} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import type {FastifyReply} from 'fastify';

/** A JSON answer, serialised and compressed once and sent many times. */
export interface Answer {
  plain: Buffer;
  gzip: Buffer;
  etag: string;
}

export function prepareAnswer(value: unknown): Answer {
  const plain = Buffer.from(JSON.stringify(value));
  const digest = createHash('sha1').update(plain).digest('base64url');
  // Copied, or each would keep zlib's whole 16 KB working buffer alive.
  const gzip = Buffer.from(gzipSync(plain, {level: 9}));
  return {plain, gzip, etag: `W/"${digest}"`};
}

export function sendAnswer(reply: FastifyReply, answer: Answer): FastifyReply {
  const {headers} = reply.request;
  reply.headers({
    etag: answer.etag,
    vary: 'accept-encoding',
    'cache-control': 'no-cache',
  });
  if (headers['if-none-match']?.includes(answer.etag)) {
    return reply.code(304).send();
  }
  reply.type('application/json; charset=utf-8');
  return headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(answer.gzip)
    : reply.send(answer.plain);
}
