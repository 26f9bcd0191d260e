import {adRequestSchema, crashReportSchema, installSchema} from '@sba/core';
import type {FastifyPluginAsync} from 'fastify';
import {
  dropOldCrashGroups,
  recordCrash,
  registerInstall,
} from '../ads/installs';
import {countResponse, dropPastShowings, showNextAd} from '../ads/showings';
import type {RouteOptions} from '../http/routeOptions';

const SWEEP_MS = 60_000;

export const adRoutes: FastifyPluginAsync<RouteOptions> = async (
  server,
  {context},
) => {
  const sweep = (): Promise<void> =>
    dropPastShowings(context)
      .then(() => dropOldCrashGroups(context))
      .catch(error =>
        context.log.warn({err: error}, 'Old counts were not dropped'),
      );
  const sweeper = setInterval(sweep, SWEEP_MS).unref();
  server.addHook('onClose', async () => clearInterval(sweeper));

  server.post('/installs', async (request, reply) => {
    await registerInstall(context, installSchema.parse(request.body).deviceId);
    return reply.code(204).send();
  });

  server.post('/crashes', async (request, reply) => {
    await recordCrash(context, crashReportSchema.parse(request.body));
    return reply.code(204).send();
  });

  server.post('/ads/next', async (request, reply) => {
    const {deviceId, hiddenAdIds} = adRequestSchema.parse(request.body);
    const ad = await showNextAd(context, deviceId, hiddenAdIds);
    return ad ?? reply.code(204).send();
  });

  for (const total of ['taps', 'reports'] as const) {
    server.post<{Params: {id: string}}>(
      `/ads/:id(^[\\w-]+$)/${total}`,
      async (request, reply) => {
        const {deviceId} = installSchema.parse(request.body);
        await countResponse(context, request.params.id, deviceId, total);
        return reply.code(204).send();
      },
    );
  }
};
