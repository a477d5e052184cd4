import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../core/format/quantities';
import type { LocatedRecording } from '../../core/library/recording';
import { createPins } from '../../core/map/pins';
import { fitBounds, type ViewSize } from '../../core/map/projection';
import { useServices } from '../../hooks/useServices';
import type { MapBounds } from '../../ports/views';
import { useTheme } from '../../theme/ThemeProvider';
import { MapCard } from './MapCard';
import { OfflineMap } from './OfflineMap';
import { getPinLabel, PinView } from './PinView';

interface PinMapProps {
  /** At least one. */
  recordings: readonly LocatedRecording[];
  size: ViewSize;
  /** The pin that contains this recording shows its card. */
  selectedRecordingId: string | undefined;
  onSelect: (recordings: readonly LocatedRecording[]) => void;
}

function ConnectedMap({
  recordings,
  size,
  selectedRecordingId,
  onSelect,
  isOnline,
}: PinMapProps & { isOnline: boolean }): ReactElement {
  const { MapView } = useServices().adapters.views;
  const { colorScheme } = useTheme();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  // The bounds keep the size that they were reported for, because a map may not report again after a resize.
  const [viewport, setViewport] = useState<{ bounds: MapBounds; size: ViewSize } | null>(null);
  const hasTiles = isOnline && !hasLoadFailed;
  const fittedBounds = useMemo(() => fitBounds(recordings, size), [recordings, size]);
  const { bounds, size: boundsSize } = (hasTiles && viewport) || { bounds: fittedBounds, size };
  const pins = useMemo(() => createPins(recordings, bounds, boundsSize), [recordings, bounds, boundsSize]);
  const selectedPin = pins.find((pin) => pin.recordings.some(({ id }) => id === selectedRecordingId));

  function selectPin(pinId: string): void {
    onSelect(pins.find(({ id }) => id === pinId)?.recordings ?? []);
  }

  return (
    <>
      {hasTiles ? (
        <MapView
          initialBounds={fittedBounds}
          colorScheme={colorScheme}
          markers={pins.map((pin) => ({
            id: pin.id,
            lat: pin.lat,
            lon: pin.lon,
            accessibilityLabel: getPinLabel(pin),
            content: <PinView pin={pin} isSelected={pin === selectedPin} />,
          }))}
          onMarkerPress={selectPin}
          onBoundsChange={(visibleBounds) => setViewport({ bounds: visibleBounds, size })}
          onLoadError={() => setHasLoadFailed(true)}
        />
      ) : (
        <OfflineMap size={size} pins={pins} selectedPinId={selectedPin?.id} onPinPress={selectPin} />
      )}
      {selectedPin && (
        <MapCard
          title={`${formatCount(selectedPin.recordings.length, 'recording')} here`}
          recordings={selectedPin.recordings}
          mapSize={size}
          pin={selectedPin}
          onClose={() => onSelect([])}
        />
      )}
    </>
  );
}

/** The platform's map, or a grid without a connection. A change of connection starts again from all pins. */
export function PinMap(props: PinMapProps): ReactElement {
  const isOnline = useStore(useServices().adapters.isOnline);
  return <ConnectedMap key={String(isOnline)} isOnline={isOnline} {...props} />;
}
