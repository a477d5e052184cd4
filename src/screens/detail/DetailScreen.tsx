import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ActionBar } from '../../components/ActionBar';
import { IconButton } from '../../components/IconButton';
import type { Recording } from '../../core/library/recording';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useRecordingTitle } from '../../hooks/useDateFormatter';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useRecordingActions } from '../../components/useRecordingActions';
import { useRecordings } from '../../hooks/useRecordings';
import { useServices } from '../../hooks/useServices';
import { EQUAL_COLUMN, SPACING } from '../../theme/tokens';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { MediaViewer } from './MediaViewer';
import { NoteField } from './NoteField';
import { Pager } from './Pager';
import { RecordingFacts } from './RecordingFacts';
import { TagChips } from './TagChips';

interface RecordingDetailProps {
  recording: Recording;
  /** The list that previous and next move through. */
  siblings: readonly Recording[];
  onShow: (recordingId: string) => void;
}

function RecordingDetail({ recording, siblings, onShow }: RecordingDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const { adapters, recordings } = useServices();
  const { paddingHorizontal } = useContentInsets(Infinity);
  const isLandscape = useIsLandscape();
  const title = useRecordingTitle(recording);
  const actions = useRecordingActions([recording]);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const inlineLayout = isLandscape ? 'column' : 'fullWidth';
  const hasColumns = isLandscape && !isFullScreen;
  const { id, isWatched } = recording;
  useAndroidBack(isFullScreen ? () => setIsFullScreen(false) : null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: title,
      headerShown: !isFullScreen,
      gestureEnabled: !isFullScreen,
      headerRight: () => <IconButton icon={Maximize2} label="Full screen" onPress={() => setIsFullScreen(true)} />,
    });
  }, [navigation, title, isFullScreen]);

  useEffect(() => {
    if (isWatched) return;
    recordings
      .updateRecording(id, { isWatched: true })
      .catch((error: unknown) => adapters.logError(`Marking ${id} as watched`, error));
  }, [adapters, recordings, id, isWatched]);

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!isFullScreen}
      >
        <View style={hasColumns && [styles.columns, { paddingHorizontal }]}>
          <MediaViewer
            recording={recording}
            layout={isFullScreen ? 'fullScreen' : inlineLayout}
            onExitFullScreen={() => setIsFullScreen(false)}
            overlay={
              siblings.length > 1 && (
                <Pager
                  index={siblings.indexOf(recording)}
                  count={siblings.length}
                  isFullScreen={isFullScreen}
                  onChange={(index) => onShow(siblings[index]!.id)}
                />
              )
            }
          />
          {!isFullScreen && (
            <View key={id} style={[styles.details, hasColumns ? styles.detailsColumn : { paddingHorizontal }]}>
              <TagChips recording={recording} />
              <NoteField recording={recording} />
              <RecordingFacts recording={recording} onShowMap={actions.showOnMap.onPress} />
            </View>
          )}
        </View>
      </KeyboardAwareScrollView>
      {!isFullScreen && (
        <ActionBar actions={[actions.share, actions.saveToPhotos, actions.showOnMap, actions.delete]} />
      )}
    </View>
  );
}

export function DetailScreen({ navigation, route: { params } }: ScreenProps<'Detail'>): ReactElement | null {
  const { library } = useServices();
  const siblings = useRecordings(params.orderedIds);
  // After a deletion the next recording takes over, or the previous one at the end of the list.
  const shownId = params.orderedIds
    .slice(params.orderedIds.indexOf(params.recordingId))
    .find((id) => library.getRecording(id));
  const recording = siblings.find(({ id }) => id === shownId) ?? siblings.at(-1);
  useGoBackWhen(!recording);

  if (!recording) return null;
  return (
    <RecordingDetail
      recording={recording}
      siblings={siblings}
      onShow={(recordingId) => navigation.setParams({ recordingId })}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  detailsColumn: { ...EQUAL_COLUMN, paddingTop: 0 },
  details: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
