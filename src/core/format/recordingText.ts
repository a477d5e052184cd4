import { getRecordingTime, type Recording } from '../library/recording';
import { getLocalDayIndex, type ZonedTime } from '../time/zonedTime';
import type { DateFormatter } from './dateFormatter';

/** `Sound · level 78`, `Faint sound`, `Manual` or `Recovered`. */
export function describeOrigin({ trigger, triggerLevel }: Recording): string {
  if (trigger !== 'sound') return trigger === 'manual' ? 'Manual' : 'Recovered';
  // The automatic trigger also hears sounds below the level scale.
  return triggerLevel ? `Sound · level ${triggerLevel}` : 'Faint sound';
}

export function getRecordingTitle(recording: Recording, formatter: DateFormatter, todayIndex: number): string {
  return formatDayAndTime(getRecordingTime(recording), formatter, todayIndex);
}

/** `Today, 5:42 am`. */
export function formatDayAndTime(time: ZonedTime, formatter: DateFormatter, todayIndex: number): string {
  return `${formatter.formatRelativeDate(getLocalDayIndex(time), todayIndex)}, ${formatter.formatTime(time)}`;
}
