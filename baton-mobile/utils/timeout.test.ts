import { expect, test } from 'vitest';
import { rejectAfterTimeout } from './timeout';

test('resolves with the value of a promise that settles in time', async () => {
  await expect(rejectAfterTimeout(Promise.resolve('saved'), 1000)).resolves.toBe('saved');
});

test('rejects when the promise stays pending', async () => {
  await expect(rejectAfterTimeout(new Promise(() => {}), 1)).rejects.toThrow(
    'Timed out after 1 ms.',
  );
});
