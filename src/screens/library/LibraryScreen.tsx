import { useState, type ReactElement } from 'react';
import { EMPTY_FILTER } from '../../core/library/filterRecordings';
import { LibraryHeader, type LibraryTab } from './LibraryHeader';
import { RecordingsTab } from './RecordingsTab';
import { SessionsTab } from './sessions/SessionsTab';

export function LibraryScreen(): ReactElement {
  const [tab, setTab] = useState<LibraryTab>('recordings');
  // Held here because `RecordingsTab` unmounts while Sessions shows.
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const header = <LibraryHeader tab={tab} onTabChange={setTab} />;
  if (tab === 'sessions') return <SessionsTab header={header} />;
  return <RecordingsTab header={header} filter={filter} onFilterChange={setFilter} />;
}
