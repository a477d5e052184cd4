import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { OptionList } from '../../components/OptionList';
import type { Option } from '../../components/SegmentedControl';
import { formatDuration } from '../../core/format/quantities';
import { LENGTH_SEC_RANGE, QUIET_SEC_RANGE, type Settings } from '../../core/settings/settings';
import { useSettings } from '../../hooks/useSettings';
import { NumberPicker } from './NumberPicker';
import { SheetRow } from './SheetRow';

const LENGTH_MODE_OPTIONS: readonly Option<Settings['lengthMode']>[] = [
  { value: 'fixed', label: 'Fixed length', description: 'Every clip is equally long.' },
  { value: 'untilQuiet', label: 'Until quiet', description: 'Records for as long as the noise goes on.' },
  { value: 'continuous', label: 'Continuous', description: 'Records until you stop it or space runs out.' },
];

export function LengthRow(): ReactElement {
  const [{ lengthMode, lengthSec, quietSec }, updateSettings] = useSettings();
  const modeLabel = LENGTH_MODE_OPTIONS.find(({ value }) => value === lengthMode)!.label;
  return (
    <SheetRow icon={Ruler} label="Length" valueText={lengthMode === 'fixed' ? formatDuration(lengthSec) : modeLabel}>
      <OptionList
        options={LENGTH_MODE_OPTIONS}
        value={lengthMode}
        onChange={(value) => updateSettings({ lengthMode: value })}
      />
      {lengthMode === 'fixed' && (
        <NumberPicker
          label="Clip length"
          footnote="Counted from the sound that starts the clip."
          range={LENGTH_SEC_RANGE}
          presets={[5, 10, 15, 30, 60, 120, 300, 600]}
          formatValue={formatDuration}
          value={lengthSec}
          onChange={(value) => updateSettings({ lengthSec: value })}
        />
      )}
      {lengthMode === 'untilQuiet' && (
        <NumberPicker
          label="Quiet time"
          footnote={`A clip ends after this much quiet, and after ${formatDuration(LENGTH_SEC_RANGE.max)} at most.`}
          range={QUIET_SEC_RANGE}
          presets={[5, 10, 20, 30, 60]}
          formatValue={formatDuration}
          value={quietSec}
          onChange={(value) => updateSettings({ quietSec: value })}
        />
      )}
    </SheetRow>
  );
}
