import { StatusBar } from 'expo-status-bar';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import type { Recording } from '../../core/library/recording';
import { EQUAL_COLUMN, SPACING } from '../../theme/tokens';
import { RecordingMedia, type MediaLayout } from './RecordingMedia';

/** The share of the window's height that the picture may take outside full screen. */
const MAX_HEIGHT_FRACTION = 0.42;

interface MediaViewerProps {
  recording: Recording;
  layout: MediaLayout;
  /** Drawn over the picture. It stays mounted when `recording` changes, so a screen reader keeps its focus. */
  overlay: ReactNode;
  onExitFullScreen: () => void;
}

export function MediaViewer({ recording, layout, overlay, onExitFullScreen }: MediaViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  const [isMuted, setIsMuted] = useState(false);
  const [areControlsDismissed, setAreControlsDismissed] = useState(false);
  const isFullScreen = layout === 'fullScreen';
  const canDismissControls = isFullScreen && recording.kind === 'video';
  const hasControls = !(canDismissControls && areControlsDismissed);
  const naturalHeight = width * (recording.kind !== 'audio' && recording.orientation === 'portrait' ? 16 / 9 : 9 / 16);
  const pictureHeight = isFullScreen ? height : Math.min(naturalHeight, height * MAX_HEIGHT_FRACTION);

  return (
    <View style={layout === 'column' && EQUAL_COLUMN}>
      {isFullScreen && <StatusBar hidden />}
      <RecordingMedia
        key={recording.id}
        recording={recording}
        layout={layout}
        pictureHeight={pictureHeight}
        hasControls={hasControls}
        isMuted={isMuted}
        onToggleMute={() => setIsMuted(!isMuted)}
      />
      <View style={[styles.overlay, { height: pictureHeight }]}>
        {canDismissControls && (
          <Pressable
            role="button"
            aria-label={hasControls ? 'Hide controls' : 'Show controls'}
            onPress={() => setAreControlsDismissed(hasControls)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {hasControls && overlay}
        {hasControls && isFullScreen && (
          <View style={[styles.exitButton, { top: top + SPACING.sm, right: right + SPACING.sm }]}>
            <IconButton isOverMedia icon={Minimize2} label="Exit full screen" onPress={onExitFullScreen} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  exitButton: { position: 'absolute' },
});
