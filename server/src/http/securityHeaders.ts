import type {onRequestHookHandler} from 'fastify';

/** For every answer: data is never to be run or framed as a page. */
export const addSecurityHeaders: onRequestHookHandler = (
  _request,
  reply,
  done,
) => {
  reply.header('x-content-type-options', 'nosniff');
  reply.header('x-frame-options', 'DENY');
  done();
};

const PAGE_POLICY = [
  "default-src 'self'",
  // react-native-web and the console's components write their styles at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob: https:",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** For the app's and the console's files; it means nothing on a JSON answer. */
export const addPageHeaders: onRequestHookHandler = (request, reply, done) => {
  reply.headers({
    'content-security-policy': PAGE_POLICY,
    'referrer-policy': 'same-origin',
  });
  if (request.protocol === 'https') {
    reply.header('strict-transport-security', 'max-age=31536000');
  }
  done();
};
