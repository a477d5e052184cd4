export const BAND_COUNT = 48;
const MIN_FREQUENCY_HZ = 35;
const MAX_FREQUENCY_HZ = 7600;
/** The mel scale is linear well below this frequency and logarithmic well above it. */
const MEL_CORNER_HZ = 700;
const MEL_RATIO = (MAX_FREQUENCY_HZ + MEL_CORNER_HZ) / (MIN_FREQUENCY_HZ + MEL_CORNER_HZ);

/** The lower edge of each mel band, followed by the upper edge of the last. */
export const BAND_EDGES_HZ: readonly number[] = Array.from(
  { length: BAND_COUNT + 1 },
  (_, index) => (MIN_FREQUENCY_HZ + MEL_CORNER_HZ) * MEL_RATIO ** (index / BAND_COUNT) - MEL_CORNER_HZ,
);
