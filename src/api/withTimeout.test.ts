import {withTimeout} from './withTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('rejects a request that is still pending at the timeout', async () => {
  const request = withTimeout(new Promise(() => {}), 500);

  jest.advanceTimersByTime(500);

  await expect(request).rejects.toThrow('timeoutMs 500');
});

test('passes on the result of a request that settles in time', async () => {
  await expect(withTimeout(Promise.resolve('result'))).resolves.toBe('result');
});
