import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '../../../components/Text';
import type { SoundPeak } from '../../../core/audio/soundTracker';
import type { CaptureState } from '../../../core/capture/captureState';
import type { AudioReading } from '../../../core/capture/triggerStream';
import { useCaptureSettings } from '../../../hooks/useCaptureSettings';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { TriggerWaveform, WAVEFORM_READING_COUNT } from '../meter/TriggerWaveform';
import { useElapsedSec } from '../useElapsedSec';
import { useIsAtLimit } from '../useIsAtLimit';
import { getActiveHeadline, getIdleHeadline, NO_INPUT_HEADLINE, type Headline } from './soundHeadline';

const WAVEFORM_HEIGHT_RANGE = { min: 36, max: 160 };
/** At a font scale of 1. */
const HEADLINE_HEIGHT_PT = 68;

function HeadlineText({ title, description }: Headline): ReactElement {
  return (
    <>
      <Text variant="title" role="heading" isCentered isTabular allowFontScaling={false}>
        {title}
      </Text>
      <Text variant="callout" color="textSecondary" isCentered isTabular style={styles.description}>
        {description}
      </Text>
    </>
  );
}

function findLatestPeak(readings: readonly AudioReading[]): SoundPeak | undefined {
  return readings
    .slice(-WAVEFORM_READING_COUNT)
    .flatMap(({ sound }) => sound?.peak ?? [])
    .at(-1);
}

function IdleHeadline({ state }: { state: CaptureState }): ReactElement {
  const hasInput = usePermission('microphone').isGranted && state.gap === null;
  const peak = useStore(useServices().capture.recentReadings, useShallow(findLatestPeak));
  const headline = getIdleHeadline(peak, useCaptureSettings(), useIsAtLimit('audio'));
  return <HeadlineText {...(hasInput ? headline : NO_INPUT_HEADLINE)} />;
}

function ActiveHeadline({ state }: { state: CaptureState }): ReactElement {
  return <HeadlineText {...getActiveHeadline(state, useCaptureSettings(), useElapsedSec(state.phaseStartMs))} />;
}

/** Sound mode's counterpart of the camera's image. It takes the height that notices leave, and omits what does not fit. */
export function SoundView({ state }: { state: CaptureState }): ReactElement {
  const { colors, systemFontScale, maxFontScale } = useTheme();
  const [{ height }, handleLayout] = useLayoutSize();
  const headlineHeight = HEADLINE_HEIGHT_PT * Math.min(systemFontScale, maxFontScale);
  const waveformHeight = Math.min(WAVEFORM_HEIGHT_RANGE.max, height - headlineHeight - SPACING.xxl);

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={styles.content}>
        {waveformHeight >= WAVEFORM_HEIGHT_RANGE.min && (
          <TriggerWaveform
            height={waveformHeight}
            highlightColor={state.phase === 'recording' ? colors.danger : colors.accent}
          />
        )}
        {height >= headlineHeight && (
          <View style={{ minHeight: headlineHeight }}>
            {state.phase === 'idle' ? <IdleHeadline state={state} /> : <ActiveHeadline state={state} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, justifyContent: 'center', gap: SPACING.md },
  description: { marginTop: SPACING.xs },
});
