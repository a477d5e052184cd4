import type { Gravity, Orientation } from '../../../ports/device';

/** expo-camera on iOS switches at this value too, so the row and the file agree. */
const MIN_AXIS_GRAVITY = 0.75;

/** A phone that lies flat, is upside down or is held diagonally keeps `previousOrientation`. */
export function resolveOrientation({ x, y }: Gravity, previousOrientation: Orientation): Orientation {
  if (x <= -MIN_AXIS_GRAVITY) return 'landscapeLeft';
  if (x >= MIN_AXIS_GRAVITY) return 'landscapeRight';
  return y <= -MIN_AXIS_GRAVITY ? 'portrait' : previousOrientation;
}
