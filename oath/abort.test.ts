import { runUnlessAborted } from './abort';

test('resolves with the result of the task', async () => {
  expect(await runUnlessAborted(new AbortController().signal, async () => 1)).toBe(1);
});

test('rejects with the error of the task', async () => {
  const error = new Error('The task failed');
  await expect(
    runUnlessAborted(new AbortController().signal, () => Promise.reject(error)),
  ).rejects.toBe(error);
});

test('does not start the task after an abort', async () => {
  const controller = new AbortController();
  const task = jest.fn();
  controller.abort();
  await expect(runUnlessAborted(controller.signal, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(task).not.toHaveBeenCalled();
});

test('rejects on an abort without waiting for the task', async () => {
  const controller = new AbortController();
  const pendingResult = runUnlessAborted(controller.signal, () => new Promise(() => {}));
  controller.abort();
  await expect(pendingResult).rejects.toMatchObject({ code: 'cancelled' });
});
