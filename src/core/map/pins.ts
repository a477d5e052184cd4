import type { Coordinates } from '../../ports/location';
import type { MapBounds } from '../../ports/views';
import type { LocatedRecording } from '../library/recording';
import { createProjection, type ViewPoint, type ViewSize } from './projection';

/** Recordings closer than this on screen share a pin, which bounds the number of pins by the size of the view. */
const PIN_SPACING_PT = 64;

export interface Pin extends Coordinates, ViewPoint {
  /** The id of its first recording, whose position it has. */
  id: string;
  recordings: LocatedRecording[];
}

/** The pins in and just around a view of `size` that shows `bounds`. */
export function createPins(recordings: readonly LocatedRecording[], bounds: MapBounds, size: ViewSize): Pin[] {
  const projectLocation = createProjection(bounds, size);
  const pins: Pin[] = [];
  for (const recording of recordings) {
    const { x, y } = projectLocation(recording);
    if (
      x < -PIN_SPACING_PT ||
      x > size.width + PIN_SPACING_PT ||
      y < -PIN_SPACING_PT ||
      y > size.height + PIN_SPACING_PT
    )
      continue;
    const nearbyPin = pins.find((pin) => Math.abs(pin.x - x) < PIN_SPACING_PT && Math.abs(pin.y - y) < PIN_SPACING_PT);
    if (nearbyPin) nearbyPin.recordings.push(recording);
    else pins.push({ id: recording.id, lat: recording.lat, lon: recording.lon, x, y, recordings: [recording] });
  }
  return pins;
}
