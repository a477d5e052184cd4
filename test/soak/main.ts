// Usage: npm run soak [-- --seed N --hours N]
import { parseArgs } from 'node:util';
import { sumBy } from '../../src/core/sumBy';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import type { Platform } from '../fakes/fakeHardware';
import type { TestPhone } from '../harness/testPhone';
import { DEVICE_FAULTS, KILL_FAULTS } from './faults';
import { FAILURE_KINDS, startNight } from './night';
import { createSeededRandom, type Random } from './random';

const MAX_SEED = 2_147_483_646;
const MAX_HOUR_COUNT = 100;
const MIN_RECORDINGS_PER_HOUR = 125;
const MAX_HEAP_GROWTH_BYTES = 10_000_000;
/** The first captures make V8 compile the code, which is not growth. */
const WARM_UP_MS = 10 * MINUTE_MS;

function parseInteger(name: string, text: string, max: number) {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > max) {
    throw new RangeError(`--${name} must be an integer from 1 to ${max}, received ${text}`);
  }
  return Number(text);
}

function parseOptions() {
  const options = { seed: { type: 'string', default: '1' }, hours: { type: 'string', default: '9' } } as const;
  const { seed, hours } = parseArgs({ options }).values;
  return { seed: parseInteger('seed', seed, MAX_SEED), hourCount: parseInteger('hours', hours, MAX_HOUR_COUNT) };
}

/** Excludes the content of the fake stores. It includes the logs of the fakes, so it errs high. */
function measureHeapBytes({ files, keyValueStore }: TestPhone) {
  // The first collection leaves the sweeping of array buffers unfinished.
  globalThis.gc!();
  globalThis.gc!();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  const storedValues = [...files.contents.values(), ...keyValueStore.values.values()];
  return heapUsed + arrayBuffers - sumBy(storedValues, ({ length }) => length);
}

/** The device faults run in one process, because a restart would hide a leak. The process kills follow them. */
async function soakPlatform(platform: Platform, durationMs: number, random: Random) {
  const night = await startNight(platform, random);
  const transientFaults = DEVICE_FAULTS.filter(({ getStopReason }) => !getStopReason);
  await night.runSessions(WARM_UP_MS, DEVICE_FAULTS);
  const initialHeapBytes = measureHeapBytes(night.phone);
  await night.runSessions(0.6 * durationMs, DEVICE_FAULTS);
  // At the default duration, this one session outlasts the first chunk of its level history.
  await night.runSession(0.25 * durationMs, transientFaults);
  const heapGrowthBytes = measureHeapBytes(night.phone) - initialHeapBytes;
  await night.runSessions(0.15 * durationMs, KILL_FAULTS);
  return { ...(await night.finishNight()), heapGrowthBytes, contractViolations: night.phone.contractViolations };
}

async function runSoak() {
  const { seed, hourCount } = parseOptions();
  const random = createSeededRandom(seed);
  const durationMs = (hourCount * HOUR_MS) / 2;
  const results = [await soakPlatform('ios', durationMs, random), await soakPlatform('android', durationMs, random)];
  const failures = results.flatMap((result) => result.failures);
  const recordingCount = sumBy(results, (result) => result.recordingCount);
  const minRecordingCount = MIN_RECORDINGS_PER_HOUR * hourCount;
  const heapGrowthBytes = sumBy(results, (result) => result.heapGrowthBytes);

  const problems = [
    ...failures.map(({ kind, description }) => `${kind}: ${description}`),
    ...results.flatMap((result) => result.contractViolations),
  ];
  if (recordingCount < minRecordingCount) problems.push(`recordingCount must be at least ${minRecordingCount}`);
  if (heapGrowthBytes >= MAX_HEAP_GROWTH_BYTES) problems.push(`heapGrowthBytes must be below ${MAX_HEAP_GROWTH_BYTES}`);
  problems.forEach((problem) => console.error(problem));

  console.log(`recordingCount: ${recordingCount}`);
  for (const kind of FAILURE_KINDS) {
    console.log(`${kind}Count: ${failures.filter((failure) => failure.kind === kind).length}`);
  }
  console.log(`heapGrowthBytes: ${heapGrowthBytes}`);
  return problems.length === 0;
}

// Node exits when nothing is left to run, so a promise that never settles must count as a failure too.
process.exitCode = 1;
runSoak().then((hasPassed) => (process.exitCode = hasPassed ? 0 : 1), console.error);
