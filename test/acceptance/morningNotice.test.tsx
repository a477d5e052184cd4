import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/core/time/units';
import { captureSound, openArmedCapture, openCapture, openScreen } from './steps';

const UNACKNOWLEDGED_NIGHT = {
  sessions: [
    {
      stopReason: 'stopTime' as const,
      isStopAcknowledged: false,
      trigger: { mode: 'adaptive', sensitivity: 'medium' } as const,
    },
  ],
};

test('Capture offers the report of a night that ended as planned', async () => {
  const app = await openCapture(UNACKNOWLEDGED_NIGHT);
  expect(screen.getByText(/^Listened for 8 h/)).toBeOnTheScreen();

  await app.press('See the report');

  expect(screen.getByText('Thursday night')).toBeOnTheScreen();
});

test('the offer does not return once the report has been opened', async () => {
  const app = await openScreen(UNACKNOWLEDGED_NIGHT, 'See the report');

  await app.restartApp();

  expect(screen.queryByText(/^Listened for/)).not.toBeOnTheScreen();
});

test('a brief trial ends without a notice', async () => {
  const app = await openArmedCapture();

  await app.press('Disarm');

  expect(screen.queryByText(/^Listened for/)).not.toBeOnTheScreen();
});

test('a stop time says why it ended even a session of under a minute', async () => {
  const app = await openArmedCapture({ settings: { hasStopTime: true, stopMinuteOfDay: 22 * 60 + 1 } });

  await app.advanceBy(MINUTE_MS);

  expect(screen.getByText(/until 22:01\. The stop time was reached\./)).toBeOnTheScreen();
});

test('a session without re-arming says why it ended', async () => {
  const app = await openArmedCapture({ settings: { autoRearm: false } });

  await captureSound(app);

  expect(screen.getByText(/One recording was made, and re-arming was off/)).toBeOnTheScreen();
});

test('a trial in which a fixed level caught nothing says why, and offers Automatic with one tap', async () => {
  const app = await openArmedCapture();
  await app.makeSound(45);
  await app.advanceBy(20_000);

  await app.press('Disarm');
  expect(screen.getByText(/15 below your fixed level of 60/)).toBeOnTheScreen();
  await app.press('Use Automatic');

  expect(await app.loadStoredSettings()).toMatchObject({ triggerMode: 'adaptive' });
});
