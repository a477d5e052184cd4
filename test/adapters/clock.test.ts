import { createClock } from '../../src/adapters/clock';
import { runOnJsThread } from './libraryFakes/reactNativeScheduler';

const clock = createClock();

async function runYieldingJob(events: string[]) {
  for (let index = 0; index < 3; index++) await clock.yieldToEventLoop();
  events.push('job finished');
}

test('a timer fires during a job that yields', async () => {
  const events: string[] = [];

  await runOnJsThread('active', () => {
    void runYieldingJob(events);
    clock.startTimer(0, () => events.push('timer fired'));
  });

  expect(events).toEqual(['timer fired', 'job finished']);
});

test('a job that yields finishes in the background', async () => {
  const events: string[] = [];

  await runOnJsThread('background', () => void runYieldingJob(events));

  expect(events).toEqual(['job finished']);
});
