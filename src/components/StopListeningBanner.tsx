import type { ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { Banner } from './Banner';

/** Explains that a task is disabled during a session. `taskText` starts a sentence, such as `Copying files`. */
export function StopListeningBanner({ taskText }: { taskText: string }): ReactElement {
  const { capture } = useServices();
  return (
    <Banner
      title="Stop listening first"
      description={`${taskText} now could make the app miss a sound.`}
      actions={[{ label: 'Stop listening', onPress: capture.disarmTrigger }]}
    />
  );
}
