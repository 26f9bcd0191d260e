import type {FastifyPluginAsync, FastifyReply} from 'fastify';
import * as z from 'zod';
import {sendAnswer} from '../http/answer';
import type {RouteOptions} from '../http/routeOptions';
import {answerCategories, answerDistrict} from '../market/districtAnswers';
import {Market, type AnswerOrProgress} from '../market/market';
import {RegionAnswers} from '../market/regionAnswers';
import {COUNTRY, levelOf} from '../market/regionCodes';
import {answerReport, readyReport} from '../market/reportAnswers';

interface ByCode {
  Params: {code: string};
}

const regionQuerySchema = z.object({
  parent: z
    .string()
    .refine(
      code => code === COUNTRY || levelOf(code),
      'expected a region code of 2, 5 or 8 digits',
    )
    .default(COUNTRY),
  q: z.string().max(100).optional(),
});

function send(reply: FastifyReply, result: AnswerOrProgress): FastifyReply {
  return 'etag' in result
    ? sendAnswer(reply, result)
    : reply.code(202).header('cache-control', 'no-store').send(result);
}

export const marketRoutes: FastifyPluginAsync<RouteOptions> = async (
  server,
  {context, answers},
) => {
  const market = new Market(context, answers);
  const regions = new RegionAnswers(market);
  // Before the connections drain, so that callers waiting on a build are answered.
  server.addHook('preClose', () => market.close());

  server.get('/regions', async (request, reply) => {
    const {parent, q} = regionQuerySchema.parse(request.query);
    return send(
      reply,
      await (q === undefined ? regions.list(parent) : regions.search(q)),
    );
  });

  server.get<ByCode>('/market/:code', ({params: {code}}, reply) => {
    const ready = readyReport(market, code);
    if (!ready) {
      return answerReport(market, code).then(result => send(reply, result));
    }
    sendAnswer(reply, ready);
  });

  server.get<ByCode>('/districts/:code', async ({params: {code}}, reply) =>
    send(reply, await answerDistrict(market, code)),
  );

  server.get('/categories', async (_request, reply) =>
    send(reply, await answerCategories(market)),
  );
};
