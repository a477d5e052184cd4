import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getMeterThreshold, type TriggerConfig } from '../../../core/audio/trigger';
import { describeMeterValue, getMeterValue } from '../../../core/format/meterText';
import { formatDb } from '../../../core/format/quantities';
import { getTriggerConfig } from '../../../core/settings/settings';
import { useCaptureSettings } from '../../../hooks/useCaptureSettings';
import { useScaledWindowSize } from '../../../hooks/useScaledWindowSize';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/ThemeProvider';
import { MeterBar } from './MeterBar';
import { meterStyles } from './meterStyles';

/** A sound within this distance of the threshold is called close. */
const CLOSE_MARGIN_LEVEL = 10;
/** In a narrower window, a plus sign replaces the words after the dB. */
const MIN_FULL_TEXT_WIDTH_PT = 350;

export function getTriggerLabel(config: TriggerConfig): string {
  return config.mode === 'level' ? `Trigger at ${config.threshold}` : 'Automatic';
}

/** `value` is on the scale of `getMeterValue`. */
function LevelReadout({ config, value }: { config: TriggerConfig; value: number }): ReactElement {
  const isNarrow = useScaledWindowSize().width < MIN_FULL_TEXT_WIDTH_PT;
  if (config.mode === 'adaptive') {
    return (
      <Text variant="callout" numberOfLines={1} style={meterStyles.readout}>
        <Text variant="callout" weight="bold" isTabular>
          {(isNarrow ? '+' : '') + formatDb(value)}
        </Text>
        {!isNarrow && ' above background'}
      </Text>
    );
  }
  const margin = config.threshold - value;
  const proximity = margin <= 0 ? 'loud' : margin <= CLOSE_MARGIN_LEVEL ? 'close' : null;
  return (
    <Text variant="callout" numberOfLines={1} style={meterStyles.readout}>
      Level{' '}
      <Text variant="callout" weight="bold" isTabular>
        {value}
      </Text>
      {proximity && ` · ${proximity}`}
    </Text>
  );
}

/** Renders when its number changes. `onCalibrate` is left out while the trigger cannot change. */
export function LevelMeter({ onCalibrate }: { onCalibrate?: () => void }): ReactElement {
  const { colors } = useTheme();
  const { capture } = useServices();
  const config = getTriggerConfig(useCaptureSettings());
  const value = useStore(capture.recentReadings, (readings) => getMeterValue(readings.at(-1), config.mode));
  // A hint is read on focus. A value would be announced again on every change.
  const levelHint = describeMeterValue(value, config.mode);
  const triggerText = getTriggerLabel(config);
  const content = (
    <>
      <View style={meterStyles.header}>
        <LevelReadout config={config} value={value} />
        <View style={meterStyles.link}>
          <Text variant="callout" weight="semibold" color="accentText">
            {triggerText}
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
