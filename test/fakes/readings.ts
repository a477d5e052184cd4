import type { TriggerReading } from '../../src/core/audio/trigger';

/** A reading of background noise, with no bands. `meterLevel` defaults to `level`. */
export function createReading(overrides: Partial<TriggerReading> = {}): TriggerReading {
  const level = overrides.level ?? 20;
  return {
    level,
    aboveBackgroundDb: 0,
    backgroundDb: -48,
    meterLevel: level,
    isTriggered: false,
    isReady: true,
    isIgnored: false,
    backgroundBandPowers: new Float64Array(0),
    frameBandPowers: [],
    ...overrides,
  };
}
