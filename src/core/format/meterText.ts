import type { TriggerConfig, TriggerReading } from '../audio/trigger';
import { formatDb } from './quantities';

type MeterReading = Pick<TriggerReading, 'level' | 'aboveBackgroundDb' | 'isTriggered'>;

/** The integer that a meter shows: `level` for the level trigger, `aboveBackgroundDb` for the adaptive one. */
export function getMeterValue(reading: MeterReading | undefined, mode: TriggerConfig['mode']): number {
  if (!reading) return 0;
  if (mode === 'level') return Math.round(reading.level);
  // Rounding up would show the trigger line's value for a reading that did not fire.
  return reading.isTriggered ? Math.round(reading.aboveBackgroundDb) : Math.floor(reading.aboveBackgroundDb);
}

/** `Level 72` or `19 dB above the background`. */
export function describeMeterValue(value: number, mode: TriggerConfig['mode']): string {
  return mode === 'level' ? `Level ${value}` : `${formatDb(value)} above the background`;
}
