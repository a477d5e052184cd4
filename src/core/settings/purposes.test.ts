import { getPurposeChanges, getPurposeSelection, PURPOSES, type PurposeId } from './purposes';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

const PURPOSE_IDS = PURPOSES.map(({ id }) => id);

function applyPurpose(purposeId: PurposeId, settings = DEFAULT_SETTINGS): Settings {
  return settingsSchema.parse({ ...settings, ...getPurposeChanges(PURPOSES.find(({ id }) => id === purposeId)!) });
}

test.each<[PurposeId, Partial<Settings>]>([
  ['neighbours', { mode: 'audio', lengthMode: 'untilQuiet', preRollSec: 5 }],
  ['sleep', { mode: 'audio', lengthMode: 'untilQuiet', startDelayMinutes: 20 }],
  ['pet', { mode: 'video', lengthMode: 'untilQuiet', startDelayMinutes: 2 }],
  ['wildlife', { mode: 'video', lengthMode: 'fixed', lengthSec: 30 }],
  ['impact', { mode: 'video', preRollVideo: true, lengthSec: 5, sensitivity: 'low', dimScreen: false }],
])('%s sets %j', (purposeId, expectedChanges) => {
  expect(applyPurpose(purposeId)).toEqual({ ...DEFAULT_SETTINGS, ...expectedChanges, purposeId });
});

test.each(PURPOSE_IDS)('%s resets what any earlier purpose set', (purposeId) => {
  for (const earlierId of PURPOSE_IDS) {
    expect(applyPurpose(purposeId, applyPurpose(earlierId))).toEqual(applyPurpose(purposeId));
  }
});

test('a purpose keeps the settings that no purpose sets', () => {
  const userSettings = { triggerMode: 'level', threshold: 42, hasStopTime: true, camera: 'front' } as const;

  expect(applyPurpose('sleep', { ...DEFAULT_SETTINGS, ...userSettings })).toMatchObject(userSettings);
});

describe('getPurposeSelection', () => {
  test('is unset on a fresh install, although its settings equal those of wildlife', () => {
    expect(getPurposeSelection(DEFAULT_SETTINGS)).toBe('unset');
  });

  test.each(PURPOSE_IDS)('is %s once that is applied', (purposeId) => {
    expect(getPurposeSelection(applyPurpose(purposeId))).toMatchObject({ id: purposeId });
  });

  test('is custom after a change to a setting that a purpose sets', () => {
    expect(getPurposeSelection({ ...applyPurpose('neighbours'), startDelayMinutes: 10 })).toBe('custom');
  });

  test('ignores a change to any other setting', () => {
    expect(getPurposeSelection({ ...applyPurpose('pet'), appearance: 'dark' })).toMatchObject({ id: 'pet' });
  });
});
