import type {FastifyPluginAsync} from 'fastify';
import type {RouteOptions} from '../http/routeOptions';

export const contentRoutes: FastifyPluginAsync<RouteOptions> = async () => {};
