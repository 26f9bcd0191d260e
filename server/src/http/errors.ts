import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ZodError} from 'zod';

/** An error whose message is safe to show to the caller. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof ZodError) {
    const fields = error.issues.map(issue => [
      issue.path.join('.'),
      issue.message,
    ]);
    return reply.code(400).send({
      message: fields.map(field => field.filter(Boolean).join(': ')).join('; '),
      errors: Object.fromEntries(fields),
    });
  }
  const status = error.statusCode ?? 500;
  if (error instanceof HttpError || status < 500) {
    return reply.code(status).send({message: error.message});
  }
  request.log.error({err: error}, 'Request failed');
  return reply.code(503).send({message: 'The server cannot answer right now.'});
}
