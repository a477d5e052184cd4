import { StatusBar } from 'expo-status-bar';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { Text } from '../../components/Text';
import type { Recording } from '../../core/library/recording';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useServices } from '../../hooks/useServices';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../theme/tokens';
import { PlaybackControls } from './PlaybackControls';
import { usePlayback } from './usePlayback';
import { ZoomablePhoto } from './ZoomablePhoto';

/** The share of the window's height that the picture may take outside full screen. */
const MAX_HEIGHT_FRACTION = 0.42;

interface MediaViewerProps {
  recording: Recording;
  isMuted: boolean;
  isFullScreen: boolean;
  /** True beside the details, in landscape. */
  isInColumn: boolean;
  /** Drawn over the picture. */
  overlay: ReactNode;
  onToggleMute: () => void;
  onExitFullScreen: () => void;
}

/** The picture and its controls. Full screen only changes styles, so that playback continues. */
export function MediaViewer({
  recording,
  isMuted,
  isFullScreen,
  isInColumn,
  overlay,
  onToggleMute,
  onExitFullScreen,
}: MediaViewerProps): ReactElement {
  const { files, views } = useServices().adapters;
  const { colorScheme } = useTheme();
  const window = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  const [playback, playerProps] = usePlayback(recording.durationSec ?? recording.audioDurationSec ?? 0);
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const [areControlsDismissed, setAreControlsDismissed] = useState(false);
  const hasControls = !isFullScreen || !areControlsDismissed;
  const isVideo = recording.kind === 'video';
  const playablePath = isVideo ? recording.fileUri : recording.audioUri;
  const hasPictureFailed = isVideo ? playback.hasFailed : hasPhotoFailed;
  const naturalHeight = window.width * (recording.orientation === 'portrait' ? 16 / 9 : 9 / 16);
  const height = isFullScreen ? window.height : Math.min(naturalHeight, window.height * MAX_HEIGHT_FRACTION);

  return (
    <View style={isInColumn && styles.column}>
      <View style={[styles.picture, { height }, isInColumn && styles.roundedPicture]}>
        {playablePath !== null && !playback.hasFailed && (
          <View style={[StyleSheet.absoluteFill, !isVideo && styles.soundOnly]}>
            <views.MediaPlayer uri={files.getUri(playablePath)} isMuted={isMuted} {...playerProps} />
          </View>
        )}
        {!isVideo && !hasPhotoFailed && (
          <ZoomablePhoto
            uri={files.getUri(recording.fileUri)}
            isPanEnabled={isFullScreen}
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
        {isFullScreen && isVideo && (
          <Pressable
            role="button"
            aria-label={hasControls ? 'Hide controls' : 'Show controls'}
            onPress={() => setAreControlsDismissed(hasControls)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {hasControls && overlay}
        {isFullScreen && <StatusBar hidden />}
        {isFullScreen && hasControls && (
          <View style={[styles.exitButton, { top: safeArea.top + SPACING.sm, right: safeArea.right + SPACING.sm }]}>
            <IconButton isOverMedia icon={Minimize2} label="Exit full screen" onPress={onExitFullScreen} />
          </View>
        )}
      </View>
      {playablePath !== null && !hasPictureFailed && hasControls && (
        <ThemeProvider colorScheme={isFullScreen ? 'dark' : colorScheme}>
          <View
            style={[
              styles.controls,
              !isInColumn && { paddingHorizontal },
              isFullScreen && [styles.floatingControls, { paddingBottom }],
            ]}
          >
            {playback.hasFailed ? (
              <Text variant="caption" color="textSecondary" isCentered>
                The sound of this photo can’t be played.
              </Text>
            ) : (
              <PlaybackControls
                recording={recording}
                playback={playback}
                isMuted={isMuted}
                onToggleMute={onToggleMute}
              />
            )}
          </View>
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', backgroundColor: MEDIA_COLORS.black },
  column: { flex: 1 },
  roundedPicture: { borderRadius: RADIUS.card },
  soundOnly: { opacity: 0 },
  failure: { flex: 1, paddingHorizontal: 56 },
  exitButton: { position: 'absolute' },
  controls: { paddingTop: SPACING.md },
  floatingControls: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: MEDIA_COLORS.capsule },
});
