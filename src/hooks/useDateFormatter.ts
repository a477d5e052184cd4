import { useStore } from 'zustand';
import { createDateFormatter, type DateFormatter } from '../core/format/dateFormatter';
import { getRecordingTitle } from '../core/format/recordingText';
import type { Recording } from '../core/library/recording';
import { getDeviceTime, getLocalDayIndex } from '../core/time/zonedTime';
import type { RegionalSettings } from '../ports/device';
import { useServices } from './useServices';

/** Creating an `Intl.DateTimeFormat` takes milliseconds on Hermes, so all components share one formatter. */
const formatters = new WeakMap<RegionalSettings, DateFormatter>();

function getFormatter(regionalSettings: RegionalSettings): DateFormatter {
  const formatter = formatters.get(regionalSettings) ?? createDateFormatter(regionalSettings);
  formatters.set(regionalSettings, formatter);
  return formatter;
}

export function useDateFormatter(): DateFormatter {
  return useStore(useServices().adapters.regionalSettings, getFormatter);
}

/** Today's day index. It is read again when the app returns to the foreground. */
export function useTodayIndex(): number {
  const { appVisibility, clock } = useServices().adapters;
  return useStore(appVisibility, () => getLocalDayIndex(getDeviceTime(clock.getEpochMs())));
}

export function useRecordingTitle(recording: Recording): string {
  return getRecordingTitle(recording, useDateFormatter(), useTodayIndex());
}
