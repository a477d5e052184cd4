import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Bird from 'lucide-react-native/icons/bird';
import Dog from 'lucide-react-native/icons/dog';
import House from 'lucide-react-native/icons/house';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { OptionRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { getPurposeChanges, PURPOSES, type Purpose, type PurposeId } from '../../core/settings/purposes';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../theme/ThemeProvider';
import { getTintColor, RADIUS, SPACING } from '../../theme/tokens';

export const PURPOSE_ICONS: Record<PurposeId, LucideIcon> = {
  neighbours: House,
  sleep: Bed,
  pet: Dog,
  wildlife: Bird,
  impact: Zap,
};

/** In a lower window, a button under the list would be out of view. */
const MIN_HEIGHT_WITH_BUTTON_PT = 700;
const MIN_WIDTH_WITH_ICONS_PT = 350;

function IconTile({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: getTintColor(colors.accent) }]}>
      <Icon size={22} color={colors.accentText} />
    </View>
  );
}

interface PurposeSheetProps {
  initialPurpose: Purpose | null;
  onClose: () => void;
}

/** "Use these settings" applies the selection. Where that button does not fit, a tap on a purpose does. */
export function PurposeSheet({ initialPurpose, onClose }: PurposeSheetProps): ReactElement {
  const [{ triggerMode }, updateSettings] = useSettings();
  const [selectedPurpose, setSelectedPurpose] = useState(initialPurpose);
  const { width, height } = useScaledWindowSize();
  const hasButton = height >= MIN_HEIGHT_WITH_BUTTON_PT;

  function applyPurpose(purpose: Purpose): void {
    updateSettings(getPurposeChanges(purpose));
    onClose();
  }

  return (
    <Sheet title="What do you want to catch?" closeLabel={null} onClose={onClose}>
      <Section>
        {PURPOSES.map((purpose) => (
          <OptionRow
            key={purpose.id}
            label={purpose.name}
            description={(triggerMode === 'level' && purpose.fixedLevelDescription) || purpose.description}
            leading={width >= MIN_WIDTH_WITH_ICONS_PT && <IconTile icon={PURPOSE_ICONS[purpose.id]} />}
            trailing={<Checkbox isChecked={purpose === selectedPurpose} />}
            isChecked={purpose === selectedPurpose}
            onPress={() => (hasButton ? setSelectedPurpose(purpose) : applyPurpose(purpose))}
          />
        ))}
      </Section>
      {hasButton && (
        <Button
          label="Use these settings"
          isDisabled={selectedPurpose === null}
          onPress={() => selectedPurpose && applyPurpose(selectedPurpose)}
        />
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        You can change each one in Settings.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { marginVertical: SPACING.xs, padding: 11, borderRadius: RADIUS.control },
});
