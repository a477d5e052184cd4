import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { RecordingList } from '../../components/RecordingList';
import { Row } from '../../components/Row';
import { Separator } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatCount, formatInteger } from '../../core/format/quantities';
import { hasLocation, type Recording } from '../../core/library/recording';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRecordings } from '../../hooks/useRecordings';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../../navigation/routes';
import { PinMap } from './PinMap';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const styles = useStyles();
  const { right, bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [size, handleLayout] = useLayoutSize();
  const recordings = useRecordings(route.params.recordingIds);
  const locatedRecordings = useMemo(() => recordings.filter(hasLocation), [recordings]);
  const unlocatedRecordings = useMemo(() => recordings.filter((recording) => !hasLocation(recording)), [recordings]);
  const [cardRecordingIds, setCardRecordingIds] = useState<readonly string[]>([]);
  const cardRecordings = useRecordings(cardRecordingIds);
  const [firstCardRecording] = cardRecordings;
  const isUnlocatedCard = firstCardRecording !== undefined && !hasLocation(firstCardRecording);
  const unlocatedLabel = `No location (${formatInteger(unlocatedRecordings.length)})`;
  const hasUnlocatedRow = unlocatedRecordings.length > 0 && !isUnlocatedCard;

  useGoBackWhen(recordings.length === 0);

  function showCard(shownRecordings: readonly Recording[]): void {
    setCardRecordingIds(shownRecordings.map(({ id }) => id));
  }

  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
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
              selectedPinId={firstCardRecording?.id}
              onPinPress={(pin) => showCard(pin.recordings)}
            />
          )
        )}
      </View>
      {(firstCardRecording || hasUnlocatedRow) && (
        <View
          style={[isLandscape ? styles.sideCard : styles.bottomCard, { paddingRight: right, paddingBottom: bottom }]}
        >
          {firstCardRecording && (
            <>
              <View style={styles.cardHeader}>
                <Text weight="semibold" role="heading">
                  {isUnlocatedCard ? unlocatedLabel : `${formatCount(cardRecordings.length, 'recording')} here`}
                </Text>
                <IconButton icon={X} label="Close" color="textSecondary" onPress={() => showCard([])} />
              </View>
              <RecordingList recordings={cardRecordings} />
              {hasUnlocatedRow && <Separator />}
            </>
          )}
          {hasUnlocatedRow && (
            <Row icon={MapPinOff} label={unlocatedLabel} onPress={() => showCard(unlocatedRecordings)} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  landscapeScreen: { flexDirection: 'row' },
  map: { flex: 1, overflow: 'hidden' },
  message: { flexGrow: 1 },
  // The card lies beside the map and not over it, so that it covers neither a pin nor the map's attribution.
  bottomCard: {
    maxHeight: '48%',
    paddingTop: SPACING.xs,
    backgroundColor: colors.surface,
    boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.12)',
  },
  sideCard: { width: '45%', paddingTop: SPACING.xs, backgroundColor: colors.surface },
  cardHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingLeft: SPACING.lg },
}));
