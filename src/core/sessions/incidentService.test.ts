import { createIncident, createRecording, createSession } from '../../../test/fakes/factories';
import { DEFAULT_START_MS } from '../../../test/fakes/fakeClock';
import { failStorage } from '../../../test/harness/captureDriver';
import { loadTestLibrary } from '../../../test/harness/testLibrary';
import { describeNoise } from '../format/noiseText';
import type { Recording } from '../library/recording';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { getNoiseTotals } from './noiseTotals';
import type { Session } from './session';
import { createSessionReports } from './sessionReport';
import { createSessionService } from './sessionService';

const START_MS = DEFAULT_START_MS - DAY_MS;
const KEY = { sessionId: 'night', incidentId: 'owl' };
const OWL = createIncident({ id: 'owl', startMs: START_MS, endMs: START_MS + MINUTE_MS });
const NIGHT = createSession({ id: 'night', startMs: START_MS, incidents: [OWL] });

function createOwlClip(id: string, tagIds: string[] = []) {
  return createRecording({ id, sessionId: 'night', sessionOffsetMs: 0, tagIds });
}

function createPeriod(startHour: number, endHour: number) {
  return { startMs: START_MS + startHour * HOUR_MS, endMs: START_MS + endHour * HOUR_MS };
}

async function loadNight(recordings: Recording[] = [], session: Session = NIGHT) {
  const app = await loadTestLibrary(recordings, [{ id: 'bird' }, { id: 'garden' }]);
  await app.sessions.saveSession({ session, history: [] }, 0);

  /** The reports that the next launch would show, newest first. */
  async function loadReports() {
    const sessions = createSessionService(app.phone.adapters);
    await sessions.loadSessions();
    const source = { ...app.library.store.getState(), ...sessions.store.getState() };
    return createSessionReports(source.sessions, source);
  }

  async function deleteRecordings(deletedRecordings: Recording[]) {
    const emptiedKeys = await app.incidents.prepareDeletion(deletedRecordings);
    await app.library.commitChange(() => ({ removedRecordingIds: deletedRecordings.map(({ id }) => id) }));
    return emptiedKeys;
  }

  return { ...app, loadReports, deleteRecordings };
}

describe('edits', () => {
  test('an incident edit is stored trimmed, with its time', async () => {
    const { incidents, loadReports } = await loadNight();

    await incidents.editIncidents([KEY], { room: ' Bedroom ' });

    expect((await loadReports())[0]!.incidents).toMatchObject([
      { room: 'Bedroom', updatedAtMs: { room: DEFAULT_START_MS } },
    ]);
  });

  test('two edits at once are both kept', async () => {
    const { incidents, loadReports } = await loadNight();

    await Promise.all([
      incidents.editIncidents([KEY], { effect: 'Woke me' }),
      incidents.setSessionNote('night', 'Rain'),
    ]);

    expect((await loadReports())[0]!.session).toMatchObject({ note: 'Rain', incidents: [{ effect: 'Woke me' }] });
  });

  test('an edit whose write fails is rejected and not shown', async () => {
    const { incidents, sessions, phone } = await loadNight();
    failStorage(phone, 'writeBatch');

    await expect(incidents.editIncidents([KEY], { isExcluded: true })).rejects.toThrow('Injected I/O error');

    expect(sessions.store.getState().sessions).toEqual([NIGHT]);
  });

  test('a text over the limit is rejected', async () => {
    const { incidents } = await loadNight();

    await expect(incidents.editIncidents([KEY], { room: 'x'.repeat(201) })).rejects.toThrow(
      'room must have at most 200',
    );
  });

  test('an edit of the running session survives its next flush', async () => {
    const { incidents, sessions, loadReports } = await loadNight([], { ...NIGHT, stopReason: null });
    await incidents.editIncidents([KEY], { room: 'Bedroom' });

    await sessions.saveSession({ session: { ...NIGHT, incidents: [{ ...OWL, soundCount: 2 }] }, history: [] }, 0);

    expect((await loadReports())[0]!.incidents).toMatchObject([{ room: 'Bedroom', soundCount: 2 }]);
  });
});

describe('deleting recordings', () => {
  test('keeps the type, also when the recordings go one by one', async () => {
    const clips = [createOwlClip('a', ['bird']), createOwlClip('b', ['bird']), createOwlClip('c', ['garden'])];
    const { deleteRecordings, loadReports } = await loadNight(clips);

    for (const clip of clips) await deleteRecordings([clip]);

    expect((await loadReports())[0]!.incidents[0]!.type?.id).toBe('bird');
  });

  test('does not report an incident that keeps a recording', async () => {
    const clips = [createOwlClip('a'), createOwlClip('b')];
    const { deleteRecordings } = await loadNight(clips);

    expect(await deleteRecordings(clips.slice(1))).toEqual([]);
  });

  test('excluding the 16 of 29 incidents that lost their recordings leaves the noise time of 13', async () => {
    const offsetsMs = Array.from({ length: 29 }, (_, index) => index * 10 * MINUTE_MS);
    const clips = offsetsMs.map((sessionOffsetMs) => createRecording({ sessionId: 'night', sessionOffsetMs }));
    const { incidents, deleteRecordings, loadReports } = await loadNight(clips, {
      ...NIGHT,
      incidents: offsetsMs.map((offsetMs) =>
        createIncident({ startMs: START_MS + offsetMs, endMs: START_MS + offsetMs + 4000 }),
      ),
    });

    await incidents.editIncidents(await deleteRecordings(clips.slice(0, 16)), { isExcluded: true });

    const totals = getNoiseTotals(await loadReports());
    expect([totals.incidentCount, describeNoise(totals)]).toEqual([13, '52 s of noise']);
  });
});

describe('added incidents', () => {
  test('one that overlaps a session joins it', async () => {
    const { incidents } = await loadNight();

    expect(await incidents.addManualIncident(createPeriod(-1, 1))).toMatchObject({ sessionId: 'night' });
  });

  test('one outside every session gets a session with no listened time', async () => {
    const { incidents, loadReports } = await loadNight();

    await incidents.addManualIncident(createPeriod(12, 13));

    const [report] = await loadReports();
    expect(getNoiseTotals([report!])).toMatchObject({ noiseMs: HOUR_MS, addedNoiseMs: HOUR_MS, listenedMs: 0 });
  });

  test.each([
    ['empty', createPeriod(2, 2)],
    ['tooLong', createPeriod(-25, 0)],
    ['future', createPeriod(23, 25)],
  ])('a period that is %s is rejected', async (problem, period) => {
    const { incidents } = await loadNight();

    await expect(incidents.addManualIncident(period)).rejects.toThrow(problem);
  });

  test('a recording without a session gives its incident its length and type, once', async () => {
    const clip = createRecording({ trigger: 'manual', durationSec: 40, tagIds: ['bird'] });
    const { incidents, loadReports } = await loadNight([clip]);

    await Promise.all([incidents.addRecordingIncident(clip), incidents.addRecordingIncident(clip)]);

    expect(await loadReports()).toMatchObject([
      { incidents: [{ origin: 'recording', noiseMs: 40_000, type: { id: 'bird' }, recordings: [{ id: clip.id }] }] },
      { session: { id: 'night' } },
    ]);
  });

  test('a raised background gives its incident its rise', async () => {
    const { incidents, loadReports } = await loadNight();

    await incidents.addBackgroundIncident(NIGHT, { ...createPeriod(2, 4), riseDb: 11 });

    expect((await loadReports())[0]!.incidents[1]).toMatchObject({
      origin: 'raisedBackground',
      noiseMs: 2 * HOUR_MS,
      peak: { aboveBackgroundDb: 11 },
    });
  });

  test('deleting the only incident of a manual session deletes the session', async () => {
    const { incidents, loadReports } = await loadNight();

    await incidents.deleteAddedIncident(await incidents.addManualIncident(createPeriod(12, 13)));

    expect(await loadReports()).toHaveLength(1);
  });

  test('a measured incident cannot be deleted', async () => {
    const { incidents, loadReports } = await loadNight();

    await incidents.deleteAddedIncident(KEY);

    expect((await loadReports())[0]!.incidents).toHaveLength(1);
  });
});
