import type { Unsubscribe } from './observable';

/** In `landscapeLeft` the phone's top edge points left; in `landscapeRight` it points right. */
export type Orientation = 'portrait' | 'landscapeLeft' | 'landscapeRight';

/** Direction of gravity in g. `x` points to the phone's right edge, `y` to its top edge, `z` out of the screen. */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

export interface MotionSensor {
  /** Reports a few times a second. An upright phone reads `y: -1`. Never reports on a phone without the sensor. */
  subscribeToGravity(listener: (gravity: Gravity) => void): Unsubscribe;
}

export type Appearance = 'system' | 'light' | 'dark';

/** Calls of one method take effect in call order. */
export interface Display {
  /** Rotates the interface and holds it. `null` returns rotation to the system. */
  lockOrientation(orientation: Orientation | null): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Lowers the brightness, or restores the user's own. */
  setDimmed(isDimmed: boolean): Promise<void>;
  /** Sets the appearance of native controls, such as the keyboard and pickers. */
  setAppearance(appearance: Appearance): void;
}

export interface BatteryStatus {
  /** From 0 to 100. */
  levelPercent: number;
  isPluggedIn: boolean;
}

export interface Battery {
  /** Resolves with `null` if the phone does not report it. */
  getStatus(): Promise<BatteryStatus | null>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'deletion'): void;
}

/** iOS's `inactive` counts as `foreground`. Android reports `background` during a permission dialog too. */
export type AppVisibility = 'foreground' | 'background';

export interface RegionalSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, such as `GB`. */
  regionCode: string | null;
  uses24HourClock: boolean;
  /** IANA, such as `Europe/London`. */
  timeZone: string | null;
}
