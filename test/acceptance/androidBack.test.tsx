import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import type { RenderedApp } from '../harness/renderApp';
import { listRowTimes, openArmedCapture, openScreen, THREE_VIDEOS } from './steps';

let handlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];

beforeEach(() => {
  handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
  });
});

/** Switches the platform after every module has loaded for the project's own. */
beforeAll(() => void jest.replaceProperty(Platform, 'OS', 'android'));

function pressBack(app: RenderedApp) {
  return app.performAction(() => handlers.some((handler) => handler({ type: 'hardwareBackPress', timeStamp: 0 })));
}

test('back asks before it disarms', async () => {
  const app = await openArmedCapture({ platform: 'android' });

  await pressBack(app);
  await app.press('Keep listening');

  expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
});

test('back on the dimmed screen only wakes it', async () => {
  const app = await openArmedCapture({ platform: 'android' });
  await app.press('Dim the screen');

  await pressBack(app);

  expect(app.phone.device.outputs.getState().isDimmed).toBe(false);
  expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
});

test('back closes a dialog first', async () => {
  const app = await openScreen({ recordings: THREE_VIDEOS }, 'Library', 'Select', 'Select all', 'Delete');

  await pressBack(app);

  expect(screen.queryByText('Delete 3 recordings?')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Delete')).toBeOnTheScreen();
});

test('back leaves selection and stays in Library', async () => {
  const app = await openScreen({ recordings: THREE_VIDEOS }, 'Library', 'Select');

  await pressBack(app);

  expect(screen.queryByLabelText('Delete')).not.toBeOnTheScreen();
  expect(listRowTimes()).toHaveLength(3);
});
