import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import type {Context} from './context';
import {AnswerCache} from './http/answerCache';
import {answerError} from './http/errors';
import {limitRequests} from './http/rateLimit';
import {addSecurityHeaders} from './http/securityHeaders';
import {adRoutes} from './routes/ads';
import {contentRoutes} from './routes/content';
import {marketRoutes} from './routes/market';
import {pageRoutes} from './routes/pages';

const MAX_BODY_BYTES = 100 * 1024;
const MAX_UPLOAD_MS = 60_000;

export async function buildServer(context: Context): Promise<FastifyInstance> {
  const {settings, db} = context;
  const loggerInstance: FastifyBaseLogger = context.log;
  const server = Fastify({
    loggerInstance,
    logController: new LogController({
      disableRequestLogging: settings.LOG_LEVEL !== 'debug',
    }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_UPLOAD_MS,
    trustProxy: settings.TRUST_PROXY,
  });
  const answers = new AnswerCache(context);
  await answers.catchUp();
  server.addHook('onClose', async () => answers.close());
  server.setErrorHandler(answerError);
  server.addHook('onRequest', addSecurityHeaders);
  await limitRequests(server, settings.RATE_LIMIT_PER_MINUTE);

  server.get('/health', async () => {
    await db.selectFrom('revision').select('topic').limit(1).execute();
    return {status: 'ok'};
  });
  for (const routes of [marketRoutes, contentRoutes, adRoutes, pageRoutes]) {
    await server.register(routes, {context, answers});
  }
  return server;
}
