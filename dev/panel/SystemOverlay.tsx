import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewControls } from '../previewControls';

/** Covers the app while it is in the background. */
export function SystemOverlay({ controls }: { controls: PreviewControls }): ReactElement | null {
  const { isInCall, isInBackground } = useStore(controls.store);
  const backgroundStatus = useStore(controls.backgroundStatus);
  if (!isInCall && !isInBackground) return null;
  return (
    <div className="overlay">
      <h2>{isInCall ? 'In a call' : 'Locked'}</h2>
      {!isInCall && backgroundStatus !== 'off' && <p>Sound Trigger is {backgroundStatus}</p>}
    </div>
  );
}
