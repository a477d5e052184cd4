import { maxBy } from '../maxBy';
import { sumPowers, type BandPowers } from './bands';
import type { Click } from './clickDetector';

const HISTORY_SEC = 40;
/** Bounds the work in rain, whose drops are clicks too. */
const MAX_CLICK_COUNT = 64;
/** Clicks whose powers are within this factor, 8 dB, may come from one mechanism. */
const MAX_POWER_RATIO = 6.3;
const MAX_PERIOD_SEC = 5.1;
/**
 * A click is periodic if it completes a series of this many at equal intervals. A person's timing errors add up over a
 * series, and a clock's do not.
 */
const SERIES_LENGTH = 7;
/** After a tick of similar strength, this many suffice, so that masked ticks or a recorder restart lose no clock. */
const KNOWN_CLOCK_SERIES_LENGTH = 4;
/** Each click of a series is on time within this fraction of the latest interval. */
const JITTER_RATIO = 0.014;
/** Covers the error of `Click.timeSec`. */
const MIN_JITTER_SEC = 0.0075;
/** A periodic click is a tick if this fraction of the clicks of its strength in `HISTORY_SEC` were periodic too. */
const MIN_PERIODIC_FRACTION = 0.33;

interface ClassifiedClick extends Click {
  isPeriodic: boolean;
  isTick: boolean;
}

/** Tries each of `earlierClicks` (latest first) as the first tick, since a tock or another clock may lie between. */
function findSeries(click: Click, earlierClicks: readonly Click[], length: number): Click[] | null {
  for (const firstClick of earlierClicks.slice(length - 2)) {
    const periodSec = (click.timeSec - firstClick.timeSec) / (length - 1);
    if (periodSec > MAX_PERIOD_SEC) break;
    const toleranceSec = Math.max(MIN_JITTER_SEC, JITTER_RATIO * (click.timeSec - earlierClicks[0]!.timeSec));
    const series = [click];
    for (const earlierClick of earlierClicks) {
      const errorSec = earlierClick.timeSec - (click.timeSec - series.length * periodSec);
      if (errorSec < -toleranceSec) break;
      if (errorSec <= toleranceSec) series.push(earlierClick);
      if (series.length === length) return series;
    }
  }
  return null;
}

/** Returns a function that takes each click of one stream, in order, and returns its spectrum if it is a tick. */
export function createTickRecognizer(): (click: Click) => BandPowers | null {
  /** Latest first. */
  const clicks: ClassifiedClick[] = [];
  return (click) => {
    const similarClicks = clicks.filter(
      ({ timeSec, totalPower }) =>
        click.timeSec - timeSec <= HISTORY_SEC &&
        totalPower <= click.totalPower * MAX_POWER_RATIO &&
        totalPower >= click.totalPower / MAX_POWER_RATIO,
    );
    const seriesLength = similarClicks.some(({ isTick }) => isTick) ? KNOWN_CLOCK_SERIES_LENGTH : SERIES_LENGTH;
    const series = findSeries(click, similarClicks, seriesLength);
    const periodicCount = similarClicks.filter(({ isPeriodic }) => isPeriodic).length;
    const isTick = series !== null && periodicCount >= MIN_PERIODIC_FRACTION * similarClicks.length;
    clicks.unshift({ ...click, isPeriodic: series !== null, isTick });
    clicks.splice(MAX_CLICK_COUNT);
    if (!isTick) return null;
    // The tick with the least bass is the least likely to have coincided with another sound.
    const { powers, totalPower } = maxBy(series, (tick) => tick.totalPower / sumPowers(tick.powers))!;
    return powers.map((power) => (power * click.totalPower) / totalPower);
  };
}
