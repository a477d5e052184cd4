import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand';
import type { AppVisibility } from '../ports/device';
import type { Observable } from '../ports/observable';

export function observeAppVisibility(): Observable<AppVisibility> {
  const store = createStore(() => convertAppStateToVisibility(AppState.currentState));
  AppState.addEventListener('change', (appState) => store.setState(convertAppStateToVisibility(appState)));
  return store;
}

function convertAppStateToVisibility(appState: AppStateStatus): AppVisibility {
  return appState === 'background' ? 'background' : 'foreground';
}
