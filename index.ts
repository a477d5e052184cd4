import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { createAdapters } from './src/adapters/createAdapters';
import { App } from './src/app/App';

const adapters = createAdapters();

SplashScreen.preventAutoHideAsync().catch((error: unknown) =>
  adapters.logError('Holding the splash screen failed', error),
);

function Root(): ReactElement {
  return createElement(App, { adapters, onReady: SplashScreen.hide });
}

registerRootComponent(Root);
