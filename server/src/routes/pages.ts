import fastifyStatic from '@fastify/static';
import type {FastifyPluginAsync} from 'fastify';
import type {RouteOptions} from '../http/routeOptions';
import {APP_DIR, CONSOLE_DIR} from '../paths';

/** The browser build of the app, and the editor's console. */
export const pageRoutes: FastifyPluginAsync<RouteOptions> = async server => {
  server.get('/', (_request, reply) => reply.redirect('/app/'));
  for (const [prefix, root] of [
    ['/app', APP_DIR],
    ['/console', CONSOLE_DIR],
  ] as const) {
    await server.register(fastifyStatic, {
      root,
      prefix,
      redirect: true,
      decorateReply: false,
    });
  }
};
