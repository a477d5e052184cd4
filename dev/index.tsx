import interUri from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { registerRootComponent } from 'expo';
import { App } from '../src/app/App';
import { createPreview } from './createPreview';
import { ignoreNativePropWarnings } from './ignoreNativePropWarnings';
import { observeModalTouches } from './observeModalTouches';
import { DesktopPage } from './panel/DesktopPage';
import { PREVIEW_READY_EVENT, SETUP_PARAMETER, type PreviewControls, type PreviewSetup } from './previewControls';

/** Larger than a phone in either orientation. */
const WIDE_WINDOW_QUERY = '(min-width: 760px) and (min-height: 520px)';
/** In `sessionStorage`, so that a browser test keeps the generated sound after a reload. */
const HAS_SETUP_KEY = 'hasSetup';

/** Reads the setup from the URL and removes it there, so that a reload keeps the app's storage. */
function consumeSetup(): PreviewSetup | null {
  const json = new URLSearchParams(location.search).get(SETUP_PARAMETER);
  history.replaceState(null, '', location.pathname);
  return json === null ? null : (JSON.parse(json) as PreviewSetup);
}

/** Without the panel nothing generates a sound. If the browser refuses the microphone, the noise floor continues. */
function enableMicrophoneWithoutSetup(controls: PreviewControls, setup: PreviewSetup | null): void {
  if (setup) sessionStorage.setItem(HAS_SETUP_KEY, 'true');
  if (sessionStorage.getItem(HAS_SETUP_KEY)) return;
  controls.setComputerMicrophone(true).catch((error: unknown) => console.info('getUserMedia failed', error));
}

async function startPreview(): Promise<void> {
  document.fonts.add(await new FontFace('Inter', `url("${interUri}")`, { weight: '100 900' }).load());
  const setup = consumeSetup();
  const wideWindow = matchMedia(WIDE_WINDOW_QUERY);
  wideWindow.addEventListener('change', () => location.reload());
  if (wideWindow.matches) {
    registerRootComponent(() => <DesktopPage setup={setup} />);
    return;
  }

  const { adapters, controls } = await createPreview(setup);
  if (window.frameElement) document.body.classList.add('framed');
  else enableMicrophoneWithoutSetup(controls, setup);
  window.preview = controls;
  window.parent.dispatchEvent(new Event(PREVIEW_READY_EVENT));
  registerRootComponent(() => <App adapters={adapters} />);
}

ignoreNativePropWarnings();
observeModalTouches();
void startPreview();
