import { failStorage } from '../../../test/harness/captureDriver';
import { createTestPhone, type TestPhone } from '../../../test/harness/testPhone';
import { DEFAULT_SETTINGS } from './settings';
import { createSettingsService } from './settingsService';

async function loadSettings(phone: TestPhone) {
  const settings = createSettingsService(phone.adapters);
  await settings.loadSettings();
  return settings.store.getState();
}

test('a new install has the documented defaults', async () => {
  expect(await loadSettings(createTestPhone())).toMatchObject({
    triggerMode: 'adaptive',
    mode: 'video',
    threshold: 60,
    lengthMode: 'fixed',
    lengthSec: 30,
    quietSec: 10,
    countdownSec: 0,
    countdownBeep: true,
    autoRearm: true,
    rearmCooldownSec: 3,
    flashSignal: false,
    camera: 'rear',
    preRollSec: 2,
    preRollVideo: false,
    videoQuality: '720p',
    sortBy: 'date',
    sortDir: 'desc',
  });
});

test('simultaneous changes are both stored', async () => {
  const phone = createTestPhone();
  const settings = createSettingsService(phone.adapters);

  await Promise.all([settings.updateSettings({ threshold: 42 }), settings.updateSettings({ camera: 'front' })]);

  expect(await loadSettings(phone)).toEqual({ ...DEFAULT_SETTINGS, threshold: 42, camera: 'front' });
});

test.each([
  { lengthSec: 4 },
  { lengthSec: 601 },
  { rearmCooldownSec: 61 },
  { countdownSec: 4 },
  { camera: null },
  { edition: 'full' },
])('the stored field %j is ignored without resetting the others', async (invalidField) => {
  const phone = createTestPhone();
  const row = { id: 'user', values: { threshold: 42, ...invalidField } };
  phone.keyValueStore.values.set('settings:user', JSON.stringify(row));

  expect(await loadSettings(phone)).toEqual({ ...DEFAULT_SETTINGS, threshold: 42 });
});

test('a change that cannot be stored rejects but still takes effect', async () => {
  const phone = createTestPhone();
  const settings = createSettingsService(phone.adapters);
  failStorage(phone, 'writeBatch');

  await expect(settings.updateSettings({ threshold: 42 })).rejects.toThrow('Injected I/O error');

  expect(settings.store.getState().threshold).toBe(42);
});
