import {ServiceFailure} from './failure';
import {timings} from './timings';

interface Download {
  status: number;
  text: string;
  retryAfterMs: number;
}

/** One GET. Its errors carry nothing of the URL, which holds the key. */
export async function download(
  url: string,
  stop: AbortSignal,
): Promise<Download> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timings.call);
  try {
    const response = await fetch(url, {
      signal: AbortSignal.any([stop, timeout.signal]),
      // Following a redirect could hand the key to another host.
      redirect: 'manual',
    });
    return {
      status: response.status,
      text: await response.text(),
      retryAfterMs: Number(response.headers.get('retry-after')) * 1000 || 0,
    };
  } catch (error) {
    stop.throwIfAborted();
    const {cause} = error as {cause?: {code?: string}};
    throw new ServiceFailure(
      'passing',
      timeout.signal.aborted
        ? 'the store service did not answer in time'
        : `the connection to the store service failed (${cause?.code ?? 'no code'}). If this lasts, check STORE_API_URL; some hosts outside Korea cannot connect`,
    );
  } finally {
    clearTimeout(timer);
  }
}
