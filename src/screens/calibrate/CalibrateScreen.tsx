import Info from 'lucide-react-native/icons/info';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MicrophoneProblem, useHasMicrophone } from '../../components/MicrophoneProblem';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { getSuggestedThreshold } from '../../core/audio/calibration';
import { sensitivitySchema, type Sensitivity } from '../../core/audio/trigger';
import { SENSITIVITY_LABELS } from '../../core/format/sessionText';
import { getTriggerConfig, THRESHOLD_RANGE } from '../../core/settings/settings';
import { useFitsTwoColumns } from '../../hooks/useFitsTwoColumns';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { EQUAL_COLUMN, SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../../navigation/routes';
import { CalibrationChart } from './CalibrationChart';
import { LiveLevel } from './LiveLevel';
import { useCalibration } from './useCalibration';
import { useTriggerDraft } from './useTriggerDraft';

/** Below this window height the number and the chart shrink, so that the control stays in view. */
const MIN_FULL_SIZE_HEIGHT_PT = 760;

const MODE_OPTIONS = [
  { value: 'level', label: 'Fixed level' },
  { value: 'adaptive', label: 'Automatic' },
] as const;
const SENSITIVITY_OPTIONS = sensitivitySchema.options.map((value) => ({ value, label: SENSITIVITY_LABELS[value] }));
const SENSITIVITY_DESCRIPTIONS: Record<Sensitivity, string> = {
  low: 'Clear sounds only. Fewest false alarms.',
  medium: 'Right for most rooms and gardens.',
  high: 'Faint sounds too. More false alarms.',
};

export function CalibrateScreen({ navigation }: ScreenProps<'Calibrate'>): ReactElement {
  const [, updateSettings] = useSettings();
  const [draft, editDraft] = useTriggerDraft();
  const activeSettings = useStore(useServices().capture.store, (state) => state.activeSettings);
  // A running session has the app's one trigger, so the meter then shows the session's and not the draft.
  const meteredSettings = activeSettings ?? draft;
  const config = getTriggerConfig(meteredSettings);
  const store = useCalibration(meteredSettings);
  const canSuggest = useStore(store, ({ readings }) => readings.length > 0);
  const hasMicrophone = useHasMicrophone();
  const isCompact = useScaledWindowSize().height < MIN_FULL_SIZE_HEIGHT_PT || activeSettings !== null;
  const hasTwoColumns = useFitsTwoColumns();
  const liveLevel = hasMicrophone && (
    <LiveLevel
      store={store}
      config={config}
      isCompact={isCompact}
      onSelectAutomatic={() => editDraft({ triggerMode: 'adaptive' })}
    />
  );

  function suggestFixedLevel(): void {
    editDraft({ triggerMode: 'level', threshold: getSuggestedThreshold(store.getState()) ?? draft.threshold });
  }

  function saveDraft(): void {
    updateSettings(draft);
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={WandSparkles}
            label="Suggest"
            isDisabled={!canSuggest}
            onPress={suggestFixedLevel}
            style={hasTwoColumns ? EQUAL_COLUMN : styles.button}
          />
          <Button label="Save" onPress={saveDraft} style={hasTwoColumns ? EQUAL_COLUMN : styles.button} />
        </View>
      }
    >
      <SegmentedControl
        options={MODE_OPTIONS}
        value={draft.triggerMode}
        onChange={(value) => editDraft({ triggerMode: value })}
      />
      {activeSettings && (
        <Banner
          icon={Info}
          title="A change applies next time"
          description="The chart shows the trigger that is listening now."
        />
      )}
      <MicrophoneProblem />
      {!hasTwoColumns && liveLevel}
      <View style={[styles.cards, hasTwoColumns && styles.cardRow]}>
        <View style={hasTwoColumns && styles.cardColumn}>
          <CalibrationChart store={store} config={config} isCompact={isCompact} />
        </View>
        <View style={hasTwoColumns && styles.cardColumn}>
          {hasTwoColumns && liveLevel}
          {draft.triggerMode === 'level' ? (
            <Slider
              label="Trigger level"
              value={draft.threshold}
              valueText={String(draft.threshold)}
              range={THRESHOLD_RANGE}
              onChange={(value) => editDraft({ threshold: value })}
            />
          ) : (
            <Card style={styles.sensitivityCard}>
              {!isCompact && <Text>Sensitivity</Text>}
              <SegmentedControl
                options={SENSITIVITY_OPTIONS}
                value={draft.sensitivity}
                onChange={(value) => editDraft({ sensitivity: value })}
              />
              <Text variant="caption" color="textSecondary">
                {SENSITIVITY_DESCRIPTIONS[draft.sensitivity]}
              </Text>
            </Card>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, minWidth: '46%', paddingHorizontal: SPACING.md },
  cards: { gap: SPACING.md },
  cardRow: { flexDirection: 'row' },
  cardColumn: { ...EQUAL_COLUMN, justifyContent: 'flex-end', gap: SPACING.sm },
  sensitivityCard: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
