import { clampLevel, computeLevel } from './level';
import { ADAPTIVE_METER_THRESHOLD, type Sensitivity, type Trigger } from './trigger';

const BAND_CENTERS_HZ = [80, 150, 280, 510, 940, 1730, 3200, 5900];
const ANALYSIS_RATE_HZ = 16_000;
const HOP_SEC = 0.025;
const HISTORY_HOP_COUNT = 160;
const WARM_UP_HOP_COUNT = 40;
const MARGINS_DB: Record<Sensitivity, number> = { low: 12, medium: 8, high: 6 };

/** Returns a function that takes one hop and returns the dB by which it exceeds the band's threshold. */
function createBand(centerRatio: number, marginDb: number): (hop: Float32Array) => number {
  const angle = 2 * Math.PI * centerRatio;
  const alpha = Math.sin(angle) / 3.2;
  const [b0, a1, a2] = [alpha / (1 + alpha), (-2 * Math.cos(angle)) / (1 + alpha), (1 - alpha) / (1 + alpha)];
  const energies: number[] = [];
  const historyDb: number[] = [];
  let state1 = 0;
  let state2 = 0;
  return (hop) => {
    let energy = 1e-9;
    for (let index = 0; index < hop.length; index++) {
      const state = hop[index]! - a1 * state1 - a2 * state2;
      const output = b0 * (state - state2);
      energy += output * output;
      state2 = state1;
      state1 = state;
    }
    if (energies.push(energy) > 3) energies.shift();
    const energyDb = 10 * Math.log10(energies.reduce((sum, value) => sum + value) / energies.length);
    const sortedDb = new Float32Array(historyDb).sort();
    if (historyDb.push(energyDb) > HISTORY_HOP_COUNT) historyDb.shift();
    if (sortedDb.length < WARM_UP_HOP_COUNT) return -marginDb;
    const upperDb = sortedDb[Math.floor(sortedDb.length * 0.9)]!;
    const medianDb = sortedDb[Math.floor(sortedDb.length * 0.5)]!;
    return energyDb - upperDb - Math.max(marginDb, 2 * (upperDb - medianDb));
  };
}

/** Fires when a frequency band stands out from its last 4 s for two hops. */
export function createAdaptiveTrigger(sensitivity: Sensitivity, sampleRateHz: number): Trigger {
  const factor = Math.max(1, Math.floor(sampleRateHz / ANALYSIS_RATE_HZ));
  const rateHz = sampleRateHz / factor;
  const hop = new Float32Array(Math.floor(rateHz * HOP_SEC));
  const bands = BAND_CENTERS_HZ.filter((centerHz) => centerHz < rateHz / 2).map((centerHz) =>
    createBand(centerHz / rateHz, MARGINS_DB[sensitivity]),
  );
  let previousExcessDb = -Infinity;
  return {
    processBuffer(samples) {
      let excessDb = -Infinity;
      for (let start = 0; start + hop.length * factor <= samples.length; start += hop.length * factor) {
        for (let index = 0; index < hop.length; index++) hop[index] = samples[start + index * factor]!;
        const hopExcessDb = Math.max(...bands.map((measureExcess) => measureExcess(hop)));
        excessDb = Math.max(excessDb, Math.min(hopExcessDb, previousExcessDb));
        previousExcessDb = hopExcessDb;
      }
      const meterLevel = clampLevel(ADAPTIVE_METER_THRESHOLD + excessDb * (excessDb < 0 ? 5 : 1));
      return { level: computeLevel(samples), meterLevel, isTriggered: excessDb >= 0 };
    },
  };
}
