import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand';
import type { Observable } from '../ports/observable';
import { logError } from './logError';

/** Whether the phone is online. It is `true` until the system reports otherwise. */
export function observeConnectivity(): Observable<boolean> {
  const store = createStore<boolean>(() => true);
  let hasReport = false;

  function applyNetworkState({ isInternetReachable }: NetworkState): void {
    hasReport = true;
    store.setState(isInternetReachable !== false);
  }

  addNetworkStateListener(applyNetworkState);
  // Android sends no event to an app that starts offline.
  getNetworkStateAsync().then(
    (networkState) => {
      if (!hasReport) applyNetworkState(networkState);
    },
    (error: unknown) => logError('Reading the network state failed', error),
  );
  return store;
}
