import { screen } from '@testing-library/react-native';
import { openArmedCapture, openCapture, openScreen } from './steps';

const UNSEEN_NIGHT = { sessions: [{ stopReason: 'stopTime' as const, isStopAcknowledged: false }] };

test('Capture offers the report of a night that ended as planned', async () => {
  const app = await openCapture(UNSEEN_NIGHT);
  expect(screen.getByText(/^Listened for 8 h/)).toBeOnTheScreen();

  await app.press('See the report');

  expect(screen.getByText('Thursday night')).toBeOnTheScreen();
});

test('the offer does not return once the report has been opened', async () => {
  const app = await openScreen(UNSEEN_NIGHT, 'See the report');

  await app.restartApp();

  expect(screen.queryByText(/^Listened for/)).not.toBeOnTheScreen();
});

test('a brief trial ends without a notice', async () => {
  const app = await openArmedCapture();

  await app.press('Disarm');

  expect(screen.queryByText(/^Listened for/)).not.toBeOnTheScreen();
});
