import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MessageView } from '../../components/MessageView';
import { Text } from '../../components/Text';
import { getPlaybackPath, type Recording } from '../../core/library/recording';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useServices } from '../../hooks/useServices';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../theme/tokens';
import { PlaybackControls } from './PlaybackControls';
import { usePlayback } from './usePlayback';
import { ZoomablePhoto } from './ZoomablePhoto';

/** `column` is beside the details, in landscape. */
export type MediaLayout = 'fullWidth' | 'column' | 'fullScreen';

interface RecordingMediaProps {
  recording: Recording;
  layout: MediaLayout;
  pictureHeight: number;
  hasControls: boolean;
  isMuted: boolean;
  onToggleMute: () => void;
}

/** One recording's picture and playback controls. A change of `layout` only changes styles, so playback continues. */
export function RecordingMedia({
  recording,
  layout,
  pictureHeight,
  hasControls,
  ...muteProps
}: RecordingMediaProps): ReactElement {
  const { files, views } = useServices().adapters;
  const { colorScheme } = useTheme();
  const insets = useContentInsets();
  const [playback, playerProps] = usePlayback(recording.durationSec ?? 0);
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const isVideo = recording.kind === 'video';
  const playablePath = getPlaybackPath(recording);
  const hasPictureFailed = isVideo ? playback.hasFailed : hasPhotoFailed;
  const controlsStyle = {
    fullWidth: { paddingHorizontal: insets.paddingHorizontal },
    column: null,
    fullScreen: [styles.floatingControls, insets],
  }[layout];

  return (
    <>
      <View style={[styles.picture, { height: pictureHeight }, layout === 'column' && styles.roundedPicture]}>
        {playablePath !== null && !playback.hasFailed && (
          <View style={[StyleSheet.absoluteFill, !isVideo && styles.soundOnly]}>
            <views.MediaPlayer uri={files.getUri(playablePath)} isMuted={muteProps.isMuted} {...playerProps} />
          </View>
        )}
        {!isVideo && !hasPhotoFailed && (
          <ZoomablePhoto
            uri={files.getUri(recording.filePath)}
            isPanEnabled={layout === 'fullScreen'}
            onError={() => setHasPhotoFailed(true)}
          />
        )}
        {hasPictureFailed && (
          <ThemeProvider colorScheme="dark" maxFontScale={1.2}>
            <View style={styles.failure}>
              <MessageView
                title={isVideo ? 'This video can’t be played' : 'This photo can’t be shown'}
                description="The file may be damaged. Share it to try another app."
              />
            </View>
          </ThemeProvider>
        )}
      </View>
      {playablePath !== null && !hasPictureFailed && hasControls && (
        <ThemeProvider colorScheme={layout === 'fullScreen' ? 'dark' : colorScheme}>
          <View style={[styles.controls, controlsStyle]}>
            {playback.hasFailed ? (
              <Text variant="caption" color="textSecondary" isCentered>
                The sound of this photo can’t be played.
              </Text>
            ) : (
              <PlaybackControls recording={recording} playback={playback} {...muteProps} />
            )}
          </View>
        </ThemeProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', backgroundColor: MEDIA_COLORS.black },
  roundedPicture: { borderRadius: RADIUS.card },
  soundOnly: { opacity: 0 },
  failure: { flex: 1, paddingHorizontal: 56 },
  controls: { paddingTop: SPACING.md },
  // Above the viewer's overlay, which takes taps on the picture.
  floatingControls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    zIndex: 1,
    backgroundColor: MEDIA_COLORS.capsule,
  },
});
