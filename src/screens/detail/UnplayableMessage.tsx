import type { ReactElement } from 'react';
import { MessageView } from '../../components/MessageView';
import type { RecordingKind } from '../../core/library/recording';

const TITLES: Record<RecordingKind, string> = {
  video: 'This video can’t be played',
  photo: 'This photo can’t be shown',
  audio: 'This recording can’t be played',
};

export function UnplayableMessage({ kind }: { kind: RecordingKind }): ReactElement {
  return <MessageView title={TITLES[kind]} description="The file may be damaged. Share it to try another app." />;
}
