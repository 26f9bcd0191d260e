import type {FastifyPluginAsync} from 'fastify';
import type {RouteOptions} from '../http/routeOptions';

export const marketRoutes: FastifyPluginAsync<RouteOptions> = async () => {};
