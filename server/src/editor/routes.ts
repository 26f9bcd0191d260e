import cookie from '@fastify/cookie';
import {CONSOLE_HEADER, type ConsoleAccess} from '@sba/core';
import type {FastifyPluginAsync, FastifyRequest} from 'fastify';
import * as z from 'zod';
import {adKind, qaKind, ratesKind, tipKind} from '../content/kinds';
import {HttpError} from '../http/errors';
import type {RouteOptions} from '../http/routeOptions';
import {listCrashGroups} from './crashGroups';
import {recordRoutes} from './recordRoutes';
import {SESSION_SECONDS, Sessions} from './sessions';
import {uploadRoutes} from './uploadRoutes';

const COOKIE = 'sba_editor';
const COOKIE_OPTIONS = {
  path: '/editor',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
} as const;
const SIGN_IN_LIMIT = {max: 10, timeWindow: 5 * 60_000};

const signInBody = z.object({password: z.string()});
const tokenOf = (request: FastifyRequest): string =>
  request.cookies[COOKIE] ?? '';

/** Everything under /editor. Refusals are worded for the editor, in Korean. */
export const editorRoutes: FastifyPluginAsync<RouteOptions> = async (
  server,
  {context, answers},
) => {
  const {db, settings} = context;
  const sessions = settings.EDITOR_PASSWORD
    ? new Sessions(db, settings.EDITOR_PASSWORD)
    : undefined;

  async function accessOf(request: FastifyRequest): Promise<ConsoleAccess> {
    if (!sessions) {
      return 'off';
    }
    const isLive = await sessions.isLive(tokenOf(request), context.now());
    return isLive ? 'signedIn' : 'signedOut';
  }

  await server.register(cookie);
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  const refuseOtherSites = async (request: FastifyRequest): Promise<void> => {
    const changes = request.method !== 'GET' && request.method !== 'HEAD';
    if (changes && !request.headers[CONSOLE_HEADER]) {
      throw new HttpError(403, '편집 콘솔에서 보낸 요청이 아니에요.');
    }
  };

  server.get('/session', async request => ({access: await accessOf(request)}));

  server.post(
    '/session',
    // This hook runs first, so another site cannot use up the sign-ins.
    {onRequest: refuseOtherSites, config: {rateLimit: SIGN_IN_LIMIT}},
    async (request, reply) => {
      if (!sessions) {
        throw new HttpError(403, '편집 콘솔이 꺼져 있어요.');
      }
      const {password} = signInBody.parse(request.body);
      const token = await sessions.start(password, context.now());
      if (!token) {
        throw new HttpError(401, '비밀번호가 맞지 않아요.');
      }
      return reply
        .setCookie(COOKIE, token, {...COOKIE_OPTIONS, maxAge: SESSION_SECONDS})
        .code(204)
        .send();
    },
  );

  server.delete(
    '/session',
    {onRequest: refuseOtherSites},
    async (request, reply) => {
      await sessions?.end(tokenOf(request));
      return reply.clearCookie(COOKIE, COOKIE_OPTIONS).code(204).send();
    },
  );

  await server.register(async guarded => {
    // After the rate limit, and before any body is read.
    guarded.addHook('preParsing', async request => {
      if ((await accessOf(request)) !== 'signedIn') {
        throw new HttpError(401, '로그인이 필요해요.');
      }
      await refuseOtherSites(request);
    });
    guarded.get('/crashes', () => listCrashGroups(db));
    await guarded.register(uploadRoutes, {context, answers});
    for (const [prefix, routes] of [
      ['/tips', recordRoutes(tipKind)],
      ['/qa', recordRoutes(qaKind)],
      ['/ads', recordRoutes(adKind)],
      ['/rates', recordRoutes(ratesKind)],
    ] as const) {
      await guarded.register(routes, {prefix, context, answers});
    }
  });
};
