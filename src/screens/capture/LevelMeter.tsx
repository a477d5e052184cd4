import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getMeterThreshold, type TriggerConfig } from '../../core/audio/trigger';
import { describeTrigger } from '../../core/format/sessionText';
import { getTriggerConfig } from '../../core/settings/settings';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import { MeterBar } from './MeterBar';
import { meterStyles } from './meterStyles';

/** A sound within this distance of the threshold is called close. */
const CLOSE_MARGIN_LEVEL = 10;

function LevelReadout({ config, meterLevel }: { config: TriggerConfig; meterLevel: number }): ReactElement {
  const margin = getMeterThreshold(config) - meterLevel;
  const proximity = margin <= 0 ? 'loud' : margin <= CLOSE_MARGIN_LEVEL ? 'close' : null;

  // The automatic trigger's meter is relative to the background, so its number is not a level.
  if (config.mode === 'adaptive') {
    return (
      <Text variant="callout">
        Sound ·{' '}
        <Text variant="callout" weight="bold">
          {proximity ?? 'quiet'}
        </Text>
      </Text>
    );
  }
  return (
    <Text variant="callout" isTabular>
      Level{' '}
      <Text variant="callout" weight="bold" isTabular>
        {meterLevel}
      </Text>
      {proximity && ` · ${proximity}`}
    </Text>
  );
}

/** The only part of Capture that renders on a new level. `onCalibrate` is left out while the trigger cannot change. */
export function LevelMeter({ onCalibrate }: { onCalibrate?: () => void }): ReactElement {
  const { colors } = useTheme();
  const { capture, settings } = useServices();
  const config = getTriggerConfig(useStore(settings.store));
  const meterLevel = useStore(capture.recentReadings, (readings) => Math.round(readings.at(-1)?.meterLevel ?? 0));
  // A hint is read on focus. A value would be announced again on every change.
  const levelHint = `Now at ${meterLevel}`;
  const triggerText = config.mode === 'level' ? `Trigger at ${config.threshold}` : describeTrigger(config);
  const content = (
    <>
      <View style={meterStyles.header}>
        <LevelReadout config={config} meterLevel={meterLevel} />
        <View style={meterStyles.link}>
          <Text variant="callout" weight="semibold" color="accentText">
            {config.mode === 'level' ? triggerText : 'Automatic'}
          </Text>
          {onCalibrate && <ChevronRight size={16} color={colors.accentText} />}
        </View>
      </View>
      <MeterBar threshold={getMeterThreshold(config)} />
    </>
  );

  return onCalibrate ? (
    <Touchable
      label={`Calibrate, ${triggerText}`}
      accessibilityHint={levelHint}
      onPress={onCalibrate}
      style={meterStyles.card}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible accessibilityHint={levelHint} aria-label={`Level meter, ${triggerText}`} style={meterStyles.card}>
      {content}
    </View>
  );
}
