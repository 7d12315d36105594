import { createLatestValueWriter } from '../latest-value-writer';

it('skips values that a newer one replaced during a write', async () => {
  const save = jest.fn(async (_value: string) => undefined);
  const writer = createLatestValueWriter(save);

  await Promise.all(['a', 'ab', 'abc'].map(writer.write));

  expect(save.mock.calls.flat()).toEqual(['a', 'abc']);
});

it('retries a failed value on flush', async () => {
  const save = jest.fn().mockRejectedValueOnce(new Error('disk full'));
  const writer = createLatestValueWriter(save);
  await expect(writer.write('a')).rejects.toThrow('disk full');

  await writer.flush();

  expect(save.mock.calls.flat()).toEqual(['a', 'a']);
});

it('writes nothing on flush without a value', async () => {
  const save = jest.fn();

  await createLatestValueWriter(save).flush();

  expect(save).not.toHaveBeenCalled();
});
