import { useState, type ReactElement } from 'react';
import { LibraryHeader, type LibraryTab } from './LibraryHeader';
import { RecordingsTab } from './RecordingsTab';
import { SessionsTab } from './SessionsTab';

export function LibraryScreen(): ReactElement {
  const [tab, setTab] = useState<LibraryTab>('recordings');
  const header = <LibraryHeader tab={tab} onTabChange={setTab} />;
  return tab === 'recordings' ? <RecordingsTab header={header} /> : <SessionsTab header={header} />;
}
