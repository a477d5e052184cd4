import { decodeLevels } from '../../src/core/audio/levelEncoding';
import type { Session } from '../../src/core/sessions/session';
import { sumBy } from '../../src/core/sumBy';
import { MINUTE_MS, SECOND_MS } from '../../src/core/time/units';
import { NOISE_FLOOR_LEVEL } from '../fakes/fakeAcousticScene';
import type { TestPhone } from '../harness/testPhone';
import {
  findAudibleEpisodes,
  findSignalRanges,
  getOverlapMs,
  LOUD_LEVEL,
  type SessionRecord,
  type TimeRange,
} from './sessionRecord';

const MAX_TIME_ERROR_MS = 700;
/** A recorder restart is no reported gap. */
const MAX_UNREPORTED_GAP_MS = 1500;
/** Zeros count as a gap from this duration on. */
const MIN_NO_SIGNAL_MS = 31 * SECOND_MS;
const MAX_FLUSH_INTERVAL_MS = 30 * SECOND_MS;
const NOISE_SEPARATION_MS = 10 * SECOND_MS;
const INCIDENT_SEPARATION_MS = 5 * MINUTE_MS;

/** A stored session, with its times on the monotonic clock. */
interface Report extends TimeRange {
  stopReason: string;
  gaps: TimeRange[];
  incidents: TimeRange[];
  noisePeriods: TimeRange[];
  soundCount: number;
  history: number[];
}

function readReport({ keyValueStore: { values } }: TestPhone, record: SessionRecord): Report {
  const session = JSON.parse(values.get(`session:${record.id}`)!) as Session;
  const offsetMs = record.startMs - session.startMs;
  const convertRange = ({ startMs, endMs }: TimeRange) => ({ startMs: startMs + offsetMs, endMs: endMs + offsetMs });
  const historyKeys = [...values.keys()].filter((key) => key.startsWith(`history:${record.id}:`)).sort();
  return {
    ...convertRange(session),
    stopReason: session.stopReason ?? 'processKilled',
    gaps: session.gaps.map(convertRange),
    incidents: session.incidents.map(convertRange),
    noisePeriods: session.incidents.flatMap(({ noisePeriods }) => noisePeriods.map(convertRange)),
    soundCount: sumBy(session.incidents, ({ soundCount }) => soundCount ?? 0),
    history: historyKeys.flatMap((key) => decodeLevels(values.get(key)!)),
  };
}

function describeTime({ episodes }: SessionRecord, timeMs: number) {
  return `${timeMs} ms (${episodes.findLast(({ startMs }) => startMs <= timeMs)?.description})`;
}

function isWithinTolerance(firstMs: number, secondMs: number) {
  return Math.abs(firstMs - secondMs) <= MAX_TIME_ERROR_MS;
}

function* findEndErrors(report: Report, { episodes, settings, endMs }: SessionRecord) {
  const expectedReason = episodes.at(-1)?.fault?.getStopReason?.(settings) ?? 'user';
  if (report.stopReason !== expectedReason) yield `stopReason must be ${expectedReason}, received ${report.stopReason}`;
  const maxErrorMs = expectedReason === 'processKilled' ? MAX_FLUSH_INTERVAL_MS : MAX_TIME_ERROR_MS;
  if (Math.abs(endMs - report.endMs) > maxErrorMs) yield `the report ends ${endMs - report.endMs} ms early`;
}

function* findGapErrors({ gaps }: Report, record: SessionRecord) {
  const signalRanges = findSignalRanges(record);
  for (const gap of gaps) {
    const signalMs = sumBy(signalRanges, (range) => getOverlapMs(range, gap));
    if (signalMs > MAX_UNREPORTED_GAP_MS)
      yield `the gap at ${describeTime(record, gap.startMs)} has ${signalMs} ms of signal`;
  }
  for (let index = 0; index <= signalRanges.length; index++) {
    const startMs = signalRanges[index - 1]?.endMs ?? record.startMs;
    const endMs = signalRanges[index]?.startMs ?? record.endMs;
    const unreportedMs = endMs - startMs - sumBy(gaps, (gap) => getOverlapMs(gap, { startMs, endMs }));
    if (unreportedMs <= MAX_UNREPORTED_GAP_MS) continue;
    const hasZeros = record.buffers.some(
      ({ level, ...buffer }) => level === 0 && buffer.endMs > startMs && buffer.endMs <= endMs,
    );
    if (!hasZeros || unreportedMs >= MIN_NO_SIGNAL_MS)
      yield `no gap covers ${unreportedMs} ms at ${describeTime(record, startMs)}`;
  }
}

/** Each of `runs` must span sounds that are at most `separationMs` apart, and be further than that from the next. */
function* findRunErrors(name: string, runs: TimeRange[], separationMs: number, record: SessionRecord) {
  for (const { description, sound } of findAudibleEpisodes(record)) {
    if (
      !runs.some(
        (run) =>
          getOverlapMs(run, sound) > 0 ||
          isWithinTolerance(run.startMs, sound.startMs) ||
          isWithinTolerance(run.endMs, sound.endMs),
      )
    ) {
      yield `no ${name} has the sound of ${description}`;
    }
  }
  for (const [index, run] of runs.entries()) {
    const sounds = record.episodes
      .map(({ sound }) => sound)
      .filter(
        ({ startMs, endMs }) => startMs >= run.startMs - MAX_TIME_ERROR_MS && endMs <= run.endMs + MAX_TIME_ERROR_MS,
      );
    const pausesMs = sounds.slice(1).map(({ startMs }, soundIndex) => startMs - sounds[soundIndex]!.endMs);
    if (
      !isWithinTolerance(sounds[0]?.startMs ?? NaN, run.startMs) ||
      !isWithinTolerance(sounds.at(-1)!.endMs, run.endMs)
    ) {
      yield `the ${name} at ${describeTime(record, run.startMs)} does not start and end with a sound`;
    } else if (Math.max(...pausesMs) > separationMs + MAX_TIME_ERROR_MS) {
      yield `the ${name} at ${describeTime(record, run.startMs)} has a pause of ${Math.max(...pausesMs)} ms`;
    } else if ((runs[index + 1]?.startMs ?? Infinity) - run.endMs < separationMs) {
      yield `the ${name} at ${describeTime(record, run.startMs)} is not joined with the next`;
    }
  }
}

function* findSoundErrors(report: Report, record: SessionRecord) {
  yield* findRunErrors('incident', report.incidents, INCIDENT_SEPARATION_MS, record);
  yield* findRunErrors('noise period', report.noisePeriods, NOISE_SEPARATION_MS, record);
  const [minCount, maxCount] = [findAudibleEpisodes(record).length, record.episodes.length];
  if (report.soundCount < minCount || report.soundCount > maxCount) {
    yield `soundCount must be from ${minCount} to ${maxCount}, received ${report.soundCount}`;
  }
}

function* findHistoryErrors({ history }: Report, record: SessionRecord) {
  function readLevels(startMs: number, endMs: number) {
    const startIndex = Math.floor((startMs - record.startMs) / SECOND_MS);
    const length = Math.ceil((endMs - record.startMs) / SECOND_MS) - startIndex;
    return Array.from({ length }, (_, index) => history[startIndex + index] ?? NaN);
  }

  const isBackground = (level: number) =>
    record.settings.triggerMode === 'level' ? Math.abs(level - NOISE_FLOOR_LEVEL) <= 1 : level < LOUD_LEVEL;
  for (const { description, sound, startMs, signalRange } of findAudibleEpisodes(record)) {
    const soundLevels = readLevels(sound.startMs - MAX_TIME_ERROR_MS, sound.endMs + MAX_TIME_ERROR_MS);
    const quietLevels = readLevels(Math.max(startMs, signalRange.startMs) + SECOND_MS, sound.startMs - 2 * SECOND_MS);
    if (!soundLevels.some((level) => level >= LOUD_LEVEL)) yield `the history lacks the sound of ${description}`;
    if (!quietLevels.every(isBackground)) yield `the history reads ${quietLevels.join()} before ${description}`;
  }
  const missingCount = Math.floor((record.endMs - record.startMs) / SECOND_MS) - history.length;
  const trailingGapSec = (record.endMs - (findSignalRanges(record).at(-1)?.endMs ?? record.startMs)) / SECOND_MS;
  if (missingCount > trailingGapSec + 1) yield `the history lacks ${missingCount} values`;
}

/** Describes each difference between the stored session and what the microphone delivered. */
export function findReportErrors(phone: TestPhone, record: SessionRecord) {
  const report = readReport(phone, record);
  // After a process kill, the report ends at its last flush.
  const reportedRecord = { ...record, endMs: Math.min(record.endMs, report.endMs) };
  return [
    ...findEndErrors(report, record),
    ...findGapErrors(report, reportedRecord),
    ...findSoundErrors(report, reportedRecord),
    ...findHistoryErrors(report, reportedRecord),
  ].map((error) => `${record.description}: ${error}`);
}
