import { maxBy } from '../maxBy';
import { sumPowers, type BandPowers } from './bands';
import type { Click } from './clickDetector';

const HISTORY_SEC = 40;
/** Bounds the work in rain, whose drops are clicks too. */
const MAX_CLICK_COUNT = 64;
/** Clicks whose powers are within this factor, 8 dB, may come from one mechanism. */
const MAX_POWER_RATIO = 6.3;
/** A click is periodic if it completes a series of this many at equal intervals. */
const SERIES_LENGTH = 4;
const MAX_PERIOD_SEC = 5.1;
/** Intervals are equal within this fraction of the time between two clicks. A person's steps or blows vary by more. */
const JITTER_RATIO = 0.03;
const MIN_JITTER_SEC = 0.012;

interface ClassifiedClick extends Click {
  isPeriodic: boolean;
}

/** Tries each of `earlierClicks` (latest first) as the previous tick, since a tock or another clock may lie between. */
function findSeries(click: Click, earlierClicks: readonly Click[]): Click[] | null {
  for (const previousClick of earlierClicks) {
    const periodSec = click.timeSec - previousClick.timeSec;
    if (periodSec > MAX_PERIOD_SEC) break;
    const toleranceSec = Math.max(MIN_JITTER_SEC, JITTER_RATIO * (click.timeSec - earlierClicks[0]!.timeSec));
    const series = [click];
    let member: Click | undefined = previousClick;
    while (member) {
      series.push(member);
      if (series.length === SERIES_LENGTH) return series;
      const expectedSec: number = member.timeSec - periodSec;
      member = earlierClicks.find(({ timeSec }) => Math.abs(timeSec - expectedSec) <= toleranceSec);
    }
  }
  return null;
}

/**
 * Returns a function that takes each click of one stream, in order. It returns the tick's spectrum if the click is
 * periodic, and so were most clicks of its strength in the last 40 s. Otherwise it returns `null`.
 */
export function createTickRecognizer(): (click: Click) => BandPowers | null {
  /** Latest first. */
  let clicks: ClassifiedClick[] = [];
  return (click) => {
    const similarClicks = clicks.filter(
      ({ timeSec, totalPower }) =>
        click.timeSec - timeSec <= HISTORY_SEC &&
        totalPower <= click.totalPower * MAX_POWER_RATIO &&
        totalPower >= click.totalPower / MAX_POWER_RATIO,
    );
    const series = findSeries(click, similarClicks);
    clicks = [{ ...click, isPeriodic: series !== null }, ...clicks].slice(0, MAX_CLICK_COUNT);
    const periodicCount = similarClicks.filter(({ isPeriodic }) => isPeriodic).length;
    if (!series || periodicCount < similarClicks.length / 2) return null;
    // The tick with the least bass is the least likely to have coincided with another sound.
    const { powers, totalPower } = maxBy(series, (tick) => tick.totalPower / sumPowers(tick.powers))!;
    return powers.map((power) => (power * click.totalPower) / totalPower);
  };
}
