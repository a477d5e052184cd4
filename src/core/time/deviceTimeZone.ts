import type { Adapters } from '../../ports/adapters';
import { MINUTE_MS } from './units';

/** Every zone changes its UTC offset at a multiple of this. */
export const OFFSET_CHANGE_STEP_MS = 15 * MINUTE_MS;

type OffsetReader = (epochMs: number) => number;

/** Subtraction instead of negation, which would give -0 in UTC. */
const readEngineOffsetMinutes: OffsetReader = (epochMs) => 0 - new Date(epochMs).getTimezoneOffset();

/** Process-wide, like the engine's zone that it replaces. */
let readOffsetMinutes = readEngineOffsetMinutes;

/** Positive east of Greenwich. */
export function getDeviceUtcOffsetMinutes(epochMs: number): number {
  return readOffsetMinutes(epochMs);
}

/** On Hermes, `Date` keeps the zone of the process's start. After a change, offsets come from `Intl` instead. */
export function followDeviceTimeZone({
  regionalSettings,
  logError,
}: Pick<Adapters, 'regionalSettings' | 'logError'>): void {
  readOffsetMinutes = readEngineOffsetMinutes;
  regionalSettings.subscribe(({ timeZone }, previous) => {
    if (timeZone === null || timeZone === previous.timeZone) return;
    try {
      readOffsetMinutes = createOffsetReader(timeZone);
    } catch (error) {
      logError(`Loading the time zone ${timeZone}`, error);
    }
  });
}

/** Keeps its latest result, because each `format` is a call into the platform on Hermes. */
function createOffsetReader(timeZone: string): OffsetReader {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  let cachedOffset = { stepMs: NaN, offsetMinutes: 0 };

  return (epochMs) => {
    const stepMs = Math.floor(epochMs / OFFSET_CHANGE_STEP_MS) * OFFSET_CHANGE_STEP_MS;
    if (stepMs !== cachedOffset.stepMs) {
      const [month, day, year, hour, minute] = format.format(stepMs).split(/\D+/).map(Number);
      cachedOffset = { stepMs, offsetMinutes: (Date.UTC(year!, month! - 1, day, hour, minute) - stepMs) / MINUTE_MS };
    }
    return cachedOffset.offsetMinutes;
  };
}
