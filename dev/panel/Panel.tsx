import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Edition } from '../../src/ports/adapters';
import { skipIntro, type PreviewControls } from '../previewControls';
import type { PreviewState } from '../previewState';
import type { SampleLibrarySize } from '../sampleLibrary/nightPlans';
import type { Sound } from '../standIns/generatedSound';
import { CheckboxField, ComputerDeviceField, SelectField } from './fields';

const SOUNDS: Record<string, Sound> = {
  Knock: { name: 'knock', level: 62, durationMs: 600 },
  Bark: { name: 'bark', level: 70, durationMs: 600 },
  Bass: { name: 'bass', level: 54, durationMs: 20_000 },
  Hum: { name: 'hum', level: 48, durationMs: 60_000 },
  Soft: { level: 48, durationMs: 600 },
  Loud: { level: 80, durationMs: 400 },
  Long: { level: 72, durationMs: 8000 },
};
const ATTITUDES = {
  Upright: 'portrait',
  'Turned left': 'landscapeLeft',
  'Turned right': 'landscapeRight',
  'Lying flat': 'flat',
} as const;
const EDITIONS = { Lite: 'lite', Full: 'full' } as const;
const FREE_SPACES_BYTES = { '16 GB': 16e9, '1 GB': 1e9, '150 MB': 150e6, '50 MB': 50e6 };
const BATTERY_STATUSES = {
  '80%, charging': { levelPercent: 80, isPluggedIn: true },
  '15%': { levelPercent: 15, isPluggedIn: false },
  '4%': { levelPercent: 4, isPluggedIn: false },
};
const STORAGE_FAULTS = {
  None: 'none',
  'Unreadable index': 'unreadableIndex',
  'Failing writes': 'failingWrites',
  'Slow files': 'slowFiles',
  'Stalled files': 'stalledFiles',
} as const;
const PERMISSION_NAMES = {
  Camera: 'camera',
  Microphone: 'microphone',
  Location: 'location',
  Photos: 'photos',
  Notifications: 'notifications',
} as const;
const PERMISSION_STATUSES = { 'Not asked': 'requestable', Allowed: 'granted', Denied: 'denied' } as const;

type BooleanKey = Extract<keyof PreviewState, `is${string}`>;

export function Panel({ controls }: { controls: PreviewControls }): ReactElement {
  const state = useStore(controls.store);
  const { openedUrl } = useStore(controls.deviceOutputs);
  const { setState } = controls.store;

  function renderSelect<Key extends keyof PreviewState>(
    label: string,
    key: Key,
    options: Record<string, PreviewState[Key]>,
  ): ReactElement {
    return (
      <SelectField
        label={label}
        value={state[key]}
        options={options}
        onChange={(value) => setState({ [key]: value })}
      />
    );
  }

  function renderCheckbox(label: string, key: BooleanKey): ReactElement {
    return <CheckboxField label={label} isChecked={state[key]} onChange={(value) => setState({ [key]: value })} />;
  }

  function changeEdition(edition: Edition): void {
    setState({ edition });
    location.reload();
  }

  function loadSampleLibrary(sampleLibrary: SampleLibrarySize, edition: Edition): void {
    controls.resetApp(skipIntro({ sampleLibrary, state: { edition } }));
  }

  return (
    <>
      <fieldset>
        <legend>Make a sound</legend>
        <div className="buttons sounds">
          {Object.entries(SOUNDS).map(([label, sound]) => (
            <button key={label} className="primary" onClick={() => controls.makeSound(sound)}>
              {label}
            </button>
          ))}
        </div>
        <ComputerDeviceField label="Use this computer’s microphone" setEnabled={controls.setComputerMicrophone} />
        <ComputerDeviceField label="Use this computer’s camera" setEnabled={controls.setComputerCamera} />
      </fieldset>
      <fieldset>
        <legend>Erase the app and start with</legend>
        <div className="buttons">
          <button onClick={() => loadSampleLibrary('lite', 'lite')}>4 videos</button>
          <button onClick={() => loadSampleLibrary('fortnight', 'full')}>A fortnight</button>
          <button onClick={() => loadSampleLibrary('large', 'full')}>10,000</button>
        </div>
        <div className="buttons">
          <button onClick={() => controls.resetApp({ state: { edition: state.edition } })}>A fresh install</button>
        </div>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {renderSelect('Position', 'attitude', ATTITUDES)}
        <SelectField label="Edition" value={state.edition} options={EDITIONS} onChange={changeEdition} />
        {renderSelect('Free space', 'freeSpaceBytes', FREE_SPACES_BYTES)}
        {renderSelect('Battery', 'batteryStatus', BATTERY_STATUSES)}
        {renderCheckbox('Dark room', 'isSceneDark')}
        {renderCheckbox('Online', 'isOnline')}
        {openedUrl && <p role="status">Opened {openedUrl}</p>}
      </fieldset>
      <fieldset>
        <legend>Interruptions</legend>
        {renderCheckbox('Phone locked', 'isInBackground')}
        {renderCheckbox('Alarm', 'isAlarmRinging')}
        {renderCheckbox('Answered call', 'isInCall')}
        {renderCheckbox('Stalled microphone', 'isMicrophoneStalled')}
        {renderCheckbox('Unavailable camera', 'isCameraUnavailable')}
        {renderSelect('Storage fault', 'storageFault', STORAGE_FAULTS)}
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {Object.entries(PERMISSION_NAMES).map(([label, name]) => (
          <SelectField
            key={name}
            label={label}
            value={state.permissions[name]}
            options={PERMISSION_STATUSES}
            onChange={(status) => controls.setPermission(name, status)}
          />
        ))}
      </fieldset>
    </>
  );
}
