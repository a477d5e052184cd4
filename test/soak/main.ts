import { parseArgs } from 'node:util';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import type { Platform } from '../fakes/fakeHardware';
import type { TestPhone } from '../harness/testPhone';
import { DEVICE_FAULTS, KILL_FAULTS } from './faults';
import { startNight } from './night';
import { readStoredRecordings } from './oracle';
import { createSeededRandom, type Random } from './random';

const MAX_SEED = 2_147_483_646;
const MIN_CAPTURE_COUNT = 1000;
const MAX_HEAP_GROWTH_BYTES = 10_000_000;

function parseSeed() {
  const { seed } = parseArgs({ options: { seed: { type: 'string', default: '1' } } }).values;
  if (!/^[1-9]\d*$/.test(seed) || Number(seed) > MAX_SEED) {
    throw new RangeError(`--seed must be an integer from 1 to ${MAX_SEED}, received ${seed}`);
  }
  return Number(seed);
}

/** Excludes the content of the fake stores. It includes the logs of the fakes and the oracle, so it errs high. */
function measureHeapBytes({ files, keyValueStore }: TestPhone) {
  // The first collection leaves the sweeping of array buffers unfinished.
  globalThis.gc!();
  globalThis.gc!();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  const storedValues = [...files.contents.values(), ...keyValueStore.values.values()];
  return heapUsed + arrayBuffers - storedValues.reduce((sum, { length }) => sum + length, 0);
}

/** Half of the night in one process, because a restart would hide a leak. The process kills follow it. */
async function soakPlatform(platform: Platform, random: Random) {
  const night = await startNight(platform, random);
  // The first captures make V8 compile the muxer, which is not growth.
  await night.runEpisodes(10 * MINUTE_MS, DEVICE_FAULTS);
  const initialHeapBytes = measureHeapBytes(night.phone);
  await night.runEpisodes(4 * HOUR_MS, DEVICE_FAULTS);
  const heapGrowthBytes = measureHeapBytes(night.phone) - initialHeapBytes;
  await night.runEpisodes(30 * MINUTE_MS, KILL_FAULTS);
  const failures = await night.collectFailures();
  const { contractViolations } = night.phone;
  return { captureCount: readStoredRecordings(night.phone).length, heapGrowthBytes, failures, contractViolations };
}

async function runSoak() {
  const random = createSeededRandom(parseSeed());
  const results = [await soakPlatform('ios', random), await soakPlatform('android', random)];
  const failures = results.flatMap((result) => result.failures);
  const captureCount = results.reduce((sum, result) => sum + result.captureCount, 0);
  const heapGrowthBytes = results.reduce((sum, result) => sum + result.heapGrowthBytes, 0);

  const problems = [
    ...failures.map(({ kind, description }) => `${kind}: ${description}`),
    ...results.flatMap((result) => result.contractViolations),
  ];
  if (captureCount < MIN_CAPTURE_COUNT) problems.push(`captureCount must be at least ${MIN_CAPTURE_COUNT}`);
  if (heapGrowthBytes >= MAX_HEAP_GROWTH_BYTES) problems.push(`heapGrowthBytes must be below ${MAX_HEAP_GROWTH_BYTES}`);
  problems.forEach((problem) => console.error(problem));

  console.log(`captureCount: ${captureCount}`);
  for (const kind of ['lostRecording', 'orphanFile', 'hang', 'unloggedStop']) {
    console.log(`${kind}Count: ${failures.filter((failure) => failure.kind === kind).length}`);
  }
  console.log(`heapGrowthBytes: ${heapGrowthBytes}`);
  return problems.length === 0;
}

// Node exits when nothing is left to run, so a promise that never settles must count as a failure too.
process.exitCode = 1;
runSoak().then((hasPassed) => (process.exitCode = hasPassed ? 0 : 1), console.error);
