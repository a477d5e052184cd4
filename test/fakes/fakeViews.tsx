import { useEffect, useEffectEvent } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { DateTimePickerProps, MapViewProps, MediaPlayerProps, NativeViews } from '../../src/ports/views';

function DateTimePicker({ accessibilityLabel, valueLabel }: DateTimePickerProps) {
  // `fireEvent(element, 'change', date)` reaches this component's `onChange` prop.
  return <Text aria-label={accessibilityLabel}>{valueLabel}</Text>;
}

/** The props of the mounted instances of one view. */
function createPropsRegistry<Props>(viewName: string) {
  const mountedProps = new Set<Props>();
  return {
    registerProps(props: Props) {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    },
    getMountedCount: () => mountedProps.size,
    getProps() {
      const props = [...mountedProps].at(-1);
      if (!props) throw new Error(`${viewName} is not mounted`);
      return props;
    },
  };
}

/** The native views. A test reads their props, and calls their callbacks to raise a native event. */
export function createFakeViews() {
  const players = createPropsRegistry<MediaPlayerProps>('MediaPlayer');
  const maps = createPropsRegistry<MapViewProps>('MapView');
  /** Includes the initial position of each player. */
  const seekTimesSec: number[] = [];
  let previewMountCount = 0;

  function countPreviewMount() {
    previewMountCount++;
  }

  function CameraPreview() {
    useEffect(() => countPreviewMount(), []);
    return <View testID="camera-preview" />;
  }

  function MediaPlayer(props: MediaPlayerProps) {
    const recordSeek = useEffectEvent(() => void seekTimesSec.push(props.timeSec));
    useEffect(() => recordSeek(), [props.seekCount]);
    useEffect(() => players.registerProps(props), [props]);
    return null;
  }

  function MapView(props: MapViewProps) {
    useEffect(() => maps.registerProps(props), [props]);
    return props.markers.map(({ id, accessibilityLabel, content }) => (
      <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={() => props.onMarkerPress(id)}>
        {content}
      </Pressable>
    ));
  }

  const components: NativeViews = { CameraPreview, MediaPlayer, MapView, DateTimePicker };
  return {
    components,
    getPlayer: players.getProps,
    getPlayerCount: players.getMountedCount,
    getMap: maps.getProps,
    seekTimesSec,
    getPreviewMountCount: () => previewMountCount,
  };
}
