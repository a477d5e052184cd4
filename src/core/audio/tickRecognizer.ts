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
/** No person knocks that evenly for this long. It is less than a default clip, so a clock of that sound records once. */
const MIN_KNOCK_SERIES_SEC = 20;

interface ClassifiedClick extends Click {
  isPeriodic: boolean;
  /** The start of the unbroken run of periodic clicks that this one continues. Otherwise its own `timeSec`. */
  seriesStartSec: number;
  isTick: boolean;
}

/**
 * The clicks that precede `click` in a series, latest first, as `earlierClicks` are. Tries each of those as the previous
 * tick, since a tock or another clock may lie between.
 */
function findPredecessors(click: Click, earlierClicks: readonly ClassifiedClick[]): ClassifiedClick[] | null {
  for (const previousClick of earlierClicks) {
    const periodSec = click.timeSec - previousClick.timeSec;
    if (periodSec > MAX_PERIOD_SEC) break;
    const toleranceSec = Math.max(MIN_JITTER_SEC, JITTER_RATIO * (click.timeSec - earlierClicks[0]!.timeSec));
    const predecessors: ClassifiedClick[] = [];
    let member: ClassifiedClick | undefined = previousClick;
    while (member) {
      predecessors.push(member);
      if (predecessors.length === SERIES_LENGTH - 1) return predecessors;
      const expectedSec: number = member.timeSec - periodSec;
      member = earlierClicks.find(({ timeSec }) => Math.abs(timeSec - expectedSec) <= toleranceSec);
    }
  }
  return null;
}

/** True if a periodic `click`, whose series has lasted `seriesDurationSec`, comes from a mechanism. */
function isMechanical(click: Click, seriesDurationSec: number, similarClicks: readonly ClassifiedClick[]): boolean {
  if (similarClicks.filter(({ isPeriodic }) => isPeriodic).length < similarClicks.length / 2) return false;
  if (!click.resemblesKnock || seriesDurationSec >= MIN_KNOCK_SERIES_SEC) return true;
  // A recognized clock stays recognized when a sound or a recorder restart breaks its series.
  return similarClicks.some(({ isTick, resemblesKnock }) => isTick && resemblesKnock);
}

/** Returns a function that takes each click of one stream, in order, and returns its spectrum if it is a tick. */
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
    const predecessors = findPredecessors(click, similarClicks);
    const isPeriodic = predecessors !== null;
    const seriesStartSec = isPeriodic ? predecessors[0]!.seriesStartSec : click.timeSec;
    const isTick = isPeriodic && isMechanical(click, click.timeSec - seriesStartSec, similarClicks);
    clicks = [{ ...click, isPeriodic, seriesStartSec, isTick }, ...clicks].slice(0, MAX_CLICK_COUNT);
    if (!isTick) return null;
    // The tick with the least bass is the least likely to have coincided with another sound.
    const { powers, totalPower } = maxBy([click, ...predecessors], (tick) => tick.totalPower / sumPowers(tick.powers))!;
    return powers.map((power) => (power * click.totalPower) / totalPower);
  };
}
