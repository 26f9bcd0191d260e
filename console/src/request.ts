import {CONSOLE_HEADER} from '@sba/core';
import {HttpError} from 'react-admin';

/** Fires `signedOut` when a change is refused because the session has ended. */
export const sessionEvents = new EventTarget();

// These come from the server's frame or a proxy, and are not worded in Korean.
const GENERAL_REFUSALS: Record<number, string> = {
  413: '내용이 너무 커서 저장하지 못했어요.',
  429: '요청이 너무 많아요. 몇 분 뒤에 다시 해 주세요.',
};
const UNREACHABLE = '서버에 연결하지 못했어요. 잠시 뒤에 다시 해 주세요.';
const TIMEOUT_MS = 60_000;

/** Calls a route under /editor. A file is sent as it is, all else as JSON. */
export async function request<Answer>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
): Promise<Answer> {
  const isJson = body !== undefined && !(body instanceof File);
  const response = await fetch(`/editor/${path}`, {
    method,
    headers: {
      [CONSOLE_HEADER]: '1',
      ...(isJson && {'content-type': 'application/json'}),
    },
    body: isJson ? JSON.stringify(body) : body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw new HttpError(UNREACHABLE, 0);
  });
  const {ok, status} = response;
  const answer = await response.json().catch(() => undefined);
  if (ok) {
    return answer;
  }
  if (status === 401 && method !== 'GET' && path !== 'session') {
    sessionEvents.dispatchEvent(new Event('signedOut'));
    // With no 401 to see, react-admin stays on the form and keeps its text.
    throw new HttpError('로그인한 뒤 다시 해 주세요.', 0);
  }
  const message = status < 500 ? answer?.message : undefined;
  throw new HttpError(
    GENERAL_REFUSALS[status] ?? message ?? UNREACHABLE,
    status,
    answer,
  );
}
