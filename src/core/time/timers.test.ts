import { createFakeClock } from '../../../test/fakes/fakeClock';
import { applyTimeout, startInterval, waitForDelay } from './timers';

describe('applyTimeout', () => {
  test.each([
    [999, 'resolved'],
    [1001, 'TimeoutError: camera.open did not settle within 1000 ms'],
  ])('an operation of %i ms under a timeout of 1000 ms gives "%s"', async (durationMs, expectedOutcome) => {
    const clock = createFakeClock();
    const outcome = applyTimeout(clock, 'camera.open', 1000, waitForDelay(clock, durationMs)).then(
      () => 'resolved',
      String,
    );

    await clock.advanceBy(2000);

    expect(await outcome).toBe(expectedOutcome);
  });

  test('passes on the rejection of the operation', async () => {
    const error = new Error('Camera is in use');

    await expect(applyTimeout(createFakeClock(), 'camera.open', 1000, Promise.reject(error))).rejects.toBe(error);
  });
});

test('an interval repeats until it is cancelled, also from its own callback', async () => {
  const clock = createFakeClock();
  const callTimesMs: number[] = [];
  const cancelInterval = startInterval(clock, 100, () => {
    callTimesMs.push(clock.getMonotonicMs());
    if (callTimesMs.length === 3) cancelInterval();
  });

  await clock.advanceBy(1000);

  expect(callTimesMs).toEqual([100, 200, 300]);
});
