import type { ComponentType, ReactElement } from 'react';
import type { Coordinates } from './location';

/**
 * Plays a video or audio file inside its parent, without controls. On iOS, mounting it, playing and pausing can change
 * the audio session, so a session must be paused meanwhile. A paused player leaves the audio session alone.
 */
export interface MediaPlayerProps {
  /** Constant for the lifetime of the view. */
  uri: string;
  isPlaying: boolean;
  isMuted: boolean;
  /** The speed as a factor, from 0.25 to 2. The pitch stays the same. */
  rate: number;
  /** Read on mount and when `seekCount` changes. A frame's presentation time shows exactly that frame. */
  timeSec: number;
  seekCount: number;
  /** Many seeks follow each other. Set it only while `isPlaying` is false. */
  isScrubbing: boolean;
  /** Called about 10 times a second during playback, and with the exact position after a pause. */
  onTimeChange: (timeSec: number) => void;
  /** The system paused playback, for a call or on backgrounding. */
  onPause: () => void;
  onEnd: () => void;
  onError: () => void;
}

/** In degrees. `east` exceeds 180 when the area crosses the antimeridian. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** Drawn with its bottom centre on the coordinates. It handles no touches. */
  content: ReactElement;
}

/** A tiled map that fills its parent. It is mounted only while the phone is online. */
export interface MapViewProps {
  initialBounds: MapBounds;
  markers: readonly MapMarker[];
  colorScheme: 'light' | 'dark';
  onMarkerPress: (id: string) => void;
  /** Called when a pan or zoom ends. */
  onBoundsChange: (bounds: MapBounds) => void;
  /** The map could not load. iOS never reports this. */
  onLoadError: () => void;
}

/** A compact control that shows a date or a time of day and opens the platform's picker. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The epoch time whose UTC fields are shown, so that the phone's time zone has no effect. */
  wallClockMs: number;
  /** `wallClockMs` as text, for a platform whose picker has no control of its own. */
  valueLabel: string;
  accessibilityLabel: string;
  accentColor: string;
  backgroundColor: string;
  colorScheme: 'light' | 'dark';
  onChange: (wallClockMs: number) => void;
}

export interface NativeViews {
  /** Fills its parent with the frames of `Camera`, letterboxed to 4:3 in photo mode. Black while it is closed. */
  CameraPreview: ComponentType;
  MediaPlayer: ComponentType<MediaPlayerProps>;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
