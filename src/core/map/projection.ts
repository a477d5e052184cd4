import type { Coordinates } from '../../ports/location';
import type { MapBounds } from '../../ports/views';
import { clamp } from '../clamp';

/** The limit of Web Mercator, in degrees. */
const MAX_LATITUDE = 85;
/** About 400 m, so that a single spot shows its neighbourhood. */
const MIN_SPAN_DEGREES = 0.005;
/** Points that stay free at each edge. A pin stands above its location, and a notice can lie above that. */
const MARGINS = { top: 128, bottom: 40, side: 88 };
/** The minimum fraction of a small view that remains for the locations. */
const MIN_AREA_FRACTION = 0.2;

export interface ViewSize {
  width: number;
  height: number;
}

export interface ViewPoint {
  x: number;
  y: number;
}

/** Web Mercator's vertical coordinate, in the same unit as degrees of longitude. */
function convertLatitudeToY(lat: number): number {
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return (Math.asinh(Math.tan(radians)) * 180) / Math.PI;
}

function convertYToLatitude(y: number): number {
  return (Math.atan(Math.sinh((y * Math.PI) / 180)) * 180) / Math.PI;
}

function getRange(values: readonly number[]): { center: number; span: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { center: (min + max) / 2, span: max - min };
}

/** The bounds, in the proportions of `size`, that show every member of `locations` (at least one). */
export function fitBounds(locations: readonly Coordinates[], size: ViewSize): MapBounds {
  const directRange = getRange(locations.map(({ lon }) => lon));
  const antimeridianRange = getRange(locations.map(({ lon }) => (lon < 0 ? lon + 360 : lon)));
  const xRange = directRange.span > 180 && antimeridianRange.span < directRange.span ? antimeridianRange : directRange;
  const yRange = getRange(locations.map(({ lat }) => convertLatitudeToY(lat)));
  const areaWidth = Math.max(size.width - 2 * MARGINS.side, size.width * MIN_AREA_FRACTION);
  const areaHeight = Math.max(size.height - MARGINS.top - MARGINS.bottom, size.height * MIN_AREA_FRACTION);
  const degreesPerPoint = Math.max(xRange.span / areaWidth, yRange.span / areaHeight, MIN_SPAN_DEGREES / areaWidth);
  const xSpan = Math.min(360, size.width * degreesPerPoint);
  const ySpan = size.height * degreesPerPoint;
  const centerY = yRange.center + ((MARGINS.top - MARGINS.bottom) / 2) * degreesPerPoint;
  const west = xRange.center - xSpan / 2;
  const wrappedWest = west < -180 ? west + 360 : west;
  return {
    west: wrappedWest,
    east: wrappedWest + xSpan,
    south: convertYToLatitude(centerY - ySpan / 2),
    north: convertYToLatitude(centerY + ySpan / 2),
  };
}

/** Returns a function that gives a location's position in a view of `size` that shows `bounds`. */
export function createProjection(bounds: MapBounds, size: ViewSize): (location: Coordinates) => ViewPoint {
  const centerLon = (bounds.west + bounds.east) / 2;
  const topY = convertLatitudeToY(bounds.north);
  const ySpan = topY - convertLatitudeToY(bounds.south);
  return ({ lat, lon }) => {
    const degreesFromCenter = ((lon - centerLon + 900) % 360) - 180;
    return {
      x: (0.5 + degreesFromCenter / (bounds.east - bounds.west)) * size.width,
      y: ((topY - convertLatitudeToY(lat)) / ySpan) * size.height,
    };
  };
}
