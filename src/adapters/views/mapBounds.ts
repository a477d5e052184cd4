import type { MapBounds } from '../../ports/views';

/** Maps a longitude to [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Map libraries report an area across the antimeridian with `west` below -180, or with `east` below `west`. */
export function normalizeBounds({ west, south, east, north }: MapBounds): MapBounds {
  const widthDeg = east >= west ? east - west : east - west + 360;
  if (widthDeg >= 360) return { west: -180, south, east: 180, north };
  return { west: wrapLongitude(west), south, east: wrapLongitude(west) + widthDeg, north };
}
