import type { ReactElement } from 'react';
import { OptionList } from '../../components/OptionList';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import type { Settings } from '../../core/settings/settings';
import { useSettings } from '../../hooks/useSettings';

type DirectionOption = Option<Settings['sortDir']>;

const SORT_OPTIONS: readonly Option<Settings['sortBy']>[] = [
  { value: 'date', label: 'Date' },
  { value: 'length', label: 'Length' },
  { value: 'tag', label: 'Tag' },
  { value: 'loudness', label: 'Loudness' },
];

/** The first direction is the one that a newly chosen sort starts with. */
export const DIRECTION_OPTIONS: Record<Settings['sortBy'], [DirectionOption, DirectionOption]> = {
  date: [
    { value: 'desc', label: 'Newest first' },
    { value: 'asc', label: 'Oldest first' },
  ],
  length: [
    { value: 'desc', label: 'Longest first' },
    { value: 'asc', label: 'Shortest first' },
  ],
  tag: [
    { value: 'asc', label: 'A to Z' },
    { value: 'desc', label: 'Z to A' },
  ],
  loudness: [
    { value: 'desc', label: 'Loudest first' },
    { value: 'asc', label: 'Quietest first' },
  ],
};

export function SortSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [{ sortBy, sortDir }, updateSettings] = useSettings();
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <OptionList
        options={SORT_OPTIONS}
        value={sortBy}
        onChange={(value) => updateSettings({ sortBy: value, sortDir: DIRECTION_OPTIONS[value][0].value })}
      />
      <SegmentedControl
        options={DIRECTION_OPTIONS[sortBy]}
        value={sortDir}
        onChange={(value) => updateSettings({ sortDir: value })}
      />
    </Sheet>
  );
}
