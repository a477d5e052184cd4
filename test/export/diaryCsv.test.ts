import Papa from 'papaparse';
import type { Recording } from '../../src/core/library/recording';
import type { Incident } from '../../src/core/sessions/incident';
import { createRecording } from '../fakes/factories';
import type { TestPhoneOptions } from '../harness/testPhone';
import { createDiaryFile, storeClockChangeNight } from './diaryHarness';
import { createSampleNights, SPECIAL_CHARACTER_NOTES } from './sampleNights';
import { storeNights } from './storeNights';
import { launchTestApp, type TestApp } from './testApp';

/** One incident, whose one recording has `overrides`. */
function launchWithIncident(overrides: Partial<Recording> = {}, options?: TestPhoneOptions) {
  const nights = createSampleNights(1, 1);
  Object.assign(nights.recordings[0]!, overrides);
  return launchTestApp((phone) => storeNights(phone, nights), options);
}

function launchWithEditedIncident(overrides: Partial<Incident>) {
  const nights = createSampleNights(1, 1);
  Object.assign(nights.sessions[0]!.session.incidents[0]!, overrides);
  return launchTestApp((phone) => storeNights(phone, nights));
}

async function createCsvText(app: TestApp, includesCoordinates = false) {
  const { path } = await createDiaryFile(app, 'csv', { includesCoordinates });
  return Buffer.from(app.phone.files.contents.get(path)!).toString();
}

async function createCsvRows(app: TestApp, includesCoordinates = false) {
  const text = await createCsvText(app, includesCoordinates);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test('has a byte order mark, a header and one CRLF line for each incident', async () => {
  expect(await createCsvText(await launchWithIncident({ note: 'Barking' }))).toBe(
    '\ufeffNo.,Type,Date,Start,UTC offset,End date,End,End UTC offset,Duration (seconds),' +
      'Peak level (relative 0-100),Tags,Notes,Files,' +
      'Night,Noise type,Origin,Noise time (seconds),Sounds,Peak above background (uncalibrated dB),Room,Effect\r\n' +
      '1,Incident,2026-11-03,01:57:36,UTC+00:00,2026-11-03,01:57:40,UTC+00:00,4,91,' +
      'Dog next door,Barking,2026-11-03_01-57-36_000.mp4,2026-11-02,Dog next door,Measured,4,1,30,,\r\n',
  );
});

test('is named after its first and last night', async () => {
  const app = await launchTestApp((phone) => storeNights(phone, createSampleNights(2, 1)));

  const { fileName } = await createDiaryFile(app, 'csv');

  expect(fileName).toBe('Noise-diary_2026-11-02_to_2026-11-03.csv');
});

test('lists the names under which the recordings are shared', async () => {
  const app = await launchTestApp((phone) =>
    phone.storeRecording({ id: 'a', kind: 'photo', audioPath: 'recordings/a.m4a' }),
  );
  await app.services.sharing.shareRecordings(app.services.library.store.getState().recordings, () => {});

  const [row] = await createCsvRows(app);

  expect(row!.Files!.split(', ')).toEqual(app.phone.shareSheet.shares[0]!.map(({ fileName }) => fileName));
});

test.each(SPECIAL_CHARACTER_NOTES.filter((note) => !note.startsWith('=')))(
  'keeps the note %j unchanged',
  async (note) => {
    expect(await createCsvRows(await launchWithIncident({ note }))).toMatchObject([{ Notes: note }]);
  },
);

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line', ' \t=1+1'])(
  'escapes the formula %j',
  async (note) => {
    expect(await createCsvRows(await launchWithIncident({ note }))).toMatchObject([{ Notes: `'${note.trim()}` }]);
  },
);

test('escapes a formula in a room or an effect', async () => {
  const app = await launchWithEditedIncident({ room: '=A1', effect: '-2 hours of sleep' });

  expect(await createCsvRows(app)).toMatchObject([{ Room: "'=A1", Effect: "'-2 hours of sleep" }]);
});

test.each([
  [{ soundCount: null }, 'Estimated'],
  [{ origin: 'manual', soundCount: null }, 'Added by hand'],
] as const)('an incident with %j has the origin %s', async (overrides, expectedOrigin) => {
  expect(await createCsvRows(await launchWithEditedIncident(overrides))).toMatchObject([{ Origin: expectedOrigin }]);
});

test('leaves coordinates out by default', async () => {
  expect(await createCsvText(await launchWithIncident({ lat: 51.752, lon: -1.258 }))).not.toMatch(/Latitude|51\.752/);
});

test('does not escape a negative coordinate or UTC offset', async () => {
  const app = await launchTestApp((phone) => phone.storeRecording({ lat: -33.45, lon: -70.6, utcOffsetMinutes: -180 }));

  expect(await createCsvRows(app, true)).toMatchObject([
    { Latitude: '-33.45', Longitude: '-70.6', 'UTC offset': 'UTC-03:00' },
  ]);
});

test('uses semicolons and decimal commas in a locale where Excel expects them', async () => {
  const app = await launchWithIncident({ lat: 48.39, lon: -4.486 }, { regionalSettings: { languageTag: 'fr-FR' } });

  expect(await createCsvText(app, true)).toContain('.mp4;48,39;-4,486;');
});

test('gives each end of an incident its own offset across a clock change', async () => {
  expect(await createCsvRows(await launchTestApp(storeClockChangeNight))).toMatchObject([
    {
      Start: '01:50:00',
      'UTC offset': 'UTC+01:00',
      End: '01:05:00',
      'End UTC offset': 'UTC+00:00',
      'Duration (seconds)': '900',
    },
  ]);
});

test('continues in a row without measurements when the notes exceed Excel’s cell limit', async () => {
  const nights = createSampleNights(1, 1);
  const { sessionId, createdAt } = nights.recordings[0]!;
  nights.recordings = Array.from({ length: 20 }, (_, index) =>
    createRecording({ sessionId, createdAt, note: String(index).padEnd(2000, '.') }),
  );

  const rows = await createCsvRows(await launchTestApp((phone) => storeNights(phone, nights)));

  expect(
    rows.map((row) => [
      row.Type,
      row['Duration (seconds)'],
      row['Noise time (seconds)'],
      row.Notes!.split('\n').length,
    ]),
  ).toEqual([
    ['Incident', '4', '4', 16],
    ['Continued', '', '', 4],
  ]);
});
