import { useEffect, useRef, useState, type ReactElement } from 'react';
import { createSetupUrl, PREVIEW_READY_EVENT, type PreviewControls, type PreviewSetup } from '../previewControls';
import { Panel } from './Panel';
import { SystemOverlay } from './SystemOverlay';
import './panel.css';

/** Follows the phone's interface: the app's lock, else the last attitude that was not flat. */
function useIsLandscape(controls: PreviewControls | undefined): boolean {
  const [isLandscape, setIsLandscape] = useState(false);

  useEffect(() => {
    if (!controls) return;
    const { store, deviceOutputs } = controls;
    function updateOrientation(): void {
      const attitude = deviceOutputs.getState().lockedOrientation ?? store.getState().attitude;
      if (attitude !== 'flat') setIsLandscape(attitude !== 'portrait');
    }
    updateOrientation();
    const subscriptions = [store.subscribe(updateOrientation), deviceOutputs.subscribe(updateOrientation)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [controls]);

  return isLandscape;
}

/** The app lays itself out from the window's size, so it runs in a phone-sized frame beside the panel. */
export function DesktopPage({ setup }: { setup: PreviewSetup | null }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launch, setLaunch] = useState<{ id: string; controls: PreviewControls }>();
  const isLandscape = useIsLandscape(launch?.controls);

  useEffect(() => {
    function handleReady(): void {
      setLaunch({ id: crypto.randomUUID(), controls: frameRef.current!.contentWindow!.preview });
    }
    window.addEventListener(PREVIEW_READY_EVENT, handleReady);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, handleReady);
  }, []);

  return (
    <main className="desktop">
      <div className={isLandscape ? 'phone landscape' : 'phone'}>
        <iframe ref={frameRef} title="Sound Trigger" src={setup ? createSetupUrl(setup) : '/'} />
        {launch && <SystemOverlay controls={launch.controls} />}
      </div>
      <aside className="panel">{launch && <Panel key={launch.id} controls={launch.controls} />}</aside>
    </main>
  );
}
