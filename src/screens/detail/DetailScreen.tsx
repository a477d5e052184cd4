import { useEffect, useState, type ReactElement } from 'react';
import type { BarAction } from '../../components/ActionBar';
import { PlayerSurface } from '../../components/PlayerSurface';
import { TagSheet } from '../../components/TagSheet';
import { useRecordingActions } from '../../components/useRecordingActions';
import type { Recording } from '../../core/library/recording';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useRecordings } from '../../hooks/useRecordings';
import { useServices } from '../../hooks/useServices';
import { useTagging } from '../../hooks/useTagging';
import type { ScreenProps } from '../../navigation/routes';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { AudioLayout } from './AudioLayout';
import { ImageLayout } from './ImageLayout';
import type { LayoutProps } from './layoutProps';
import { useAmplification } from './useAmplification';
import { useDetailPlayback, type Playlist } from './useDetailPlayback';

/** Each action calls `onStart` first. The photo library takes no audio. */
function useDetailActions(recording: Recording, onStart: () => void): BarAction[] {
  const { share, saveToPhotos, findSimilar, showOnMap, delete: deleteRecording } = useRecordingActions([recording]);
  return [share, ...(recording.kind === 'audio' ? [] : [saveToPhotos]), findSimilar, showOnMap, deleteRecording].map(
    (action) => ({
      ...action,
      onPress() {
        onStart();
        action.onPress();
      },
    }),
  );
}

function RecordingDetail({ playlist, ...screenProps }: ScreenProps<'Detail'> & { playlist: Playlist }): ReactElement {
  const { adapters, recordings } = useServices();
  const playback = useDetailPlayback(playlist, screenProps);
  const amplification = useAmplification(playlist.recording);
  const actions = useDetailActions(playlist.recording, playback.pausePlayback);
  const setTagApplied = useTagging([playlist.recording]);
  const [isAddingTag, setIsAddingTag] = useState(false);
  const layoutProps: LayoutProps = {
    playlist,
    playback,
    amplification,
    actions,
    onAddTag() {
      playback.pauseAutoPlay();
      setIsAddingTag(true);
    },
    newTagSheet: isAddingTag && (
      <TagSheet onSave={(tag) => setTagApplied(tag, true)} onClose={() => setIsAddingTag(false)} />
    ),
  };
  const { id, kind, isWatched } = playlist.recording;

  useEffect(() => {
    if (isWatched) return;
    recordings
      .updateRecording(id, { isWatched: true })
      .catch((error: unknown) => adapters.logError(`Marking ${id} as watched`, error));
  }, [adapters, recordings, id, isWatched]);

  return (
    <>
      {kind !== 'video' && amplification.status !== 'preparing' && (
        <PlayerSurface isHidden player={playback.player} recordingId={id} substitutePath={amplification.copyPath} />
      )}
      {kind === 'audio' ? (
        <AudioLayout {...layoutProps} />
      ) : (
        <ThemeProvider colorScheme="dark">
          <ImageLayout {...layoutProps} />
        </ThemeProvider>
      )}
    </>
  );
}

export function DetailScreen({ navigation, route }: ScreenProps<'Detail'>): ReactElement | null {
  const { library } = useServices();
  const { recordingId, orderedIds } = route.params;
  const recordings = useRecordings(orderedIds);
  // After a deletion the next recording takes over, or the previous one at the end of the list.
  const shownId = orderedIds.slice(orderedIds.indexOf(recordingId)).find((id) => library.getRecording(id));
  const recording = recordings.find(({ id }) => id === shownId) ?? recordings.at(-1);
  useGoBackWhen(!recording);

  function showIndex(index: number): void {
    const nextRecording = recordings[index];
    if (nextRecording) navigation.setParams({ recordingId: nextRecording.id, startSec: undefined });
  }

  if (!recording) return null;
  const playlist = { recordings, recording, index: recordings.indexOf(recording), showIndex };
  return <RecordingDetail navigation={navigation} route={route} playlist={playlist} />;
}
