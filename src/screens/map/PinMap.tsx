import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { LocatedRecording } from '../../core/library/recording';
import { createPins, type Pin } from '../../core/map/pins';
import { fitBounds, type ViewSize } from '../../core/map/projection';
import { useServices } from '../../hooks/useServices';
import type { MapBounds } from '../../ports/views';
import { useTheme } from '../../theme/ThemeProvider';
import { OfflineMap } from './OfflineMap';
import { getPinLabel, PinView } from './PinView';

interface PinMapProps {
  /** At least one. */
  recordings: readonly LocatedRecording[];
  size: ViewSize;
  selectedPinId: string | undefined;
  onPinPress: (pin: Pin) => void;
}

function ConnectedMap({
  recordings,
  size,
  selectedPinId,
  onPinPress,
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

  function handlePinPress(pinId: string): void {
    const pin = pins.find(({ id }) => id === pinId);
    if (pin) onPinPress(pin);
  }

  if (!hasTiles)
    return <OfflineMap size={size} pins={pins} selectedPinId={selectedPinId} onPinPress={handlePinPress} />;
  return (
    <MapView
      initialBounds={fittedBounds}
      colorScheme={colorScheme}
      markers={pins.map((pin) => ({
        id: pin.id,
        lat: pin.lat,
        lon: pin.lon,
        accessibilityLabel: getPinLabel(pin),
        content: <PinView pin={pin} isSelected={pin.id === selectedPinId} />,
      }))}
      onMarkerPress={handlePinPress}
      onBoundsChange={(visibleBounds) => setViewport({ bounds: visibleBounds, size })}
      onLoadError={() => setHasLoadFailed(true)}
    />
  );
}

/** The platform's map, or a grid without a connection. A change of connection starts again from all pins. */
export function PinMap(props: PinMapProps): ReactElement {
  const isOnline = useStore(useServices().adapters.isOnline);
  return <ConnectedMap key={String(isOnline)} isOnline={isOnline} {...props} />;
}
