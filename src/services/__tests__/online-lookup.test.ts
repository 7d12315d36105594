import { runOnlineLookup } from '../online-lookup';

afterEach(() => jest.useRealTimers());

it('returns the value of a lookup that answers', async () => {
  expect(await runOnlineLookup(async () => 'result')).toEqual({ isOffline: false, value: 'result' });
});

it('treats a refusal as offline', async () => {
  expect(await runOnlineLookup(() => Promise.reject(new Error('refused')))).toEqual({ isOffline: true });
});

it('treats 8 s without an answer as offline', async () => {
  jest.useFakeTimers();
  const result = runOnlineLookup(() => new Promise(() => undefined));

  jest.advanceTimersByTime(8000);

  expect(await result).toEqual({ isOffline: true });
});
