import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageView } from '../../components/MessageView';
import { Row } from '../../components/Row';
import { formatInteger } from '../../core/format/quantities';
import { hasLocation, type Recording } from '../../core/library/recording';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRecordings } from '../../hooks/useRecordings';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { MapCard } from './MapCard';
import { PinMap } from './PinMap';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const recordings = useRecordings(route.params.recordingIds);
  const locatedRecordings = useMemo(() => recordings.filter(hasLocation), [recordings]);
  const unlocatedRecordings = useMemo(() => recordings.filter((recording) => !hasLocation(recording)), [recordings]);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  // The first one that has not been deleted decides which card shows.
  const [selectedRecording] = useRecordings(selectedIds);

  useGoBackWhen(recordings.length === 0);

  function selectRecordings(selection: readonly Recording[]): void {
    setSelectedIds(selection.map(({ id }) => id));
  }

  return (
    <View style={styles.screen}>
      <View onLayout={handleLayout} style={styles.map}>
        {locatedRecordings.length === 0 ? (
          <ScrollView contentContainerStyle={styles.message}>
            <MessageView
              icon={MapPinOff}
              title="Nothing to show on the map"
              description="A pin needs Save location switched on in Settings, and a location signal."
            />
          </ScrollView>
        ) : (
          size.height > 0 && (
            <PinMap
              recordings={locatedRecordings}
              size={size}
              selectedRecordingId={selectedRecording?.id}
              onSelect={selectRecordings}
            />
          )
        )}
        {selectedRecording && !hasLocation(selectedRecording) && (
          <MapCard
            title="Not on the map"
            recordings={unlocatedRecordings}
            mapSize={size}
            onClose={() => selectRecordings([])}
          />
        )}
      </View>
      {unlocatedRecordings.length > 0 && (
        <View style={[styles.footer, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
          <Row
            icon={MapPinOff}
            label={`No location (${formatInteger(unlocatedRecordings.length)})`}
            onPress={() => selectRecordings(unlocatedRecordings)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  map: { flex: 1, overflow: 'hidden' },
  message: { flexGrow: 1 },
  footer: { paddingTop: 2, backgroundColor: colors.surface },
}));
