import ImageDown from 'lucide-react-native/icons/image-down';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Capsule } from '../../components/Capsule';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { createFrameIndex } from '../../core/playback/frameIndex';
import type { Player } from '../../core/playback/player';
import { saveFrame } from '../../core/playback/saveFrame';
import { useFeedback } from '../../hooks/useFeedback';
import { usePhotosAccessDialog } from '../../hooks/usePhotosAccessDialog';
import { useServices } from '../../hooks/useServices';
import { TOUCH_TARGET_SIZE_PT } from '../../theme/tokens';

const SAVE_LABEL = 'Save this frame';

/** Steps through the paused video at `videoPath`, and saves the shown frame to Photos. */
export function FrameControls({ videoPath, player }: { videoPath: string; player: Player }): ReactElement {
  const { adapters, permissionService } = useServices();
  const feedback = useFeedback();
  const showAccessDialog = usePhotosAccessDialog();
  const frameIndex = useMemo(() => createFrameIndex(adapters, videoPath), [adapters, videoPath]);

  async function seekToFrame(frameOffset: -1 | 0 | 1): Promise<number> {
    const startSec = player.store.getState().timeSec;
    const timeSec = await frameIndex.findFrameTime(startSec, frameOffset);
    // The last frame starts before `startSec`, by seconds if the soundtrack outlasts it.
    const isPastLastFrame = frameOffset === 1 && timeSec < startSec;
    if (!isPastLastFrame && player.store.getState().recording?.filePath === videoPath) player.seekTo(timeSec);
    return timeSec;
  }

  function stepFrame(frameOffset: -1 | 1): void {
    feedback.reportFailure(seekToFrame(frameOffset), 'The frames of this video could not be read.');
  }

  async function saveShownFrame(): Promise<void> {
    const timeSec = await seekToFrame(0);
    if ((await permissionService.requestPermission('photos')) !== 'granted') return showAccessDialog();
    await saveFrame(adapters, videoPath, timeSec);
    feedback.showSuccess('Frame saved to Photos');
  }

  return (
    <>
      <IconButton isOverMedia icon={StepBack} label="Previous frame" onPress={() => stepFrame(-1)} />
      <Touchable
        label={SAVE_LABEL}
        ignoresSecondTap
        onPress={() => feedback.reportFailure(saveShownFrame(), 'The frame could not be saved. Try again.')}
        style={styles.saveButton}
      >
        <Capsule icon={ImageDown} label={SAVE_LABEL} />
      </Touchable>
      <IconButton isOverMedia icon={StepForward} label="Next frame" onPress={() => stepFrame(1)} />
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { flexShrink: 1, minHeight: TOUCH_TARGET_SIZE_PT, justifyContent: 'center' },
});
