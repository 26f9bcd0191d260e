import {filterQa, koreanYear, QA_CATEGORIES} from '@sba/core';
import type {FastifyPluginAsync} from 'fastify';
import * as z from 'zod';
import {readImage} from '../content/images';
import {found, idIn} from '../content/lookUp';
import {publishedQa, publishedTips, storedRates} from '../content/published';
import {loadStarterContent} from '../content/starter/load';
import {editorRoutes} from '../editor/routes';
import {sendAnswer} from '../http/answer';
import type {RouteOptions} from '../http/routeOptions';

const qaQuery = z.object({
  category: z.enum([...QA_CATEGORIES, '']).default(''),
  q: z.string().max(200).default(''),
});

const ratesQuery = z.object({
  year: z
    .string()
    .regex(/^(\d{4})?$/, 'expected a year of four digits')
    .default(''),
});

export const contentRoutes: FastifyPluginAsync<RouteOptions> = async (
  server,
  {context, answers},
) => {
  const {db} = context;
  await loadStarterContent(context);
  await answers.catchUp();
  await server.register(editorRoutes, {prefix: '/editor', context, answers});

  server.get('/tips', async (_request, reply) =>
    sendAnswer(reply, await answers.get('tip', '', () => publishedTips(db))),
  );

  server.get('/qa', async (request, reply) => {
    const {category, q} = qaQuery.parse(request.query);
    const answer = await answers.get('qa', `?${category}&${q}`, async () =>
      filterQa(await publishedQa(db), {category: category || undefined, q}),
    );
    return sendAnswer(reply, answer);
  });

  for (const [path, topic, read] of [
    ['/tips/:id', 'tip', publishedTips],
    ['/qa/:id', 'qa', publishedQa],
  ] as const) {
    server.get(path, async (request, reply) => {
      const id = idIn(request.params);
      const answer = await answers.get(topic, id, async () =>
        found((await read(db, id))[0]),
      );
      return sendAnswer(reply, answer);
    });
  }

  server.get('/rates', async (request, reply) => {
    const asked = ratesQuery.parse(request.query).year;
    const comparison = asked ? '=' : '<=';
    const year = asked ? Number(asked) : koreanYear(context.now());
    const answer = await answers.get('rates', comparison + year, async () =>
      found(await storedRates(db, comparison, year)),
    );
    return sendAnswer(reply, answer);
  });

  server.get('/images/:id', async (request, reply) => {
    const image = found(await readImage(db, idIn(request.params)));
    return reply
      .type(image.contentType)
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(image.bytes);
  });
};
