import {addCleanup} from './cleanup';

export interface RecordedRequest {
  method: string;
  url: string;
  body: string;
}

type Fetch = (input: RequestInfo, init?: RequestInit) => Promise<Response>;

export function describeRequest(input: RequestInfo, init?: RequestInit): RecordedRequest {
  return {method: init?.method ?? 'GET', url: String(input), body: String(init?.body ?? '')};
}

/** Puts `middleware` in front of the global `fetch`, which the Firebase SDKs call. */
export function wrapFetch(
  middleware: (input: RequestInfo, init: RequestInit | undefined, next: Fetch) => Promise<Response>,
): void {
  const next = globalThis.fetch;
  globalThis.fetch = (input, init) => middleware(input as RequestInfo, init, next);
}

/** Returns a list that receives every request, to any host, until the current test ends. */
export function recordRequests(): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  let isRecording = true;
  addCleanup(() => {
    isRecording = false;
  });
  wrapFetch((input, init, next) => {
    if (isRecording) {
      requests.push(describeRequest(input, init));
    }
    return next(input, init);
  });
  return requests;
}
