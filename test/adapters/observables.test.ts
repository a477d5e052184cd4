import type { NetworkState } from 'expo-network';
import { observeAppVisibility } from '../../src/adapters/appVisibility';
import { observeConnectivity } from '../../src/adapters/connectivity';
import { observeRegionalSettings } from '../../src/adapters/regionalSettings';
import type { Observable } from '../../src/ports/observable';
import { fakeAppState } from './platform';

let mockEmitNetworkState: (networkState: NetworkState) => void;
let mockUses24HourClock: boolean;

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false, isInternetReachable: false }),
  addNetworkStateListener: (listener: typeof mockEmitNetworkState) => (mockEmitNetworkState = listener),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ uses24hourClock: mockUses24HourClock }],
}));
jest.useFakeTimers();

let setAppState: ReturnType<typeof fakeAppState>;

beforeEach(() => {
  setAppState = fakeAppState();
  mockUses24HourClock = true;
});

function collectChanges<T>(observable: Observable<T>) {
  const changes: T[] = [];
  observable.subscribe((state) => changes.push(state));
  return changes;
}

test('appVisibility counts inactive as foreground', () => {
  const changes = collectChanges(observeAppVisibility());

  for (const appState of ['inactive', 'active', 'inactive', 'background', 'active'] as const) setAppState(appState);

  expect(changes).toEqual(['background', 'foreground']);
});

test('isOnline turns false when the app starts offline', async () => {
  const isOnline = observeConnectivity();
  await jest.runAllTimersAsync();

  expect(isOnline.getState()).toBe(false);
});

test('isOnline prefers an event to the slower initial reading', async () => {
  const isOnline = observeConnectivity();

  mockEmitNetworkState({ isConnected: true, isInternetReachable: true });
  await jest.runAllTimersAsync();

  expect(isOnline.getState()).toBe(true);
});

test('regionalSettings reports a change made in the background once', () => {
  const changes = collectChanges(observeRegionalSettings(observeAppVisibility()));

  setAppState('background');
  mockUses24HourClock = false;
  setAppState('active');

  expect(changes).toEqual([{ languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: false }]);
});
