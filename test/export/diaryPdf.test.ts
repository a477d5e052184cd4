import { MAX_PDF_ENTRY_COUNT, type DiaryOptions } from '../../src/core/export/diary/diaryDocuments';
import type { Session } from '../../src/core/sessions/session';
import { TimeoutError } from '../../src/core/time/timers';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/core/time/units';
import { createIncident } from '../fakes/factories';
import FORMAT_1_VALUES from '../fixtures/storageFormat1.json';
import { measureSession, repeatSound, type TestSound } from '../harness/measureSession';
import { createPickedDirectory, runTransfer } from './backupHarness';
import { CLOCK_CHANGE_MS, createDiaryFile, storeClockChangeNight } from './diaryHarness';
import { createSampleNights } from './sampleNights';
import { storeNights } from './storeNights';
import { launchTestApp, type TestApp } from './testApp';

const START_MS = Date.parse('2027-01-04T22:00:00Z');
const NIGHT = { id: 'night', startMs: START_MS, endMs: START_MS + 4 * HOUR_MS };
/** From 23:00 to 23:12. */
const PERIOD = { startMs: START_MS + HOUR_MS, endMs: START_MS + HOUR_MS + 12 * MINUTE_MS };

function launchWithNights(nightCount: number, incidentsPerNight: number, thumbnail?: Uint8Array) {
  return launchTestApp((phone) => storeNights(phone, createSampleNights(nightCount, incidentsPerNight), thumbnail));
}

function launchWithSession(overrides: Partial<Session> = {}) {
  return launchTestApp((phone) => phone.storeSession({ ...NIGHT, ...overrides }));
}

function launchWithSounds(sounds: TestSound[]) {
  return launchWithSession(measureSession(NIGHT, sounds));
}

async function createHtml(app: TestApp, options?: Partial<DiaryOptions>) {
  await createDiaryFile(app, 'pdf', options);
  return app.phone.pdfRenderer.documents.at(-1)!.html;
}

/** The document's text, with `|` between its elements. */
async function createText(app: TestApp) {
  return (await createHtml(app)).replace(/^.*<body>/s, '').replace(/(<[^>]+>\n?)+/g, '|');
}

describe('the noise time', () => {
  test.each([
    ['600 barks in 20 minutes', repeatSound(600, 2 * SECOND_MS, 300), '20 min'],
    ['16 barks four minutes apart', repeatSound(16, 4 * MINUTE_MS, 500), '8 s'],
    ['three hours of snoring', repeatSound(2700, 4 * SECOND_MS, 1000), '3 h'],
    ['twelve scattered minutes', repeatSound(6, 30 * MINUTE_MS, 2 * MINUTE_MS), '12 min'],
  ])('of %s is the finding', async (_name, sounds, expectedText) => {
    expect(await createText(await launchWithSounds(sounds))).toContain(`|Noise on 1 night, ${expectedText} in all|`);
  });

  test('is in an incident’s row beside its length', async () => {
    const text = await createText(await launchWithSounds(repeatSound(16, 4 * MINUTE_MS, 500)));

    expect(text).toContain('|16 sounds in 1 h|Noise time 8 s|');
  });

  test('of 29 incidents falls to that of 13 when 16 are left out', async () => {
    const session = measureSession(NIGHT, repeatSound(29, 6 * MINUTE_MS, 4 * SECOND_MS));
    const app = await launchWithSession(session);
    const keys = session.incidents.slice(13).map(({ id }) => ({ sessionId: session.id, incidentId: id }));

    await app.services.incidents.editIncidents(keys, { isExcluded: true });

    expect(await createText(app)).toMatch(/52 s in all\|[^|]*16 incidents were left out by the author/);
  });

  test('is split at 23:00', async () => {
    const incidents = [createIncident({ ...PERIOD, startMs: PERIOD.startMs - 30 * MINUTE_MS })];

    expect(await createText(await launchWithSession({ incidents }))).toContain(
      '42 min in all|12 min of it between 23:00 and 07:00.',
    );
  });

  test('of a format 1 session reads "about"', async () => {
    const app = await launchTestApp((phone) =>
      phone.keyValueStore.writeBatch(Object.entries(FORMAT_1_VALUES).map(([key, value]) => ({ key, value }))),
    );

    expect(await createText(app)).toMatch(/, about \d+ s in all\|.*\|About \d+ s of noise/s);
  });
});

test('a faint knock has its rise above the background, and no level of 0', async () => {
  const text = await createText(
    await launchWithSounds([{ offsetMs: 0, durationMs: 300, level: 0, aboveBackgroundDb: 14 }]),
  );

  expect(text).toContain('|1 sound of 1 s|14 dB|');
});

test('an incident after midnight names its night', async () => {
  const text = await createText(await launchWithSounds([{ offsetMs: 3 * HOUR_MS, durationMs: 300 }]));

  expect(text).toContain('|1|Tue 5 Jan|Night of Mon 4|01:00|');
});

test('says that decibels are not calibrated', async () => {
  expect(await createText(await launchWithNights(1, 1))).toContain('These are not calibrated decibels');
});

test.each<[string, Partial<Session>, string]>([
  ['a quiet night', {}, '|4 h|Quiet|'],
  [
    'a gap',
    { gaps: [{ ...PERIOD, reason: 'noSignal' }] },
    '|23:00 – 23:12|12 min|Not listening. The microphone gave no signal.|',
  ],
  [
    'a restriction',
    { restrictions: [{ ...PERIOD, reason: 'storage' }] },
    '|12 min|Noise was still measured. The phone was low on space',
  ],
  [
    'a raised background',
    { raisedBackgrounds: [{ ...PERIOD, riseDb: 9 }] },
    '|12 min|9 dB higher. Not counted as noise.|',
  ],
  ['an early stop', { stopReason: 'storage' }, 'Stopped early. The phone ran out of space.'],
  ['a session’s note', { note: 'Window open' }, '|Window open|'],
  ['an added incident', { incidents: [createIncident({ ...PERIOD, origin: 'manual' })] }, '|Added by hand · 12 min|'],
  [
    'a room and an effect',
    { incidents: [createIncident({ ...PERIOD, room: 'Bedroom', effect: 'Woke us' })] },
    '|30 dB|Bedroom|Woke us|',
  ],
])('lists %s', async (_name, session, expectedText) => {
  expect(await createText(await launchWithSession(session))).toContain(expectedText);
});

test('does not call a night that was one gap quiet', async () => {
  const text = await createText(await launchWithSession({ gaps: [{ ...NIGHT, reason: 'noSignal' }] }));

  expect(text).not.toMatch(/Quiet|No noise/);
});

test.each([
  '|No noise in 20 s of listening|',
  '1 date without noise had too much unheard time to count as quiet.',
  '|20 s|Quiet for 20\u00a0s|',
])('limits a night with 20 s of listening to "%s"', async (expectedText) => {
  expect(await createText(await launchWithSession({ endMs: START_MS + 20 * SECOND_MS }))).toContain(expectedText);
});

test('says nothing of the night hours for a daytime session', async () => {
  const period = { startMs: START_MS - 10 * HOUR_MS, endMs: START_MS - 9 * HOUR_MS };
  const app = await launchWithSession({ ...period, incidents: [createIncident(period)] });

  expect(await createText(app)).not.toContain('between 23:00 and 07:00');
});

test('marks the dates between sessions as not monitored', async () => {
  const app = await launchTestApp(async (phone) => {
    await phone.storeSession({ startMs: START_MS - 4 * DAY_MS });
    await phone.storeSession({ startMs: START_MS });
  });

  expect(await createText(app)).toContain('|Fri, 1 Jan 2027|Not monitored for 3 days|');
});

describe('across a clock change', () => {
  const EXPECTED_TEXT = '|01:50 – 01:05|UTC+01:00 to UTC+00:00|';

  function launchWithRecording() {
    const createdAt = new Date(CLOCK_CHANGE_MS - 10 * MINUTE_MS).toISOString();
    return launchTestApp((phone) =>
      phone.storeRecording({ createdAt, durationSec: 900, preRollSec: 0, trigger: 'manual' }),
    );
  }

  test('an incident ends at the local time', async () => {
    expect(await createText(await launchTestApp(storeClockChangeNight))).toContain(EXPECTED_TEXT);
  });

  test('a recording without a session ends at the local time', async () => {
    expect(await createText(await launchWithRecording())).toContain(EXPECTED_TEXT);
  });

  test('an incident added from that recording ends at the local time', async () => {
    const app = await launchWithRecording();

    await app.services.incidents.addRecordingIncident(app.services.library.store.getState().recordings[0]!);

    expect(await createText(app)).toContain(`${EXPECTED_TEXT}Added from a recording`);
  });
});

test('shows coordinates only on request', async () => {
  const app = await launchTestApp((phone) => phone.storeRecording({ lat: 51.752, lon: -1.258 }));

  expect(await createHtml(app)).not.toContain('51.752');
  expect(await createHtml(app, { includesCoordinates: true })).toContain('Location: 51.75200, -1.25800');
});

describe('personal details', () => {
  test('are printed only where given', async () => {
    const app = await launchWithSession();

    await app.services.personalDetails.updateDetails({ authorName: 'Tenant', authorAddress: '4 Test Lane,\nOxford\n' });

    expect(await createText(app)).toContain('|Kept by|Tenant|4 Test Lane, Oxford|No noise on 1 night|');
  });

  test('are in no file of a library export', async () => {
    const app = await launchWithNights(1, 1);
    await app.services.personalDetails.updateDetails({ authorName: 'Example Tenant' });
    const directory = createPickedDirectory();

    await runTransfer(app, 'export', directory);

    const exportedText = Buffer.concat([...directory.contents.values()]).toString();
    expect(exportedText).toContain('night-0');
    expect(exportedText).not.toContain('Example Tenant');
  });
});

describe('images', () => {
  const WITH_IMAGES = { includesImages: true };

  test('are off by default', async () => {
    expect(await createHtml(await launchWithNights(1, 3))).not.toContain('<img');
  });

  test('are limited in number, which the document says', async () => {
    const html = await createHtml(await launchWithNights(3, 70), WITH_IMAGES);

    expect(html.match(/<img/g)).toHaveLength(200);
    expect(html).toContain('only the loudest entries have a picture');
  });

  test('are limited in total size', async () => {
    const app = await launchWithNights(1, 3, new Uint8Array(3_000_001));

    expect((await createHtml(app, WITH_IMAGES)).match(/<img/g)).toHaveLength(1);
  });

  test('omit a thumbnail that is missing', async () => {
    const app = await launchWithNights(1, 3);
    await app.phone.files.deleteFile('thumbs/night-0-clip-0.jpg');

    expect((await createHtml(app, WITH_IMAGES)).match(/<img/g)).toHaveLength(2);
  });
});

test.each([
  ['GB', 595, 842],
  [null, 595, 842],
  ['US', 612, 792],
  ['CA', 612, 792],
])('in region %s the page is %i by %i pt', async (regionCode, widthPt, heightPt) => {
  const app = await launchTestApp((phone) => phone.storeSession(), { regionalSettings: { regionCode } });

  await createDiaryFile(app, 'pdf');

  expect(app.phone.pdfRenderer.documents[0]?.pageLayout).toMatchObject({ widthPt, heightPt });
});

test('rejects a diary over the entry limit', async () => {
  const app = await launchWithNights(1, MAX_PDF_ENTRY_COUNT);

  await expect(createDiaryFile(app, 'pdf')).rejects.toThrow('at most 2000 entries');
});

test('rejects if the renderer never settles', async () => {
  const app = await launchWithNights(1, 1);
  app.services.capture.setFocusedScreen(null);
  app.phone.pdfRenderer.renderPdf = () => new Promise(() => {});
  const result = createDiaryFile(app, 'pdf').catch((error: unknown) => error);

  await app.phone.advanceBy(3 * MINUTE_MS);

  expect(await result).toBeInstanceOf(TimeoutError);
});

test('deletes the previous diary’s file', async () => {
  const app = await launchWithNights(1, 1);
  const { path } = await createDiaryFile(app, 'pdf');

  await createDiaryFile(app, 'csv');

  expect(app.phone.files.contents.has(path)).toBe(false);
});
