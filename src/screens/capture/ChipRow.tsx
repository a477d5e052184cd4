import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTriggerConfig } from '../../core/settings/settings';
import { useCaptureSettings } from '../../hooks/useCaptureSettings';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import type { ControlStates } from './controlStates';
import { MediaChip } from './MediaChip';
import { getTriggerLabel } from './meter/LevelMeter';
import { PurposeChip } from './PurposeChip';
import { ZoomControl } from './ZoomControl';

/** The purpose, the zoom, and in Sound mode, which has no meter card, the link to Calibrate. */
export function ChipRow({ controls: { isIdle, canZoom } }: { controls: ControlStates }): ReactElement | null {
  const navigation = useAppNavigation();
  const settings = useCaptureSettings();
  const triggerLabel = getTriggerLabel(getTriggerConfig(settings));
  if (!isIdle && !canZoom) return null;

  return (
    <View style={styles.row}>
      {isIdle && <PurposeChip />}
      {settings.mode === 'audio' && (
        <MediaChip
          text={triggerLabel}
          label={`Calibrate, ${triggerLabel}`}
          trailingIcon={ChevronRight}
          color="accentText"
          onPress={() => navigation.navigate('Calibrate')}
        />
      )}
      {canZoom && <ZoomControl />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
});
