import {join} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyPluginAsync} from 'fastify';
import type {RouteOptions} from '../http/routeOptions';
import {addPageHeaders} from '../http/securityHeaders';
import {APP_DIR, CONSOLE_DIR} from '../paths';

/** The browser build of the app, and the editor's console. */
export const pageRoutes: FastifyPluginAsync<RouteOptions> = async server => {
  server.addHook('onRequest', addPageHeaders);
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
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        // Vite puts a hash of the content into each asset's name.
        const neverChanges = path.startsWith(join(root, 'assets'));
        response.setHeader('vary', 'accept-encoding');
        response.setHeader(
          'cache-control',
          neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
};
