import type {FastifyPluginAsync} from 'fastify';
import type {RouteOptions} from '../http/routeOptions';

export const adRoutes: FastifyPluginAsync<RouteOptions> = async () => {};
