// Jest blocks the event loop while it loads modules, so Node can miss that a server has closed an
// idle connection, reuse it, and fail with "other side closed".
const networkFetch = global.fetch;

global.fetch = (input, init) => {
  const headers = new Headers(init?.headers ?? input.headers);
  headers.set('Connection', 'close');
  return networkFetch(input, {...init, headers});
};
