const CHANNEL_COUNT = 4;
/** On a scale of 0 to 255. Sensor noise in an unlit room stays below it once an image is scaled down. */
const MIN_VISIBLE_LUMA = 36;
/** A standby light or a clock's display covers less of an image than this. */
const MIN_VISIBLE_FRACTION = 0.02;

/** True if almost every pixel of `rgbaBytes` is close to black, by its Rec. 601 luma. */
export function isImageDark(rgbaBytes: Uint8Array): boolean {
  let visiblePixelCount = 0;
  for (let offset = 0; offset < rgbaBytes.length; offset += CHANNEL_COUNT) {
    const luma = 0.299 * rgbaBytes[offset]! + 0.587 * rgbaBytes[offset + 1]! + 0.114 * rgbaBytes[offset + 2]!;
    if (luma >= MIN_VISIBLE_LUMA) visiblePixelCount++;
  }
  return visiblePixelCount < (rgbaBytes.length / CHANNEL_COUNT) * MIN_VISIBLE_FRACTION;
}
