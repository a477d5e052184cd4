import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { getPurposeSelection } from '../../core/settings/purposes';
import { useServices } from '../../hooks/useServices';
import { MediaChip } from './MediaChip';
import { PURPOSE_ICONS, PurposeSheet } from './PurposeSheet';

const PLACEHOLDERS = {
  unset: { text: 'Set up for…', icon: WandSparkles },
  custom: { text: 'Custom', icon: SlidersHorizontal },
};

export function PurposeChip(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selection = useStore(useServices().settings.store, getPurposeSelection);
  const hasPurpose = typeof selection !== 'string';
  const { text, icon } = hasPurpose
    ? { text: selection.name, icon: PURPOSE_ICONS[selection.id] }
    : PLACEHOLDERS[selection];

  return (
    <>
      <MediaChip
        text={text}
        label={selection === 'unset' ? text : `Set up for: ${text}`}
        leadingIcon={icon}
        trailingIcon={ChevronDown}
        canTruncate
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PurposeSheet initialPurpose={hasPurpose ? selection : null} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
