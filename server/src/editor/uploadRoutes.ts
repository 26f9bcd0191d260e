import {IMAGE_REFUSAL, IMAGE_TYPES, MAX_IMAGE_BYTES} from '@sba/core';
import type {FastifyPluginAsync} from 'fastify';
import {fileTypeFromBuffer} from 'file-type';
import {imageAddress, imageRow, storeImages} from '../content/images';
import {HttpError} from '../http/errors';
import type {RouteOptions} from '../http/routeOptions';

/** The body is the file. Its bytes settle its type, whatever it claims to be. */
export const uploadRoutes: FastifyPluginAsync<RouteOptions> = async (
  server,
  {context},
) => {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    '*',
    {parseAs: 'buffer'},
    (_request, body, done) => done(null, body),
  );

  server.post<{Body?: Buffer}>(
    '/images',
    {bodyLimit: MAX_IMAGE_BYTES},
    async ({body = Buffer.alloc(0)}, reply) => {
      const type = (await fileTypeFromBuffer(body))?.mime;
      if (!type || !IMAGE_TYPES.includes(type)) {
        throw new HttpError(415, IMAGE_REFUSAL.type);
      }
      const image = imageRow(body, type);
      await storeImages(context.db, [image]);
      return reply.code(201).send({url: imageAddress(image)});
    },
  );
};
