export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number | null;
}

/**
 * Neither method shows a dialog. Both reject without permission or with location services off. The app's permission
 * gives no new fix in the background.
 */
export interface LocationProvider {
  getLastKnownFix(maxAgeMs: number): Promise<LocationFix | null>;
  /** Has no timeout of its own. */
  getCurrentFix(): Promise<LocationFix>;
}
