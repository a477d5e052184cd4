import { getCalendars, getLocales } from 'expo-localization';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { AppVisibility, RegionalSettings } from '../ports/device';
import type { Observable } from '../ports/observable';

export function observeRegionalSettings(appVisibility: Observable<AppVisibility>): Observable<RegionalSettings> {
  const store = createStore(readRegionalSettings);
  // expo-localization offers its change events only as hooks. The user changes these settings outside the app.
  appVisibility.subscribe(() => {
    const settings = readRegionalSettings();
    if (!shallow(settings, store.getState())) store.setState(settings);
  });
  return store;
}

export function readRegionalSettings(): RegionalSettings {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return { languageTag, regionCode, uses24HourClock: uses24hourClock ?? false, timeZone };
}
