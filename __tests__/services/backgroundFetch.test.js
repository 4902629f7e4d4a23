import { createBackgroundFetch } from '../../src/services/backgroundFetch';

function startBackgroundFetch(task) {
  const BackgroundFetch = {
    configure: jest.fn().mockResolvedValue(),
    registerHeadlessTask: jest.fn(),
    finish: jest.fn(),
  };
  createBackgroundFetch(BackgroundFetch, task).start();
  return {
    finish: BackgroundFetch.finish,
    emitFetchEvent: BackgroundFetch.configure.mock.calls[0][1],
    emitHeadlessEvent: BackgroundFetch.registerHeadlessTask.mock.calls[0][0],
  };
}

it('runs the task and finishes it while the app is closed', async () => {
  const task = jest.fn().mockResolvedValue();
  const { emitHeadlessEvent, finish } = startBackgroundFetch(task);

  await emitHeadlessEvent({ taskId: 'task-1', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
  expect(finish).toHaveBeenCalledWith('task-1');
});

it('only finishes a headless task that timed out', async () => {
  const task = jest.fn();
  const { emitHeadlessEvent, finish } = startBackgroundFetch(task);

  await emitHeadlessEvent({ taskId: 'task-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(finish).toHaveBeenCalledWith('task-1');
});

it('finishes a task that fails', async () => {
  const task = jest.fn().mockRejectedValue(new Error('network error'));
  const { emitFetchEvent, finish } = startBackgroundFetch(task);

  await emitFetchEvent('task-1');

  expect(finish).toHaveBeenCalledWith('task-1');
});
